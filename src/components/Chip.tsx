import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '../config/colors';
import { radii } from '../config/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  onPress(): void;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  isSelected?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  icon,
  isSelected,
}: ChipProps): ReactElement {
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      onPress={() => onPress()}
      hitSlop={3}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

/** A single choice among `options`. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <Row isWrapping role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 38,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: radii.capsule,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.text },
  label: { flexShrink: 1 },
});
