import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Stack';

import { ChoiceCell } from './ChoiceCell';
import { WEEKDAYS } from './weeklyHours';

// In a narrower window, 7 columns in a sheet are each smaller than a touch target.
const MIN_SINGLE_ROW_WIDTH = 348;

interface WeekdayPickerProps {
  label: string;
  isSingleChoice?: boolean;
  selectedWeekdays: number[];
  disabledWeekdays?: number[];
  onChange(weekdays: number[]): void;
}

export function WeekdayPicker({
  label,
  isSingleChoice,
  selectedWeekdays,
  disabledWeekdays = [],
  onChange,
}: WeekdayPickerProps): ReactElement {
  const columnCount = useWindowDimensions().width < MIN_SINGLE_ROW_WIDTH ? 4 : WEEKDAYS.length;

  function toggleWeekday(weekday: number): void {
    const otherWeekdays = selectedWeekdays.filter(selected => selected !== weekday);
    if (isSingleChoice) {
      onChange([weekday]);
    } else {
      onChange(selectedWeekdays.includes(weekday) ? otherWeekdays : [...otherWeekdays, weekday]);
    }
  }

  return (
    <Column gap={4}>
      <AppText variant="caption">{label}</AppText>
      <Row gap={0} isWrapping role={isSingleChoice ? 'radiogroup' : 'group'} aria-label={label}>
        {WEEKDAYS.map(({ weekday, name }) => (
          <ChoiceCell
            key={name}
            role={isSingleChoice ? 'radio' : 'checkbox'}
            text={name.slice(0, 3)}
            label={name}
            columnCount={columnCount}
            isSelected={selectedWeekdays.includes(weekday)}
            isDisabled={disabledWeekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </Row>
    </Column>
  );
}
