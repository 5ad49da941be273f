import { formatWithMask, type MaskArray } from 'react-native-mask-input';

const DIGIT = /\d/;
const DECIMAL_SEPARATOR = /[.,]/;

/** The library's number mask would read "50" as 50 cents, so this one keeps the typed separator. */
function buildPriceMask(text = ''): MaskArray {
  const [wholePart = ''] = text.split(DECIMAL_SEPARATOR);
  const wholeDigits = [...wholePart].filter(character => DIGIT.test(character)).map(() => DIGIT);
  return [...wholeDigits, DECIMAL_SEPARATOR, DIGIT, DIGIT];
}

/** Keeps the digits, the first decimal separator and two decimals of `text`. */
export function maskPrice(text: string): string {
  return formatWithMask({ text, mask: buildPriceMask }).masked;
}

/** Converts masked text, such as "45" or "45,5", to cents. */
export function parsePrice(text: string): number {
  const [wholePart = '', decimalPart = ''] = text.split(DECIMAL_SEPARATOR);
  return Number(wholePart) * 100 + Number(decimalPart.padEnd(2, '0'));
}

/** Formats as "45" or "45.50". */
export function formatPriceInput(cents: number): string {
  return (cents / 100).toFixed(cents % 100 === 0 ? 0 : 2);
}
