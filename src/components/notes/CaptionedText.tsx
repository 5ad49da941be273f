import type { ReactElement } from 'react';

import { AppText } from '../AppText';
import { Column } from '../Stack';

interface CaptionedTextProps {
  caption: string;
  /** Renders nothing when empty. */
  text: string | undefined;
}

export function CaptionedText({ caption, text }: CaptionedTextProps): ReactElement | null {
  if (!text?.trim()) {
    return null;
  }
  return (
    <Column gap={2}>
      <AppText variant="caption">{caption}</AppText>
      <AppText>{text.trim()}</AppText>
    </Column>
  );
}
