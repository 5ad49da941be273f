import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { BookingRow } from '../../components/bookings/BookingRow';
import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { TitleHeader } from '../../components/layout/TitleHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { Column } from '../../components/Stack';
import { EmptyState } from '../../components/states/EmptyState';
import { CardSkeleton } from '../../components/states/Skeleton';
import { GUTTER } from '../../config/layout';
import { useTimeZone } from '../../hooks/queries/me';
import { useToday } from '../../hooks/useToday';
import { type CalendarDay, formatRelativeDay } from '../../utils/calendarDay';
import { formatTimeZone } from '../../utils/zonedTime';

import { type SchedulePeriod, useScheduleEntries } from './useScheduleEntries';
import { WeekStrip } from './WeekStrip';

const PERIOD_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

export function ScheduleScreen(): ReactElement {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const today = useToday();
  const [period, setPeriod] = useState<SchedulePeriod>('upcoming');
  const [selectedDay, setSelectedDay] = useState<CalendarDay | null>(null);
  const { query, entries } = useScheduleEntries(period, selectedDay);
  const openAvailability = (): void => navigation.navigate('Availability');

  function selectPeriod(newPeriod: SchedulePeriod): void {
    setPeriod(newPeriod);
    setSelectedDay(null);
  }

  function selectDay(day: CalendarDay): void {
    setSelectedDay(day === today ? null : day);
    if (day !== today) {
      setPeriod(day < today ? 'past' : 'upcoming');
    }
  }

  return (
    <Screen
      header={
        <TitleHeader title="Schedule">
          <Chip label="Availability" icon="clock-edit-outline" onPress={openAvailability} />
        </TitleHeader>
      }
    >
      <Column style={styles.periods}>
        <ChipGroup label="Period" options={PERIOD_OPTIONS} value={period} onChange={selectPeriod} />
      </Column>
      <WeekStrip today={today} selectedDay={selectedDay ?? today} onSelect={selectDay} />
      <PagedList
        key={`${period} ${selectedDay}`}
        query={query}
        items={entries}
        renderItem={({ item, index }) => (
          <Column gap={8}>
            {item.isFirstOfDay && (
              <SectionHeader title={formatRelativeDay(item.day, today)}>
                {index === 0 && <AppText variant="secondary">{formatTimeZone(timeZone)}</AppText>}
              </SectionHeader>
            )}
            <BookingRow booking={item.booking} />
          </Column>
        )}
        skeleton={<CardSkeleton />}
        emptyState={
          <EmptyState
            icon="calendar-heart-outline"
            title="No sessions booked"
            message={
              period === 'upcoming'
                ? 'Sessions appear here when you accept a request.'
                : "Sessions appear here once you've taught them."
            }
          >
            <Button label="Edit availability" onPress={openAvailability} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  periods: { paddingHorizontal: GUTTER, paddingTop: 2 },
});
