import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { ArtistAvatar } from '../../src/components/artists/ArtistAvatar';
import { formatSessionOffer } from '../../src/components/artists/labels';
import { SpecialtyTags } from '../../src/components/artists/SpecialtyTags';
import { Card } from '../../src/components/Card';
import { Picture } from '../../src/components/Picture';
import { Column, Row } from '../../src/components/Stack';
import { EmptyState } from '../../src/components/states/EmptyState';
import { QueryFallback } from '../../src/components/states/QueryFallback';
import { CardSkeleton } from '../../src/components/states/Skeleton';
import { Tag } from '../../src/components/Tag';
import { radii } from '../../src/config/layout';
import type { ListedArtist } from '../../src/generated';
import { getPagingOptions } from '../../src/hooks/queries/paging';
import { useServices } from '../../src/hooks/useServices';

const PREVIEW_IMAGE_COUNT = 3;

export function ArtistList({ onChoose }: { onChoose(artistId: string): void }): ReactElement {
  const { api } = useServices();
  const query = useInfiniteQuery({
    ...getPagingOptions<ListedArtist>(),
    queryKey: ['listedArtists'],
    queryFn: async ({ pageParam: cursor }) =>
      (await api.listArtists({ query: { cursor, limit: 100 } })).data,
    staleTime: 0,
  });
  const { data: artists, hasNextPage, isFetching, isError, fetchNextPage } = query;

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      void fetchNextPage();
    }
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  if (!artists) {
    return <QueryFallback query={query} skeleton={<CardSkeleton bodyHeight={120} />} />;
  }
  if (artists.length === 0) {
    return <EmptyState icon="account-search-outline" title="No artists yet" />;
  }
  return (
    <>
      {artists.map(artist => (
        <ArtistCard key={artist.id} artist={artist} onPress={() => onChoose(artist.id)} />
      ))}
    </>
  );
}

function ArtistCard({ artist, onPress }: { artist: ListedArtist; onPress(): void }): ReactElement {
  return (
    <Card aria-label={artist.displayName} onPress={onPress}>
      <Row gap={12}>
        <ArtistAvatar artist={artist} />
        <Column isFlexible>
          <AppText variant="section">{artist.displayName}</AppText>
          <AppText variant="secondary">{formatSessionOffer(artist)}</AppText>
        </Column>
      </Row>
      {artist.bio ? <AppText variant="secondary">{artist.bio}</AppText> : null}
      <Row isWrapping gap={6}>
        {!artist.isAcceptingBookings && <Tag tone="warning" label="Not taking new bookings" />}
        <SpecialtyTags specialties={artist.specialties} />
      </Row>
      {artist.portfolio.length > 0 && (
        <Row gap={6}>
          {artist.portfolio.slice(0, PREVIEW_IMAGE_COUNT).map(image => (
            <Picture key={image.id} source={image.thumbnailUrl} style={styles.picture} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, aspectRatio: 0.82, borderRadius: radii.picture },
});
