import { PROFILE_SCHEMA } from '../../src/components/profile/profileValues';
import { formatPriceInput, maskPrice, parsePrice } from '../../src/utils/price';

function typePrice(keys: string) {
  return [...keys].reduce((text, key) => maskPrice(text + key), '');
}

test.each([
  ['45', 4500],
  ['45,5', 4550],
  ['45.50', 4550],
  ['19.99', 1999],
  ['45.', 4500],
  ['5', 500],
  ['500', 50_000],
])('typing %s is accepted as %i cents', (keys, expectedCents) => {
  const price = typePrice(keys);

  expect(price).toBe(keys);
  expect(parsePrice(price)).toBe(expectedCents);
  expect(PROFILE_SCHEMA.isValidSync({ displayName: 'Amara', price })).toBe(true);
});

test.each(['4.99', '500.01', '5000', '.', ''])('typing "%s" is refused', keys => {
  expect(PROFILE_SCHEMA.isValidSync({ displayName: 'Amara', price: typePrice(keys) })).toBe(false);
});

test.each([
  ['$45.50', '45.50'],
  ['45,5 €', '45,5'],
  ['45.509', '45.50'],
  ['45.,5', '45.5'],
  ['free', ''],
])('pasting %s leaves "%s"', (text, expectedText) => {
  expect(maskPrice(text)).toBe(expectedText);
});

test('a stored price is shown without needless decimals', () => {
  expect([4500, 4550].map(formatPriceInput)).toEqual(['45', '45.50']);
});
