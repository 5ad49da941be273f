// UNIMPLEMENTED
export function IncomingCallBanner(_props: { onAnswer(bookingId: string): void }): null {
  return null;
}
