// UNIMPLEMENTED
import type { ClientBooking } from '../../src/generated';

export function ClientCall(_props: { booking: ClientBooking; onClose(): void }): null {
  return null;
}
