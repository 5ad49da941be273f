// UNIMPLEMENTED
export function DirectorAccountScreen(): null {
  return null;
}
