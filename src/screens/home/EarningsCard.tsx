import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChartBar } from '../../components/earnings/ChartBar';
import { Column, Row } from '../../components/Stack';
import type { EarningsMonth } from '../../generated';
import { useMe } from '../../hooks/queries/me';
import { useToday } from '../../hooks/useToday';
import { getMonthStart } from '../../utils/calendarMonth';
import { countBookings, formatTotals, getTotalCents, listCurrencies } from '../../utils/earnings';
import { formatCount } from '../../utils/text';

export function EarningsCard({ months }: { months: EarningsMonth[] }): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const monthStart = getMonthStart(useToday());
  // A response cached last month has no entry for this month.
  const totals = months.find(month => month.firstDay === monthStart)?.totals ?? [];
  const amount = formatTotals(totals, me.currency);
  const sessionCount = `${formatCount(countBookings(totals), 'session')} taught`;
  const [chartCurrency = me.currency] = listCurrencies(months);
  const maxCents = Math.max(...months.map(month => getTotalCents(month.totals, chartCurrency)));

  return (
    <Card
      aria-label={`Earnings this month: ${amount}, ${sessionCount}`}
      onPress={() => navigation.navigate('Earnings')}
      style={styles.card}
    >
      <Column isFlexible>
        <AppText variant="display">{amount}</AppText>
        <AppText variant="secondary">{sessionCount}</AppText>
      </Column>
      <Row gap={5} style={styles.chart}>
        {months.map(month => (
          <ChartBar
            key={month.firstDay}
            value={getTotalCents(month.totals, chartCurrency)}
            maxValue={maxCents}
            maxHeight={52}
            width={12}
            isHighlighted={month.firstDay === monthStart}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-end', paddingTop: 12 },
  chart: { alignItems: 'flex-end', paddingBottom: 2 },
});
