import type { ReactElement } from 'react';

import type { NoteFieldState } from '../../hooks/useNoteField';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Row } from '../Stack';

import { CaptionedText } from './CaptionedText';

/** Asks what to keep when the server holds a text that the draft was not based on. */
export function NoteConflictCard({ field }: { field: NoteFieldState }): ReactElement | null {
  const { text, conflictingText, resolveConflict } = field;
  if (conflictingText === undefined) {
    return null;
  }
  return (
    <Card>
      <CaptionedText caption="Saved version" text={conflictingText || '(Empty)'} />
      <Row isWrapping>
        <Chip label="Keep both" onPress={() => resolveConflict(`${conflictingText}\n${text}`)} />
        <Chip label="Keep mine" onPress={() => resolveConflict(text)} />
        <Chip label="Use saved version" onPress={() => resolveConflict(conflictingText)} />
      </Row>
    </Card>
  );
}
