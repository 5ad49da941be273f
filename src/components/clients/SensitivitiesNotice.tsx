// UNIMPLEMENTED
export function SensitivitiesNotice(_props: { clientId: string }): null {
  return null;
}
