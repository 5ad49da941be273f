/** Formats as "1 session" or "3 sessions". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

export function getInitial(name: string): string {
  const [firstCharacter = ''] = name.trim();
  return firstCharacter.toUpperCase();
}

/** Splits a product list at line breaks, or at commas and semicolons when it is one line. */
export function splitProductList(text: string): string[] {
  const separator = text.trim().includes('\n') ? '\n' : /[,;](?!\d)/;
  const products = text.split(separator).map(product => product.trim());
  return [...new Set(products.filter(Boolean))];
}

export function describeGoal(goalNote: string): string {
  return goalNote || 'Private tutorial';
}
