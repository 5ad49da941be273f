import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ArtistBooking } from '../../generated';
import { useSessionNote } from '../../hooks/queries/notes';
import { useNoteField } from '../../hooks/useNoteField';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { SectionHeader } from '../SectionHeader';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';
import { TextButton } from '../TextButton';

import { CaptionedText } from './CaptionedText';

/** A booking's private notes and products, unsaved drafts included. */
export function SessionNoteSection({ booking }: { booking: ArtistBooking }): ReactElement {
  const navigation = useNavigation();
  const query = useSessionNote(booking.id);
  const notes = useNoteField(booking.id, 'privateNotes');
  const products = useNoteField(booking.id, 'recommendedProducts');
  const isEmpty = `${notes.text}${products.text}`.trim() === '';
  const isUnsaved = [notes, products].some(({ status }) => status && status !== 'saved');
  const emptyMessage = query.data
    ? 'Nothing yet. Only you can see your private notes.'
    : "Your notes can't be loaded right now.";

  return (
    <>
      <SectionHeader title="Your notes">
        <TextButton
          label={isEmpty && !isUnsaved ? 'Add' : 'Edit'}
          aria-label={isEmpty && !isUnsaved ? 'Add notes' : 'Edit notes'}
          onPress={() => navigation.navigate('PostSession', { bookingId: booking.id })}
        />
      </SectionHeader>
      {query.isLoading ? (
        <Skeleton>
          <SkeletonBlock height={56} />
        </Skeleton>
      ) : (
        <Card>
          {isUnsaved && <Notice tone="warning" message="Not saved yet. Tap Edit to save." />}
          <CaptionedText caption="Private notes" text={notes.text} />
          <CaptionedText caption="Recommended products" text={products.text} />
          {isEmpty && <AppText color="secondary">{emptyMessage}</AppText>}
          {!notes.text && (
            <CaptionedText caption="Last time you wrote" text={query.data?.previousNotes} />
          )}
        </Card>
      )}
    </>
  );
}
