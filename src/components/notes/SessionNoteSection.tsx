// UNIMPLEMENTED
import type { ArtistBooking } from '../../generated';

export function SessionNoteSection(_props: { booking: ArtistBooking }): null {
  return null;
}
