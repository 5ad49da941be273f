import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '../config/layout';

import { AppText } from './AppText';
import { Row } from './Stack';

interface SectionHeaderProps {
  title: string;
  /** Shown at the end of the line: a TextButton or a caption. */
  children?: ReactNode;
}

export function SectionHeader({ title, children }: SectionHeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      <AppText variant="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, marginBottom: -8 },
  title: { flex: 1 },
});
