import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { ListRow } from '../../src/components/ListRow';
import { Notice } from '../../src/components/Notice';
import { QueryFallback } from '../../src/components/states/QueryFallback';
import { CardSkeleton } from '../../src/components/states/Skeleton';
import { Tag } from '../../src/components/Tag';
import { useCurrentTime } from '../../src/hooks/useCurrentTime';
import { useServices } from '../../src/hooks/useServices';
import { getRoomState, STATUS_APPEARANCE } from '../../src/utils/bookingStatus';
import { formatDateTime, getSystemTimeZone } from '../../src/utils/zonedTime';

import { ClientChat } from './ClientChat';
import { useClientBooking } from './queries';

export function BookingView({
  bookingId,
  onJoin,
}: {
  bookingId: string;
  onJoin(): void;
}): ReactElement {
  const { api } = useServices();
  const query = useClientBooking(bookingId);
  const booking = query.data;
  const roomState = useCurrentTime(now => (booking ? getRoomState(booking, now) : 'closed'));
  const hasStarted = useCurrentTime(now => !booking || now >= Date.parse(booking.startAt));
  const cancel = useMutation({
    mutationFn: () => api.cancelClientBooking({ path: { booking_id: bookingId } }),
    meta: { changes: ['booking'] },
  });

  if (!booking) {
    return <QueryFallback query={query} skeleton={<CardSkeleton cardCount={1} />} />;
  }
  const isCancellable = !hasStarted && (booking.status === 'requested' || roomState !== 'closed');
  return (
    <>
      <Card>
        <ListRow
          title={booking.artistDisplayName}
          subtitle={formatDateTime(booking.startAt, getSystemTimeZone())}
          trailing={<Tag {...STATUS_APPEARANCE[booking.status]} />}
        />
        <AppText variant="secondary">{booking.goalNote}</AppText>
        <Notice message={booking.cancelReason ?? undefined} />
        {roomState !== 'closed' && (
          <Button label="Join" icon="video" isDisabled={roomState !== 'open'} onPress={onJoin} />
        )}
        {isCancellable && (
          <Button
            label="Cancel session"
            variant="destructive"
            isCompact
            isLoading={cancel.isPending}
            onPress={cancel.mutate}
          />
        )}
      </Card>
      {booking.recommendedProducts !== '' && (
        <Card>
          <AppText variant="section">Recommended products</AppText>
          <AppText>{booking.recommendedProducts}</AppText>
        </Card>
      )}
      <ClientChat booking={booking} />
    </>
  );
}
