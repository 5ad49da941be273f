// UNIMPLEMENTED
export function PostSessionScreen(): null {
  return null;
}
