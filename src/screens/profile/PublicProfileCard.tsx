import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ArtistAvatar } from '../../components/artists/ArtistAvatar';
import { formatSessionOffer } from '../../components/artists/labels';
import { SpecialtyTags } from '../../components/artists/SpecialtyTags';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Picture } from '../../components/Picture';
import { Column, Row } from '../../components/Stack';
import { applyOpacity, colors, tones } from '../../config/colors';
import { GUTTER, radii } from '../../config/layout';
import type { OwnArtist, PortfolioItem } from '../../generated';

const AVATAR_SIZE = 76;
const COVER_FADE = [applyOpacity(colors.card, 0), colors.card] as const;

interface PublicProfileCardProps {
  artist: OwnArtist;
  cover: PortfolioItem | undefined;
}

export function PublicProfileCard({ artist, cover }: PublicProfileCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={[styles.cover, cover && styles.pictureCover]}>
        {cover && <Picture source={cover.url} style={StyleSheet.absoluteFill} />}
        <LinearGradient colors={COVER_FADE} locations={[0.55, 1]} style={StyleSheet.absoluteFill} />
        <Row gap={4} style={styles.audienceBadge}>
          <Icon name="eye-outline" size={14} />
          <AppText variant="status">As clients see it</AppText>
        </Row>
      </View>
      <Column gap={10} style={styles.details}>
        <View style={styles.avatarRing}>
          <ArtistAvatar artist={artist} size={AVATAR_SIZE} />
        </View>
        <Column>
          <AppText variant="title" role="heading">
            {artist.displayName}
          </AppText>
          <AppText variant="label" color="accent">
            {formatSessionOffer(artist)}
          </AppText>
        </Column>
        {artist.bio ? <AppText variant="secondary">{artist.bio}</AppText> : null}
        {artist.specialties.length > 0 && (
          <Row isWrapping gap={6}>
            <SpecialtyTags specialties={artist.specialties} />
          </Row>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, borderRadius: radii.sheet, overflow: 'hidden' },
  cover: { width: '100%', aspectRatio: 2.6, backgroundColor: tones.accent.background },
  pictureCover: { aspectRatio: 1.55 },
  audienceBadge: {
    alignSelf: 'flex-end',
    margin: 12,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.capsule,
    backgroundColor: colors.scrim,
  },
  details: { marginTop: -AVATAR_SIZE, padding: GUTTER },
  avatarRing: {
    alignSelf: 'flex-start',
    marginBottom: -4,
    padding: 3,
    borderRadius: radii.capsule,
    backgroundColor: colors.card,
  },
});
