import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Row } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import type { RosterEntry } from '../../generated';
import { formatCount } from '../../utils/text';

import { ArtistSummaryRow } from './ArtistSummaryRow';

type TagProps = ComponentProps<typeof Tag>;

function buildTags({ status, lateCancellationCount, noShowCount }: RosterEntry): TagProps[] {
  const tags: TagProps[] = status === 'suspended' ? [{ label: 'Suspended', tone: 'error' }] : [];
  const flagCounts = { 'late cancellation': lateCancellationCount, 'no-show': noShowCount };
  for (const [noun, count] of Object.entries(flagCounts)) {
    if (count > 0) {
      tags.push({ label: formatCount(count, noun), tone: 'warning', icon: 'flag' });
    }
  }
  return tags;
}

export function RosterCard({ artist }: { artist: RosterEntry }): ReactElement {
  const navigation = useNavigation();
  const tags = buildTags(artist);
  return (
    <Card
      aria-label={[artist.displayName, ...tags.map(({ label }) => label)].join(', ')}
      onPress={() => navigation.navigate('Review', { artistId: artist.id })}
      style={styles.card}
    >
      <ArtistSummaryRow artist={artist} />
      {tags.length > 0 && (
        <Row isWrapping gap={6}>
          {tags.map(tag => (
            <Tag key={tag.label} {...tag} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 12 },
});
