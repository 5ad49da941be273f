import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { InitialAvatar } from '../../components/InitialAvatar';
import { Column, Row } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import type { ClientSummary } from '../../generated';
import { formatCount } from '../../utils/text';

import { useShortDate } from './useShortDate';

export function ClientRow({ client }: { client: ClientSummary }): ReactElement {
  const navigation = useNavigation();
  const formatShortDate = useShortDate();
  const { id, firstName, label, isBlocked, sessionCount, lastSessionAt, nextSessionAt } = client;
  const history = lastSessionAt
    ? `${formatCount(sessionCount, 'session')} · Last ${formatShortDate(lastSessionAt)}`
    : 'No sessions yet';
  const status = isBlocked ? 'Blocked' : nextSessionAt && `Next ${formatShortDate(nextSessionAt)}`;

  return (
    <Card
      aria-label={[firstName, label, history, status].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ClientDetail', { clientId: id })}
      style={styles.card}
    >
      <InitialAvatar id={id} name={firstName} />
      <Column isFlexible gap={1}>
        <Row>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {firstName}
          </AppText>
          {status ? <Tag label={status} tone={isBlocked ? 'error' : 'success'} /> : null}
        </Row>
        {label ? (
          <AppText variant="secondary" numberOfLines={1}>
            {label}
          </AppText>
        ) : null}
        <AppText variant="caption">{history}</AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 12 },
  name: { flex: 1 },
});
