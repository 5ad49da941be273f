// UNIMPLEMENTED
export function TimeZonePrompt(): null {
  return null;
}
