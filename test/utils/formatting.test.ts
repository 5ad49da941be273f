import { parseApiUrl } from '../../src/config/environment';
import { formatRelativeDay } from '../../src/utils/calendarDay';
import { formatDuration, MINUTE_MS } from '../../src/utils/duration';
import { formatMoney } from '../../src/utils/money';
import { splitProductList } from '../../src/utils/text';
import { formatDateTime, formatTimeRange, getDayStart } from '../../src/utils/zonedTime';

test("the date is converted to the artist's zone along with the time", () => {
  expect(formatDateTime('2027-02-17T22:00Z', 'Australia/Melbourne')).toBe('Thu 18 Feb, 9:00 AM');
});

test.each([
  ['2027-01-12T14:00Z', '2027-01-12T14:45Z', '2:00 – 2:45 PM'],
  ['2027-01-12T11:30Z', '2027-01-12T12:15Z', '11:30 AM – 12:15 PM'],
])('the range from %s to %s reads "%s"', (start, end, expected) => {
  expect(formatTimeRange(start, end, 'UTC')).toBe(expected);
});

test('a day starts at midnight in the given zone', () => {
  expect(getDayStart('2027-03-15', 'America/New_York')).toBe('2027-03-15T04:00:00.000Z');
});

test.each([
  ['2027-01-13', 'Tomorrow'],
  ['2027-01-16', 'Sat 16 Jan'],
  ['2026-12-12', 'Sat 12 Dec 2026'],
])('on 12 January 2027, %s reads "%s"', (day, expected) => {
  expect(formatRelativeDay(day, '2027-01-12')).toBe(expected);
});

test.each([
  [3.5, '4 min'],
  [845, '14 h 05 min'],
  [4400, '3 days'],
])('%d minutes read "%s"', (minutes, expected) => {
  expect(formatDuration(minutes * MINUTE_MS)).toBe(expected);
});

test.each([
  [110500, 'USD', '$1,105'],
  [4550, 'EUR', '€45.50'],
])('%i cents in %s read "%s"', (cents, currency, expected) => {
  expect(formatMoney(cents, currency)).toBe(expected);
});

test.each([
  ['Skin tint, shade 11\r\nBlush\n', ['Skin tint, shade 11', 'Blush']],
  ['Mascara, primer 1,5 ml; blush', ['Mascara', 'primer 1,5 ml', 'blush']],
])('the product list %j is split', (text, expected) => {
  expect(splitProductList(text)).toEqual(expected);
});

test('a release build refuses an API address without HTTPS', () => {
  expect(() => parseApiUrl('http://api.example.com', true)).toThrow('must start with https://');
});
