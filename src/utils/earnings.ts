import type { Currency, CurrencyTotal, EarningsMonth } from '../generated';

import { formatMoney } from './money';

export function countBookings(totals: CurrencyTotal[]): number {
  return totals.reduce((count, total) => count + total.bookingCount, 0);
}

export function getTotalCents(totals: CurrencyTotal[], currency: Currency): number {
  return totals.find(total => total.currency === currency)?.totalCents ?? 0;
}

/** Formats as "$1,105" or "€90 + $1,105": currencies are never converted. */
export function formatTotals(totals: CurrencyTotal[], emptyCurrency: Currency): string {
  const amounts = totals.map(total => formatMoney(total.totalCents, total.currency));
  return amounts.join(' + ') || formatMoney(0, emptyCurrency);
}

/** Lists the currencies that occur in `months`, the most recently earned first. */
export function listCurrencies(months: EarningsMonth[]): Currency[] {
  const currencies = months.flatMap(month => month.totals.map(total => total.currency));
  return [...new Set(currencies.reverse())];
}
