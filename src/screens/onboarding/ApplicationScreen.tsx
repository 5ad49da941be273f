// UNIMPLEMENTED
export function ApplicationScreen(): null {
  return null;
}
