import type { ReactElement } from 'react';

import type { ArtistBooking } from '../../generated';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { getDisplayStatus, STATUS_APPEARANCE } from '../../utils/bookingStatus';
import { Tag } from '../Tag';

export function BookingStatusTag({ booking }: { booking: ArtistBooking }): ReactElement {
  const status = useCurrentTime(now => getDisplayStatus(booking, now));
  return <Tag {...STATUS_APPEARANCE[status]} />;
}
