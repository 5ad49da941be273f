// UNIMPLEMENTED
export function ProfileScreen(): null {
  return null;
}
