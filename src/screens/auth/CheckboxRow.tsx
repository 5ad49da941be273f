import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { sizes } from '../../config/layout';

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  error: string | undefined;
  onChange(isChecked: boolean): void;
}

export function CheckboxRow({ label, isChecked, error, onChange }: CheckboxRowProps): ReactElement {
  const uncheckedColor = error ? 'error' : 'caption';
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={error}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
        color={isChecked ? 'accent' : uncheckedColor}
      />
      <Column isFlexible>
        <AppText>{label}</AppText>
        {error ? (
          <AppText variant="caption" color="error" role="alert">
            {error}
          </AppText>
        ) : null}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
  },
});
