import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../src/components/Card';
import { BookingChat } from '../../src/components/chat/BookingChat';
import type { ClientBooking } from '../../src/generated';
import type { ChatRoutes } from '../../src/hooks/queries/messages';
import { getSystemTimeZone } from '../../src/utils/zonedTime';

const CLIENT_CHAT_ROUTES: ChatRoutes = {
  list: 'listClientMessages',
  send: 'sendClientMessage',
  markRead: 'markClientMessagesRead',
};

export function ClientChat({ booking }: { booking: ClientBooking }): ReactElement {
  return (
    <Card style={styles.card}>
      <BookingChat
        booking={booking}
        routes={CLIENT_CHAT_ROUTES}
        userId={booking.clientId}
        otherPartyName={booking.artistDisplayName}
        timeZone={getSystemTimeZone()}
        isVisible
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { height: 400, paddingHorizontal: 0, paddingTop: 0 },
});
