import type { ReactElement } from 'react';

import { useSessionNote } from '../../hooks/queries/notes';
import { useNoteField } from '../../hooks/useNoteField';

import { CaptionedText } from './CaptionedText';
import { NoteTextField } from './NoteTextField';

export function PrivateNotesEditor({ bookingId }: { bookingId: string }): ReactElement {
  const field = useNoteField(bookingId, 'privateNotes');
  const previousNotes = useSessionNote(bookingId).data?.previousNotes;
  return (
    <>
      <NoteTextField
        field={field}
        label="Private notes"
        placeholder="What worked, and what to practice next time"
      />
      <CaptionedText caption="Last time you wrote" text={previousNotes} />
    </>
  );
}
