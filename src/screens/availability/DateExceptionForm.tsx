import { type ReactElement, useState } from 'react';

import { AppText } from '../../components/AppText';
import { ChipGroup } from '../../components/Chip';

import { AffectedBookings } from './AffectedBookings';
import {
  addDateException,
  type DateException,
  type DayRange,
  formatDayRange,
  isAwayAllDay,
  removeDateException,
} from './dateExceptions';
import { DayRangeCalendar } from './DayRangeCalendar';
import { EditorActions } from './EditorActions';
import { ALL_DAY, DEFAULT_HOURS, isValidRange, type TimeRange } from './timeRange';
import { TimeRangeFields } from './TimeRangeFields';

const KIND_OPTIONS = [
  { value: 'blockedDay', label: 'Away all day' },
  { value: 'blockedHours', label: 'Partly away' },
  { value: 'openHours', label: 'Other hours' },
] as const;

type ExceptionKind = (typeof KIND_OPTIONS)[number]['value'];

function getExceptionKind(exception: DateException | undefined): ExceptionKind {
  if (!exception || isAwayAllDay(exception)) {
    return 'blockedDay';
  }
  return exception.isBlocked ? 'blockedHours' : 'openHours';
}

interface DateExceptionFormProps {
  /** The exception to edit; undefined adds one. */
  stored: DateException | undefined;
  onSaved(): void;
}

export function DateExceptionForm({ stored, onSaved }: DateExceptionFormProps): ReactElement {
  const [days, setDays] = useState<DayRange | undefined>(stored);
  const [kind, setKind] = useState(getExceptionKind(stored));
  const [range, setRange] = useState<TimeRange>(
    stored && !isAwayAllDay(stored) ? stored : DEFAULT_HOURS,
  );
  const { startMinute, endMinute } = kind === 'blockedDay' ? ALL_DAY : range;
  const exception = days && { ...days, startMinute, endMinute, isBlocked: kind !== 'openHours' };

  return (
    <>
      <DayRangeCalendar days={days} onChange={setDays} />
      <AppText variant={days ? 'bodyStrong' : 'secondary'} aria-live="polite">
        {days ? formatDayRange(days) : 'Tap a date. For a range, tap the last date too.'}
      </AppText>
      <ChipGroup label="On these dates" options={KIND_OPTIONS} value={kind} onChange={setKind} />
      {kind !== 'blockedDay' && <TimeRangeFields range={range} onChange={setRange} />}
      {kind === 'openHours' && (
        <AppText variant="caption">These replace your weekly hours on the chosen dates.</AppText>
      )}
      {days && <AffectedBookings days={days} />}
      <EditorActions
        saveEdit={
          exception && isValidRange(exception)
            ? rows => addDateException(stored ? removeDateException(rows, stored) : rows, exception)
            : undefined
        }
        deletion={
          stored && {
            title: 'Delete this exception?',
            message: `It no longer changes your hours on ${formatDayRange(stored)}.`,
            edit: rows => removeDateException(rows, stored),
          }
        }
        onSaved={onSaved}
      />
    </>
  );
}
