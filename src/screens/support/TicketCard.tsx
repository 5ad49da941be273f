import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { tones } from '../../config/colors';
import { radii } from '../../config/layout';
import type { Ticket } from '../../generated';
import { useMe } from '../../hooks/queries/me';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDay } from '../../utils/calendarDay';
import { formatTime, getCalendarDay } from '../../utils/zonedTime';

import { TicketArtistAvatar } from './TicketArtistAvatar';
import {
  CATEGORY_APPEARANCE,
  formatBooking,
  getArtistName,
  TICKET_STATUS_APPEARANCE,
} from './ticketText';

/** A director sees who wrote the ticket; an artist sees its status. */
export function TicketCard({ ticket, onPress }: { ticket: Ticket; onPress(): void }): ReactElement {
  const { role, timeZone } = useMe();
  const isDirector = role === 'director';
  const category = CATEGORY_APPEARANCE[ticket.category];
  const status = TICKET_STATUS_APPEARANCE[ticket.status];
  const title = isDirector ? getArtistName(ticket) : category.label;
  const day = formatRelativeDay(getCalendarDay(ticket.updatedAt, timeZone), useToday());
  const bookingText = ticket.booking && formatBooking(ticket.booking, timeZone);
  const labelParts = [title, status.label, day, ticket.description, bookingText];

  return (
    <Card aria-label={labelParts.filter(Boolean).join(', ')} onPress={onPress}>
      <Row gap={12}>
        {isDirector ? (
          <TicketArtistAvatar ticket={ticket} />
        ) : (
          <View style={styles.iconCircle}>
            <Icon name={category.icon} color="accent" />
          </View>
        )}
        <Column isFlexible>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption">
            {day}, {formatTime(ticket.updatedAt, timeZone)}
          </AppText>
        </Column>
        <Icon name="chevron-right" color="caption" />
      </Row>
      <AppText variant="secondary" numberOfLines={2}>
        {ticket.description}
      </AppText>
      <Row isWrapping gap={6}>
        {isDirector ? <Tag {...category} tone="accent" /> : <Tag {...status} />}
        {bookingText && <Tag icon="calendar-outline" label={bookingText} />}
        {ticket.screenshot && <Tag icon="image-outline" label="Screenshot" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  iconCircle: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: tones.accent.background,
  },
});
