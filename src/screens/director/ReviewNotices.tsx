import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import type { ArtistReview } from '../../generated';
import { useTimeZone } from '../../hooks/queries/me';
import { formatDate } from '../../utils/zonedTime';

/** The reason for a suspension, or the rejections of an artist who is not approved. */
export function ReviewNotices({ artist }: { artist: ArtistReview }): ReactElement | null {
  const timeZone = useTimeZone();
  if (artist.status === 'approved') {
    return null;
  }
  if (artist.status === 'suspended') {
    return <Notice tone="error" icon="pause" message={`Suspended: “${artist.suspensionReason}”`} />;
  }
  return (
    <>
      {artist.applications.map(
        ({ id, status, decidedAt, rejectReason }) =>
          status === 'rejected' &&
          decidedAt && (
            <Notice
              key={id}
              tone="warning"
              icon="history"
              message={`Rejected ${formatDate(decidedAt, timeZone)}: “${rejectReason}”`}
            />
          ),
      )}
    </>
  );
}
