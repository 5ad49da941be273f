import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, type CalendarProps } from 'react-native-calendars';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Stack';
import { colors } from '../../config/colors';
import { sizes } from '../../config/layout';
import { useBookingDayCounts } from '../../hooks/queries/bookings';
import { useTimeZone } from '../../hooks/queries/me';
import { useToday } from '../../hooks/useToday';
import { type CalendarDay, formatDay, shiftDay } from '../../utils/calendarDay';
import { getMonthStart } from '../../utils/calendarMonth';
import { formatCount } from '../../utils/text';
import { getDayStart } from '../../utils/zonedTime';

import { CalendarCell } from './CalendarCell';
import { type DayRange, listDays } from './dateExceptions';
import { WEEKDAYS } from './weeklyHours';

const SELECTABLE_DAY_COUNT = 365;
const THEME = { calendarBackground: colors.transparent, weekVerticalMargin: 0 };

interface DayRangeCalendarProps {
  days: DayRange | undefined;
  onChange(days: DayRange): void;
}

/** The first press selects one date, and a second press on a later date extends it to a range. */
export function DayRangeCalendar({ days, onChange }: DayRangeCalendarProps): ReactElement {
  const today = useToday();
  const timeZone = useTimeZone();
  const lastSelectableDay = shiftDay(today, SELECTABLE_DAY_COUNT);
  const [month, setMonth] = useState(getMonthStart(days?.firstDay ?? today));
  const [anchorDay, setAnchorDay] = useState<CalendarDay | null>(null);
  const nextMonth = getMonthStart(month, 1);
  const dayCounts = useBookingDayCounts(
    getDayStart(month, timeZone),
    getDayStart(nextMonth, timeZone),
  ).data;

  function selectDay(day: CalendarDay): void {
    const isExtending = anchorDay !== null && day > anchorDay;
    onChange({ firstDay: isExtending ? anchorDay : day, lastDay: day });
    setAnchorDay(isExtending ? null : day);
  }

  const markedDates: CalendarProps['markedDates'] = {};
  for (const day of listDays({ firstDay: month, lastDay: shiftDay(nextMonth, -1) })) {
    const bookingCount = dayCounts?.find(count => count.day === day)?.bookingCount;
    const labelParts = [
      formatDay(day, 'EEEE d MMMM'),
      bookingCount && formatCount(bookingCount, 'session'),
    ];
    markedDates[day] = {
      accessibilityLabel: labelParts.filter(Boolean).join(', '),
      today: day === today,
      disabled: day < today || day > lastSelectableDay,
      marked: Boolean(bookingCount),
      selected: days !== undefined && day >= days.firstDay && day <= days.lastDay,
      startingDay: day === days?.firstDay,
      endingDay: day === days?.lastDay,
    };
  }

  return (
    <Column gap={4}>
      <Row>
        <AppText variant="section" role="heading" style={styles.stretched}>
          {formatDay(month, 'MMMM yyyy')}
        </AppText>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          isDisabled={month <= today}
          onPress={() => setMonth(getMonthStart(month, -1))}
        />
        <IconButton
          icon="chevron-right"
          label="Next month"
          isDisabled={nextMonth > lastSelectableDay}
          onPress={() => setMonth(nextMonth)}
        />
      </Row>
      <Calendar
        initialDate={month}
        firstDay={1}
        hideExtraDays
        disableMonthChange
        markedDates={markedDates}
        customHeader={WeekdayNames}
        dayComponent={CalendarCell}
        onDayPress={({ dateString }) => selectDay(dateString)}
        theme={THEME}
        style={styles.calendar}
      />
    </Column>
  );
}

function WeekdayNames(): ReactElement {
  return (
    <Row aria-hidden gap={0} style={styles.weekdayNames}>
      {WEEKDAYS.map(({ name }) => (
        <AppText key={name} variant="caption" isCentered style={styles.stretched}>
          {name[0]}
        </AppText>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stretched: { flex: 1 },
  // On a narrow phone, minWidth extends the calendar into the sheet's padding.
  calendar: {
    alignSelf: 'center',
    width: '100%',
    minWidth: WEEKDAYS.length * sizes.touchTarget,
    paddingLeft: 0,
    paddingRight: 0,
  },
  weekdayNames: { paddingVertical: 4 },
});
