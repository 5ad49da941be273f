// UNIMPLEMENTED
import type { ArtistBooking } from '../../generated';

export function CallNotesSheet(_props: {
  booking: ArtistBooking;
  isVisible: boolean;
  onClose(): void;
}): null {
  return null;
}
