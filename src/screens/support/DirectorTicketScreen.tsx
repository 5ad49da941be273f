// UNIMPLEMENTED
export function DirectorTicketScreen(): null {
  return null;
}
