// UNIMPLEMENTED
export function GuidelinesScreen(): null {
  return null;
}
