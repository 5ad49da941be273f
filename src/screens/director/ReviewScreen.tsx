import type { ReactElement } from 'react';

import {
  PortfolioGallery,
  PortfolioGallerySkeleton,
} from '../../components/artists/PortfolioGallery';
import { NavigationHeader } from '../../components/layout/NavigationHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { Column, Row } from '../../components/Stack';
import { QueryContent } from '../../components/states/QueryContent';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { radii } from '../../config/layout';
import type { ArtistReview } from '../../generated';
import { useArtistReview } from '../../hooks/queries/director';
import type { ScreenProps } from '../../types/routes';

import { DecisionActions } from './DecisionActions';
import { DecisionRecordButton } from './DecisionRecordButton';
import { FlagList } from './FlagList';
import { ReviewNotices } from './ReviewNotices';
import { ReviewProfile } from './ReviewProfile';
import { findOpenApplication } from './reviewText';
import { SuspensionActions } from './SuspensionActions';

export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactElement {
  const { artistId } = route.params;
  const query = useArtistReview(artistId);
  const recordButton = <DecisionRecordButton artistId={artistId} />;

  return (
    <Screen header={<NavigationHeader title="Review" action={recordButton} />}>
      <QueryContent query={query} skeleton={<ReviewSkeleton />}>
        {artist => (
          <ScrollContent onRefresh={query.refetch} footer={renderActions(artist)}>
            <ReviewProfile artist={artist} />
            <ReviewNotices artist={artist} />
            {artist.flags.length > 0 && (
              <>
                <FlagList artist={artist} />
                <SectionHeader title="Portfolio" />
              </>
            )}
            <PortfolioGallery images={artist.portfolio} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

function renderActions(artist: ArtistReview): ReactElement | null {
  const application = findOpenApplication(artist);
  if (application) {
    return <DecisionActions application={application} artistName={artist.displayName} />;
  }
  const canBeModerated = artist.status === 'approved' || artist.status === 'suspended';
  return canBeModerated ? <SuspensionActions artist={artist} /> : null;
}

function ReviewSkeleton(): ReactElement {
  return (
    <>
      <Skeleton>
        <Row gap={12}>
          <SkeletonBlock width={64} height={64} radius={radii.capsule} />
          <Column isFlexible gap={10}>
            <SkeletonBlock width="55%" height={22} />
            <SkeletonBlock width="75%" height={12} />
          </Column>
        </Row>
        <SkeletonBlock height={44} />
      </Skeleton>
      <PortfolioGallerySkeleton />
    </>
  );
}
