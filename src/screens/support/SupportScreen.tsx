import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { NavigationHeader } from '../../components/layout/NavigationHeader';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { CardSkeleton } from '../../components/states/Skeleton';
import { useOwnTickets } from '../../hooks/queries/tickets';
import type { ScreenProps } from '../../types/routes';

import { TicketCard } from './TicketCard';

export function SupportScreen({ navigation }: ScreenProps<'Support'>): ReactElement {
  const query = useOwnTickets();
  const openNewTicket = (): void => navigation.navigate('NewTicket');

  return (
    <Screen
      header={
        <NavigationHeader
          title="Support"
          action={<IconButton icon="plus" label="New ticket" onPress={openNewTicket} />}
        />
      }
    >
      <PagedList
        query={query}
        items={query.data}
        renderItem={({ item }) => (
          <TicketCard
            ticket={item}
            onPress={() => navigation.navigate('Ticket', { ticketId: item.id })}
          />
        )}
        skeleton={<CardSkeleton cardCount={3} bodyHeight={56} />}
        emptyState={
          <EmptyState
            icon="lifebuoy"
            title="We're here to help"
            message="Tell us about a problem with the app, a session or a payment. Our replies appear here."
          >
            <Button label="Report a problem" onPress={openNewTicket} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
