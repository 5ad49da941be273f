import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionGradient } from '../../components/ActionGradient';
import { Column } from '../../components/Stack';
import { radii } from '../../config/layout';

export function HeroCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column gap={16} style={styles.card}>
      <ActionGradient />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, borderRadius: radii.sheet, overflow: 'hidden' },
});
