const formatters = new Map<string, Intl.NumberFormat>();

/** Formats as "$65" or "$45.50". */
export function formatMoney(cents: number, currency: string): string {
  const fractionDigits = cents % 100 === 0 ? 0 : 2;
  const key = `${currency} ${fractionDigits}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  formatters.set(key, formatter);
  return formatter.format(cents / 100);
}
