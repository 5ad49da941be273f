// UNIMPLEMENTED
export function ApplicationStatusScreen(): null {
  return null;
}
