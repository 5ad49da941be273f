import { type ReactElement, useState } from 'react';

import { Notice } from '../../components/Notice';
import type { AvailabilityRow } from '../../hooks/queries/availability';
import { useMe } from '../../hooks/queries/me';

import { EditorActions } from './EditorActions';
import { DEFAULT_HOURS, isValidRange, type TimeRange } from './timeRange';
import { TimeRangeFields } from './TimeRangeFields';
import { WeekdayPicker } from './WeekdayPicker';
import { addWeeklyHours, removeWeeklyBlock, type WeeklyBlock } from './weeklyHours';

export interface WeeklyHoursTarget {
  block: WeeklyBlock;
  /** False when `block` only pre-fills the form. */
  isStored: boolean;
}

interface WeeklyHoursFormProps {
  target: WeeklyHoursTarget | undefined;
  onSaved(): void;
}

export function WeeklyHoursForm({ target, onSaved }: WeeklyHoursFormProps): ReactElement {
  const { sessionMinutes } = useMe();
  const [weekdays, setWeekdays] = useState(target ? [target.block.weekday] : []);
  const [range, setRange] = useState<TimeRange>(target?.block ?? DEFAULT_HOURS);
  const storedBlock = target?.isStored ? target.block : undefined;
  const isTooShort = isValidRange(range) && range.endMinute - range.startMinute < sessionMinutes;

  function saveHours(rows: AvailabilityRow[]): AvailabilityRow[] {
    const otherRows = storedBlock ? removeWeeklyBlock(rows, storedBlock) : rows;
    return addWeeklyHours(otherRows, weekdays, range);
  }

  return (
    <>
      <WeekdayPicker
        label="Choose one or more days"
        selectedWeekdays={weekdays}
        onChange={setWeekdays}
      />
      <TimeRangeFields range={range} onChange={setRange} />
      {isTooShort && (
        <Notice tone="warning" message={`Too short for your ${sessionMinutes} min session.`} />
      )}
      <EditorActions
        saveEdit={weekdays.length > 0 && isValidRange(range) ? saveHours : undefined}
        deletion={
          storedBlock && {
            title: 'Delete these hours?',
            message: 'Clients can no longer request them. Booked sessions stay booked.',
            edit: rows => removeWeeklyBlock(rows, storedBlock),
          }
        }
        onSaved={onSaved}
      />
    </>
  );
}
