import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Picture } from '../../components/Picture';
import { Row } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { colors } from '../../config/colors';
import { radii } from '../../config/layout';
import type { PortfolioItem, QueuedApplication } from '../../generated';
import { useCurrentTime } from '../../hooks/useCurrentTime';

import { ArtistSummaryRow } from './ArtistSummaryRow';
import { formatWaitingTime } from './reviewText';

const THUMBNAIL_COUNT = 3;

export function QueueCard({ application }: { application: QueuedApplication }): ReactElement {
  const navigation = useNavigation();
  const { artist, isResubmission } = application;
  const waitingTime = useCurrentTime(now => formatWaitingTime(application.submittedAt, now));
  const isNew = application.status === 'submitted';
  const statusLabel = isNew ? 'New' : 'In review';
  const labelParts = [
    artist.displayName,
    statusLabel,
    isResubmission && 'Resubmitted',
    waitingTime,
  ];

  return (
    <Card
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Review', { artistId: artist.id })}
    >
      <ArtistSummaryRow artist={artist} />
      <ThumbnailStrip portfolio={artist.portfolio} />
      <Row isWrapping gap={6}>
        <Tag label={statusLabel} tone={isNew ? 'accent' : 'warning'} />
        {isResubmission && <Tag label="Resubmitted" icon="refresh" />}
        <AppText variant="caption" style={styles.waitingTime}>
          {waitingTime}
        </AppText>
      </Row>
    </Card>
  );
}

function ThumbnailStrip({ portfolio }: { portfolio: PortfolioItem[] }): ReactElement {
  const hiddenCount = portfolio.length - THUMBNAIL_COUNT;
  return (
    <Row gap={6}>
      {portfolio.slice(0, THUMBNAIL_COUNT).map(({ id, thumbnailUrl }) => (
        <Picture key={id} source={thumbnailUrl} style={styles.thumbnail} />
      ))}
      {hiddenCount > 0 && (
        <View style={styles.hiddenCount}>
          <AppText variant="status">+{hiddenCount}</AppText>
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  waitingTime: { marginLeft: 'auto' },
  thumbnail: { flex: 1, aspectRatio: 0.84, borderRadius: radii.picture },
  hiddenCount: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radii.capsule,
    backgroundColor: colors.scrim,
  },
});
