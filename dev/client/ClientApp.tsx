// Stands for the separate client app. It calls only /auth and the public /client routes.
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';

import { AppProviders } from '../../src/components/AppProviders';
import { ChipGroup } from '../../src/components/Chip';
import { IconButton } from '../../src/components/IconButton';
import { Screen } from '../../src/components/layout/Screen';
import { ScrollContent } from '../../src/components/layout/ScrollContent';
import { TitleHeader } from '../../src/components/layout/TitleHeader';
import { useServices } from '../../src/hooks/useServices';
import { useStoreState } from '../../src/hooks/useStoreState';
import type { PlatformServices } from '../../src/types/services/platform';

import { ArtistList } from './ArtistList';
import { BookingList } from './BookingList';
import { BookingView } from './BookingView';
import { ClientCall } from './ClientCall';
import { ClientSignIn } from './ClientSignIn';
import { IncomingCallBanner } from './IncomingCallBanner';
import { useClientBooking } from './queries';
import { RequestForm } from './RequestForm';

const TAB_OPTIONS = [
  { value: 'sessions', label: 'My sessions' },
  { value: 'artists', label: 'Find an artist' },
] as const;

type ClientRoute =
  | { name: 'sessions' | 'artists' }
  | { name: 'request'; artistId: string }
  | { name: 'booking' | 'call'; bookingId: string };

export function ClientApp({ services }: { services: PlatformServices }): ReactElement {
  return (
    <AppProviders platform={services}>
      <BottomSheetModalProvider>
        <ClientRoot />
      </BottomSheetModalProvider>
    </AppProviders>
  );
}

function ClientRoot(): ReactElement | null {
  const status = useStoreState(state => state.signIn.status);
  if (status === 'restoring') {
    return null;
  }
  return status === 'signedIn' ? <SignedInClient /> : <ClientSignIn />;
}

function SignedInClient(): ReactElement {
  const { account } = useServices();
  const [route, setRoute] = useState<ClientRoute>({ name: 'sessions' });
  const openBooking = (bookingId: string): void => setRoute({ name: 'booking', bookingId });
  const openCall = (bookingId: string): void => setRoute({ name: 'call', bookingId });

  if (route.name === 'call') {
    return <CallView bookingId={route.bookingId} onClose={() => openBooking(route.bookingId)} />;
  }
  return (
    <Screen
      hasGlow
      header={
        <TitleHeader overline="Reference client" title="Blush Hour">
          <IconButton icon="logout" label="Sign out" onPress={account.signOut} />
        </TitleHeader>
      }
    >
      <IncomingCallBanner onAnswer={openCall} />
      <ScrollContent>
        <ChipGroup
          label="Section"
          options={TAB_OPTIONS}
          value={route.name === 'sessions' || route.name === 'artists' ? route.name : null}
          onChange={name => setRoute({ name })}
        />
        {route.name === 'sessions' && <BookingList onOpen={openBooking} />}
        {route.name === 'artists' && (
          <ArtistList onChoose={artistId => setRoute({ name: 'request', artistId })} />
        )}
        {route.name === 'request' && (
          <RequestForm artistId={route.artistId} onRequested={openBooking} />
        )}
        {route.name === 'booking' && (
          <BookingView bookingId={route.bookingId} onJoin={() => openCall(route.bookingId)} />
        )}
      </ScrollContent>
    </Screen>
  );
}

function CallView({
  bookingId,
  onClose,
}: {
  bookingId: string;
  onClose(): void;
}): ReactElement | undefined {
  const { data: booking } = useClientBooking(bookingId);
  return booking && <ClientCall booking={booking} onClose={onClose} />;
}
