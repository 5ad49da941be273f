import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PagedList } from '../../components/layout/PagedList';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Column } from '../../components/Stack';
import { CardSkeleton } from '../../components/states/Skeleton';
import type { Earnings, EarningsMonth } from '../../generated';
import { useBookings } from '../../hooks/queries/bookings';
import { useMe } from '../../hooks/queries/me';
import { type CalendarDay, formatDay } from '../../utils/calendarDay';
import { countBookings, formatTotals } from '../../utils/earnings';
import { formatCount } from '../../utils/text';

import { EarningsChart } from './EarningsChart';
import { TaughtSessionRow } from './TaughtSessionRow';

interface EarningsContentProps {
  earnings: Earnings;
  onLastMonthChange(lastMonth: CalendarDay): void;
  onRefresh(): Promise<unknown>;
}

export function EarningsContent({
  earnings,
  onLastMonthChange,
  onRefresh,
}: EarningsContentProps): ReactElement {
  const navigation = useNavigation();
  const { currency } = useMe();
  const { months, bookedAhead } = earnings;
  const [selectedFirstDay, setSelectedFirstDay] = useState<CalendarDay>();
  const month =
    months.find(({ firstDay }) => firstDay === selectedFirstDay) ??
    (months.at(-1) as EarningsMonth);
  const query = useBookings({
    status: ['completed'],
    from: month.startAt,
    to: month.endAt,
    sort: 'start_descending',
  });
  const monthName = formatDay(month.firstDay, 'MMMM');

  const header = (
    <Column gap={12} style={styles.header}>
      <EarningsChart
        earnings={earnings}
        selectedMonth={month}
        onSelect={setSelectedFirstDay}
        onLastMonthChange={onLastMonthChange}
      />
      <Card isList>
        <ListRow
          icon="calendar-arrow-right"
          iconColor="accent"
          title={`${formatTotals(bookedAhead, currency)} booked ahead`}
          subtitle={formatCount(countBookings(bookedAhead), 'confirmed session')}
          onPress={() => navigation.navigate('ArtistTabs', { screen: 'Schedule' }, { pop: true })}
        />
      </Card>
      <AppText variant="caption">
        These totals add up your session prices. Blush Hour doesn't collect or send money.
      </AppText>
      <SectionHeader title={`Sessions in ${monthName}`} />
    </Column>
  );

  return (
    <PagedList
      query={{ ...query, refetch: () => onRefresh().then(() => query.refetch()) }}
      items={query.data}
      ListHeaderComponent={header}
      renderItem={({ item }) => <TaughtSessionRow booking={item} />}
      skeleton={<CardSkeleton cardCount={2} />}
      emptyState={
        <Card>
          <AppText variant="secondary">
            {`No completed sessions in ${monthName}. Each session you teach is added here.`}
          </AppText>
        </Card>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 12 },
});
