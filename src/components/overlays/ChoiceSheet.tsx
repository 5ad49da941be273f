import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import type { Option } from '../Chip';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

import { Sheet, type SheetProps } from './Sheet';

interface ChoiceSheetProps<Value> extends Omit<SheetProps, 'children'> {
  description?: string;
  options: readonly Option<Value>[];
  value: Value | null;
  /** The sheet closes after a choice. */
  onChange(value: Value): void;
}

export function ChoiceSheet<Value>({
  description,
  options,
  value,
  onChange,
  ...sheetProps
}: ChoiceSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {description ? <AppText variant="secondary">{description}</AppText> : null}
      <View role="radiogroup">
        {options.map(option => (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => {
              onChange(option.value);
              sheetProps.onClose();
            }}
            style={styles.option}
          >
            <Icon
              name={option.value === value ? 'check-circle' : 'circle-outline'}
              color={option.value === value ? 'accent' : 'caption'}
            />
            <AppText style={styles.label}>{option.label}</AppText>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
});
