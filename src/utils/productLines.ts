// A recommended product list has one product a line. Lines are compared without case.

const isSameProduct = (first: string, second: string): boolean =>
  first.trim().toLowerCase() === second.trim().toLowerCase();

export function listProductLines(text: string): string[] {
  return text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
}

export function hasProduct(text: string, product: string): boolean {
  return text.split('\n').some(line => isSameProduct(line, product));
}

/** Appends those of `products` that `text` lacks. */
export function addProducts(text: string, products: string[]): string {
  const newProducts = products.filter(product => !hasProduct(text, product));
  return [text.trimEnd(), ...newProducts].filter(Boolean).join('\n');
}

export function toggleProduct(text: string, product: string): string {
  if (!hasProduct(text, product)) {
    return addProducts(text, [product]);
  }
  return text
    .split('\n')
    .filter(line => !isSameProduct(line, product))
    .join('\n');
}
