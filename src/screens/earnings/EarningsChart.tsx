import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/Chip';
import { ChartBar } from '../../components/earnings/ChartBar';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { sizes } from '../../config/layout';
import type { Currency, Earnings, EarningsMonth } from '../../generated';
import { useMe } from '../../hooks/queries/me';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToday } from '../../hooks/useToday';
import { type CalendarDay, formatDay } from '../../utils/calendarDay';
import { getMonthStart } from '../../utils/calendarMonth';
import { countBookings, formatTotals, getTotalCents, listCurrencies } from '../../utils/earnings';
import { formatMoney } from '../../utils/money';
import { formatCount } from '../../utils/text';

const MAX_BAR_HEIGHT = 120;

interface EarningsChartProps {
  earnings: Earnings;
  selectedMonth: EarningsMonth;
  onSelect(firstDay: CalendarDay): void;
  onLastMonthChange(lastMonth: CalendarDay): void;
}

export function EarningsChart({
  earnings: { months, hasEarlierMonths },
  selectedMonth,
  onSelect,
  onLastMonthChange,
}: EarningsChartProps): ReactElement {
  const me = useMe();
  const isOnline = useIsOnline();
  const currentMonth = getMonthStart(useToday());
  const lastMonth = months.at(-1)?.firstDay ?? currentMonth;
  const hasLaterMonths = lastMonth < currentMonth;
  const currencies = listCurrencies(months);
  const [selectedCurrency, setSelectedCurrency] = useState<Currency>();
  const currency =
    currencies.find(code => code === selectedCurrency) ?? currencies[0] ?? me.currency;
  const maxCents = Math.max(...months.map(month => getTotalCents(month.totals, currency)));

  return (
    <Card>
      <Row style={styles.summary}>
        <Column isFlexible aria-live="polite">
          <AppText variant="caption">{formatDay(selectedMonth.firstDay, 'MMMM yyyy')}</AppText>
          <AppText variant="display">{formatTotals(selectedMonth.totals, currency)}</AppText>
          <AppText variant="secondary">
            {`${formatCount(countBookings(selectedMonth.totals), 'session')} taught`}
          </AppText>
        </Column>
        {(hasEarlierMonths || hasLaterMonths) && (
          <>
            <IconButton
              icon="chevron-left"
              label="Earlier months"
              isDisabled={!hasEarlierMonths || !isOnline}
              onPress={() => onLastMonthChange(getMonthStart(lastMonth, -months.length))}
            />
            <IconButton
              icon="chevron-right"
              label="Later months"
              isDisabled={!hasLaterMonths}
              onPress={() => onLastMonthChange(getMonthStart(lastMonth, months.length))}
            />
          </>
        )}
      </Row>
      <Row gap={0} role="radiogroup" aria-label="Month" style={styles.bars}>
        {months.map(({ firstDay, totals }) => {
          const isSelected = firstDay === selectedMonth.firstDay;
          const cents = getTotalCents(totals, currency);
          return (
            <Touchable
              key={firstDay}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${formatDay(firstDay, 'MMMM yyyy')}, ${formatTotals(totals, currency)}`}
              onPress={() => onSelect(firstDay)}
              style={styles.month}
            >
              <AppText
                variant="tab"
                color={isSelected ? 'text' : 'caption'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {formatMoney(Math.round(cents / 100) * 100, currency)}
              </AppText>
              <ChartBar
                value={cents}
                maxValue={maxCents}
                maxHeight={MAX_BAR_HEIGHT}
                width={32}
                isHighlighted={isSelected}
              />
              <AppText variant="status" color={isSelected ? 'text' : 'caption'}>
                {formatDay(firstDay, 'MMM')}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
      {currencies.length > 1 && (
        <ChipGroup
          label="Chart currency"
          options={currencies.map(code => ({ value: code, label: code }))}
          value={currency}
          onChange={setSelectedCurrency}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start' },
  bars: { alignItems: 'stretch', marginHorizontal: -6 },
  month: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
  },
});
