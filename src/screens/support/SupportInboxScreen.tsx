// UNIMPLEMENTED
export function SupportInboxScreen(): null {
  return null;
}
