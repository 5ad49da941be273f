// UNIMPLEMENTED
export function CallSection(): null {
  return null;
}
