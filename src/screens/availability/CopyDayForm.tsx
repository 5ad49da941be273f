import { type ReactElement, useState } from 'react';

import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import type { AvailabilityRow } from '../../hooks/queries/availability';

import { EditorActions } from './EditorActions';
import { formatRange } from './timeRange';
import { WeekdayPicker } from './WeekdayPicker';
import { copyDayHours, getDayHours, WEEKDAYS } from './weeklyHours';

interface CopyDayFormProps {
  rows: AvailabilityRow[];
  onSaved(): void;
}

export function CopyDayForm({ rows, onSaved }: CopyDayFormProps): ReactElement {
  const weekdays = WEEKDAYS.map(({ weekday }) => weekday);
  const hasHours = (weekday: number): boolean => getDayHours(rows, weekday).length > 0;
  const [[sourceWeekday = 1], setSourceWeekdays] = useState(weekdays.filter(hasHours));
  const [selectedWeekdays, setSelectedWeekdays] = useState<number[]>([]);
  const targetWeekdays = selectedWeekdays.filter(weekday => weekday !== sourceWeekday);

  return (
    <>
      <WeekdayPicker
        label="Copy from"
        isSingleChoice
        selectedWeekdays={[sourceWeekday]}
        disabledWeekdays={weekdays.filter(weekday => !hasHours(weekday))}
        onChange={setSourceWeekdays}
      />
      <AppText variant="bodyStrong">
        {getDayHours(rows, sourceWeekday).map(formatRange).join(', ')}
      </AppText>
      <WeekdayPicker
        label="Copy to"
        selectedWeekdays={targetWeekdays}
        disabledWeekdays={[sourceWeekday]}
        onChange={setSelectedWeekdays}
      />
      {targetWeekdays.some(hasHours) && (
        <Notice tone="warning" message="This replaces the hours those days have now." />
      )}
      <EditorActions
        saveLabel="Copy hours"
        saveEdit={
          targetWeekdays.length > 0
            ? storedRows => copyDayHours(storedRows, sourceWeekday, targetWeekdays)
            : undefined
        }
        onSaved={onSaved}
      />
    </>
  );
}
