// UNIMPLEMENTED
export function SupportScreen(): null {
  return null;
}
