import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GUTTER } from '../../config/layout';
import { AppText } from '../AppText';
import { Column, Row } from '../Stack';

interface TitleHeaderProps {
  title: string;
  /** A line above the title. */
  overline?: string;
  /** Controls at the end of the header. */
  children?: ReactNode;
}

/** The header of a tab. */
export function TitleHeader({ title, overline, children }: TitleHeaderProps): ReactElement {
  return (
    <Row gap={10} style={styles.header}>
      <Column isFlexible>
        {overline ? <AppText variant="caption">{overline}</AppText> : null}
        <AppText
          variant="display"
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.7}
        >
          {title}
        </AppText>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 10 },
});
