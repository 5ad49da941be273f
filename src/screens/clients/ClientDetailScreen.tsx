// UNIMPLEMENTED
export function ClientDetailScreen(): null {
  return null;
}
