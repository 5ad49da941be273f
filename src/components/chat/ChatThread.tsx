// UNIMPLEMENTED
import type { ArtistBooking } from '../../generated';

export function ChatThread(_props: { booking: ArtistBooking }): null {
  return null;
}
