import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { InitialAvatar } from '../../components/InitialAvatar';
import { Column, Row } from '../../components/Stack';
import type { ArtistBooking } from '../../generated';
import { useTimeZone } from '../../hooks/queries/me';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useToday } from '../../hooks/useToday';
import { getDisplayStatus, STATUS_APPEARANCE } from '../../utils/bookingStatus';
import { formatRelativeDay } from '../../utils/calendarDay';
import { formatTime, getCalendarDay } from '../../utils/zonedTime';

export function ChatTitle({ booking }: { booking: ArtistBooking }): ReactElement {
  const timeZone = useTimeZone();
  const day = formatRelativeDay(getCalendarDay(booking.startAt, timeZone), useToday());
  const status = useCurrentTime(now => getDisplayStatus(booking, now));
  return (
    <Row gap={10}>
      <InitialAvatar id={booking.clientId} name={booking.clientFirstName} size={40} />
      <Column isFlexible>
        <AppText variant="bodyStrong" role="heading" numberOfLines={1}>
          {booking.clientFirstName}
        </AppText>
        <AppText variant="caption" numberOfLines={2}>
          {day}, {formatTime(booking.startAt, timeZone)} · {STATUS_APPEARANCE[status].label}
        </AppText>
      </Column>
    </Row>
  );
}
