import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { InitialAvatar } from '../../components/InitialAvatar';
import { NavigationHeader } from '../../components/layout/NavigationHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListRow } from '../../components/ListRow';
import { AudienceCaption } from '../../components/notes/AudienceCaption';
import { KitChecklist } from '../../components/notes/KitChecklist';
import { PrivateNotesEditor } from '../../components/notes/PrivateNotesEditor';
import { ProductsEditor } from '../../components/notes/ProductsEditor';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { Column, Row } from '../../components/Stack';
import { QueryContent } from '../../components/states/QueryContent';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import type { ArtistBooking } from '../../generated';
import { useBooking } from '../../hooks/queries/bookings';
import { useTimeZone } from '../../hooks/queries/me';
import { useSessionNote } from '../../hooks/queries/notes';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAutosaveResumption, useNoteDraftStore } from '../../hooks/useNoteField';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../types/routes';
import { formatDateTime } from '../../utils/zonedTime';

export function PostSessionScreen({ route }: ScreenProps<'PostSession'>): ReactElement {
  const query = useBooking(route.params.bookingId);
  return (
    <Screen hasGlow header={<NavigationHeader title="Session notes" />}>
      <QueryContent query={query}>{booking => <NoteForm booking={booking} />}</QueryContent>
    </Screen>
  );
}

function describeProductSharing({ status, clientFirstName }: ArtistBooking): string {
  switch (status) {
    case 'completed':
    case 'incomplete':
      return `${clientFirstName} can see this list.`;
    case 'confirmed':
    case 'in_progress':
      return `${clientFirstName} will see this list once the session is over.`;
    default:
      return `${clientFirstName} won't see this list, because the session didn't take place.`;
  }
}

function NoteForm({ booking }: { booking: ArtistBooking }): ReactElement {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const noteQuery = useSessionNote(booking.id);
  const { id: bookingId, clientId, clientFirstName } = booking;
  useAutosaveResumption(bookingId);
  // isFetched keeps the fields mounted while a note that failed to load is fetched again.
  const isLoading = noteQuery.isLoading && !noteQuery.isFetched;

  return (
    <ScrollContent footer={<DoneButton bookingId={bookingId} />}>
      <Row gap={12} style={styles.client}>
        <InitialAvatar id={clientId} name={clientFirstName} size={52} />
        <Column isFlexible>
          <AppText variant="title" numberOfLines={2}>
            {clientFirstName}
          </AppText>
          <AppText variant="secondary">{formatDateTime(booking.startAt, timeZone)}</AppText>
        </Column>
      </Row>
      {isLoading ? (
        <Skeleton>
          <SkeletonBlock height={170} />
          <SkeletonBlock height={170} />
        </Skeleton>
      ) : (
        <>
          {!noteQuery.data && (
            <Notice message="Earlier notes can't be loaded right now. What you write won't replace them without asking." />
          )}
          <SectionHeader title="Just for you">
            <AudienceCaption />
          </SectionHeader>
          <PrivateNotesEditor bookingId={bookingId} />
          <SectionHeader title="For your client">
            <AudienceCaption isShared />
          </SectionHeader>
          <AppText variant="secondary" style={styles.sharing}>
            {describeProductSharing(booking)}
          </AppText>
          <ProductsEditor bookingId={bookingId} />
          <KitChecklist booking={booking} />
        </>
      )}
      <Card isList>
        <ListRow
          icon="palette-outline"
          title="Update beauty profile"
          onPress={() => navigation.navigate('ClientProfileEditor', { clientId })}
        />
        <ListRow
          icon="flag-outline"
          title="Report a problem"
          onPress={() => navigation.navigate('NewTicket', { bookingId })}
        />
      </Card>
    </ScrollContent>
  );
}

/** Leaves once everything is saved, or at once when offline. Drafts outlive the screen. */
function DoneButton({ bookingId }: { bookingId: string }): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const draftStore = useNoteDraftStore();
  const [isSaving, setIsSaving] = useState(false);

  async function handlePress(): Promise<void> {
    setIsSaving(true);
    const isSaved = await draftStore.saveBookingDrafts(bookingId);
    setIsSaving(false);
    if (!isSaved && isOnline) {
      showToast("Some of this isn't saved yet.", 'error');
      return;
    }
    if (!isSaved) {
      showToast("Kept on this phone. Open these notes when you're online to save them.");
    }
    // She may have left while the save was running.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return <Button label="Done" isLoading={isSaving} onPress={handlePress} />;
}

const styles = StyleSheet.create({
  client: { marginTop: 4 },
  sharing: { marginTop: -8 },
});
