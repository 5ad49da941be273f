import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { ArtistAvatar } from '../../components/artists/ArtistAvatar';
import { formatSessionOffer } from '../../components/artists/labels';
import { SocialHandleTags } from '../../components/artists/SocialHandleTags';
import { SpecialtyTags } from '../../components/artists/SpecialtyTags';
import { Column, Row } from '../../components/Stack';
import type { ArtistReview } from '../../generated';
import { useTimeZone } from '../../hooks/queries/me';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatDate } from '../../utils/zonedTime';

import { formatWaitingTime } from './reviewText';

function describeStatus(artist: ArtistReview, timeZone: string, now: number): string {
  const [application] = artist.applications;
  switch (artist.status) {
    case 'applicant':
      return application ? formatWaitingTime(application.submittedAt, now) : 'applicant';
    case 'approved':
      return `pro since ${formatDate(application?.decidedAt ?? artist.createdAt, timeZone, 'MMM yyyy')}`;
    case 'draft':
      return "hasn't applied";
    case 'rejected':
      return 'rejected';
    case 'suspended':
      return 'suspended';
  }
}

export function ReviewProfile({ artist }: { artist: ArtistReview }): ReactElement {
  const timeZone = useTimeZone();
  const statusText = useCurrentTime(now => describeStatus(artist, timeZone, now));
  return (
    <>
      <Row gap={12}>
        <ArtistAvatar artist={artist} size={64} />
        <Column isFlexible>
          <AppText variant="title" role="heading">
            {artist.displayName || artist.email}
          </AppText>
          <AppText variant="secondary">
            {formatSessionOffer(artist)} · {statusText}
          </AppText>
        </Column>
      </Row>
      {artist.bio !== '' && <AppText color="secondary">{artist.bio}</AppText>}
      <Row isWrapping gap={6}>
        <SpecialtyTags specialties={artist.specialties} />
        <SocialHandleTags handles={artist.applications[0]?.socialHandles ?? []} />
      </Row>
    </>
  );
}
