import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { InitialAvatar } from '../../components/InitialAvatar';
import { Column, Row } from '../../components/Stack';
import { colors } from '../../config/colors';
import { radii } from '../../config/layout';
import type { PendingRequest } from '../../generated';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatDuration } from '../../utils/duration';
import { formatCount } from '../../utils/text';

const MAX_AVATAR_COUNT = 3;

/** `requests` is sorted by expiry. An expired one leaves the card without a refetch. */
export function RequestsCard({ requests }: { requests: PendingRequest[] }): ReactElement {
  const navigation = useNavigation();
  const expiredCount = useCurrentTime(
    now => requests.filter(request => Date.parse(request.expiresAt) <= now).length,
  );
  const pendingRequests = requests.slice(expiredCount);
  const [firstRequest] = pendingRequests;

  return (
    <Card
      onPress={() => navigation.navigate('ArtistTabs', { screen: 'Requests' })}
      style={styles.card}
    >
      {firstRequest ? (
        <Row gap={0} style={styles.avatars}>
          {pendingRequests.slice(0, MAX_AVATAR_COUNT).map(request => (
            <View key={request.id} style={styles.avatar}>
              <InitialAvatar id={request.clientId} name={request.clientFirstName} size={34} />
            </View>
          ))}
        </Row>
      ) : (
        <Icon name="inbox-arrow-down-outline" color="secondary" />
      )}
      <Column isFlexible>
        <AppText variant="bodyStrong">
          {firstRequest ? formatCount(pendingRequests.length, 'new request') : 'No new requests'}
        </AppText>
        {firstRequest && (
          <ExpiryCountdown
            label={pendingRequests.length > 1 ? 'First expires in' : 'Expires in'}
            expiresAt={firstRequest.expiresAt}
          />
        )}
      </Column>
      <Icon name="chevron-right" color="caption" />
    </Card>
  );
}

function ExpiryCountdown({ label, expiresAt }: { label: string; expiresAt: string }): ReactElement {
  const remainingTime = useCurrentTime(now => formatDuration(Date.parse(expiresAt) - now));
  const unbreakableTime = remainingTime.replaceAll(' ', '\u00A0');
  return <AppText variant="secondary" color="warning">{`${label} ${unbreakableTime}`}</AppText>;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 14 },
  avatars: { paddingLeft: 8 },
  avatar: {
    marginLeft: -10,
    padding: 2,
    borderRadius: radii.capsule,
    backgroundColor: colors.card,
  },
});
