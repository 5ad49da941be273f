import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { InitialAvatar } from '../../components/InitialAvatar';
import { Column } from '../../components/Stack';
import { useMe } from '../../hooks/queries/me';

export function AccountSummary(): ReactElement {
  const { id, displayName, email } = useMe();
  return (
    <Card accessible style={styles.card}>
      <InitialAvatar id={id} name={displayName || email} size={56} />
      <Column isFlexible gap={2}>
        <AppText variant="section">{displayName || 'Your account'}</AppText>
        <AppText variant="secondary">{email}</AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
});
