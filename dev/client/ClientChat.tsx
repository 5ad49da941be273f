// UNIMPLEMENTED
import type { ClientBooking } from '../../src/generated';

export function ClientChat(_props: { booking: ClientBooking }): null {
  return null;
}
