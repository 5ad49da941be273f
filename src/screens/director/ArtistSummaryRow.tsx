import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { ArtistAvatar } from '../../components/artists/ArtistAvatar';
import { formatSessionOffer } from '../../components/artists/labels';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import type { ListedArtist, RosterEntry } from '../../generated';

/** The first line of a card that opens Review. */
export function ArtistSummaryRow({ artist }: { artist: ListedArtist | RosterEntry }): ReactElement {
  return (
    <Row gap={12}>
      <ArtistAvatar artist={artist} size={48} />
      <Column isFlexible>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {artist.displayName}
        </AppText>
        <AppText variant="secondary">{formatSessionOffer(artist)}</AppText>
      </Column>
      <Icon name="chevron-right" color="caption" />
    </Row>
  );
}
