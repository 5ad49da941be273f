import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../config/colors';
import { radii, sizes } from '../../config/layout';

interface ChoiceCellProps {
  text: string;
  /** Read by screen readers in place of `text`. */
  label?: string;
  role: 'radio' | 'checkbox';
  columnCount: number;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

/** A choice in a grid of `columnCount` equal columns, whose parent is a wrapping Row with no gap. */
export function ChoiceCell(props: ChoiceCellProps): ReactElement {
  const { text, label, role, columnCount, isSelected, isDisabled, onPress } = props;
  // Rounded down, so that a full row never exceeds 100% and wraps.
  const width: DimensionValue = `${Math.floor(10_000 / columnCount) / 100}%`;
  const textColor = isSelected ? 'background' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label ?? text}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.cell, { width }]}
    >
      <View style={[styles.surface, isSelected && styles.selected, isDisabled && styles.disabled]}>
        <AppText
          variant="status"
          color={isDisabled ? 'disabled' : textColor}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { height: sizes.touchTarget, padding: 2 },
  surface: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.text },
  disabled: { backgroundColor: colors.transparent },
});
