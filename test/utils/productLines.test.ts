import { addProducts, toggleProduct } from '../../src/utils/productLines';

test.each([
  ['', 'Skin tint, shade 11', 'Skin tint, shade 11'],
  ['Skin tint, shade 11', 'Skin tint, shade 11', ''],
  ['Brush\n', 'Blush', 'Brush\nBlush'],
  ['Brush\n blush \nMist', 'Blush', 'Brush\nMist'],
  ['Cream blush', 'Blush', 'Cream blush\nBlush'],
])('toggling in %j the product %j gives %j', (text, product, expectedText) => {
  expect(toggleProduct(text, product)).toBe(expectedText);
});

test('adding products skips those already listed', () => {
  expect(addProducts('mist', ['Mist', 'Primer'])).toBe('mist\nPrimer');
});
