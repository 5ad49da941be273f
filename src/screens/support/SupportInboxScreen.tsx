import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '../../components/Chip';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { TitleHeader } from '../../components/layout/TitleHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { CardSkeleton } from '../../components/states/Skeleton';
import { GUTTER } from '../../config/layout';
import type { TicketStatus } from '../../generated';
import { useTicketInbox } from '../../hooks/queries/tickets';

import { TicketCard } from './TicketCard';
import { TICKET_STATUS_APPEARANCE } from './ticketText';

const STATUS_OPTIONS = (['open', 'answered', 'closed'] as const).map(value => ({
  value,
  label: TICKET_STATUS_APPEARANCE[value].label,
}));

const EMPTY_STATES: Record<TicketStatus, { title: string; message: string }> = {
  open: { title: 'No one is waiting', message: 'New tickets appear here, longest wait first.' },
  answered: {
    title: 'No answered tickets',
    message: 'A ticket stays here from your reply until the artist writes again or it is closed.',
  },
  closed: { title: 'No closed tickets', message: 'Resolved tickets are kept here.' },
};

export function SupportInboxScreen(): ReactElement {
  const navigation = useNavigation();
  const [status, setStatus] = useState<TicketStatus>('open');
  const query = useTicketInbox(status);

  return (
    <Screen header={<TitleHeader title="Support" />}>
      <View style={styles.filter}>
        <ChipGroup label="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      </View>
      <PagedList
        key={status}
        query={query}
        items={query.data}
        renderItem={({ item }) => (
          <TicketCard
            ticket={item}
            onPress={() => navigation.navigate('DirectorTicket', { ticketId: item.id })}
          />
        )}
        skeleton={<CardSkeleton cardCount={3} bodyHeight={56} />}
        emptyState={<EmptyState icon="message-check-outline" {...EMPTY_STATES[status]} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: GUTTER, paddingBottom: 8 },
});
