import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import type { ClientHistoryEntry } from '../../generated';
import { STATUS_APPEARANCE } from '../../utils/bookingStatus';
import { listProductLines } from '../../utils/productLines';
import { describeGoal } from '../../utils/text';

import { useShortDate } from './useShortDate';

/** One past session. Long texts are shortened; Booking detail shows them in full. */
export function HistoryCard({ entry }: { entry: ClientHistoryEntry }): ReactElement {
  const navigation = useNavigation();
  const formatShortDate = useShortDate();
  const products = listProductLines(entry.recommendedProducts);

  return (
    <Card
      onPress={() => navigation.navigate('BookingDetail', { bookingId: entry.id })}
      style={styles.card}
    >
      <Row gap={12} style={styles.topAligned}>
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.flexible}>
          {describeGoal(entry.goalNote)}
        </AppText>
        <AppText variant="caption" style={styles.date}>
          {formatShortDate(entry.startAt)}
        </AppText>
      </Row>
      {entry.status !== 'completed' && (
        <Row>
          <Tag {...STATUS_APPEARANCE[entry.status]} />
        </Row>
      )}
      {entry.privateNotes !== '' && (
        <AppText variant="secondary" numberOfLines={6}>
          {entry.privateNotes}
        </AppText>
      )}
      {products.length > 0 && (
        <Row gap={6} style={styles.topAligned}>
          <Icon name="lipstick" size={16} color="accent" />
          <AppText variant="caption" numberOfLines={3} style={styles.flexible}>
            {products.join(' · ')}
          </AppText>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 14 },
  topAligned: { alignItems: 'flex-start' },
  flexible: { flex: 1 },
  date: { marginTop: 2 },
});
