// UNIMPLEMENTED
export function ProsScreen(): null {
  return null;
}
