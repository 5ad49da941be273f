// UNIMPLEMENTED
export function EditPortfolioScreen(): null {
  return null;
}
