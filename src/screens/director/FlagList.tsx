import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { TextButton } from '../../components/TextButton';
import type { ArtistReview, FlagKind, OpenFlag } from '../../generated';
import { useDismissFlag } from '../../hooks/queries/director';
import { useTimeZone } from '../../hooks/queries/me';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatDuration } from '../../utils/duration';
import { formatDate } from '../../utils/zonedTime';

const FLAG_TITLES: Record<FlagKind, string> = {
  late_cancellation: 'Late cancellation',
  no_show: 'No-show',
};

export function FlagList({ artist }: { artist: ArtistReview }): ReactElement {
  return (
    <>
      <SectionHeader title="Flags" />
      <Card isList>
        {artist.flags.map(flag => (
          <FlagRow key={flag.id} artistId={artist.id} flag={flag} />
        ))}
      </Card>
    </>
  );
}

function describeIncident(flag: OpenFlag): string {
  if (flag.kind === 'no_show') {
    return "Didn't join the call";
  }
  const notice = formatDuration(Date.parse(flag.bookingStartAt) - Date.parse(flag.createdAt));
  return `${notice} before the start\n“${flag.cancelReason}”`;
}

function FlagRow({ artistId, flag }: { artistId: string; flag: OpenFlag }): ReactElement {
  const isOnline = useIsOnline();
  const dismiss = useDismissFlag(artistId, flag.id);
  const title = FLAG_TITLES[flag.kind];
  const booking = `${formatDate(flag.bookingStartAt, useTimeZone())} with ${flag.clientFirstName}`;
  return (
    <ListRow
      icon="flag"
      iconColor="warning"
      title={title}
      subtitle={`${booking}\n${describeIncident(flag)}`}
      trailing={
        <TextButton
          label="Dismiss"
          aria-label={`Dismiss ${title}, ${booking}`}
          isDisabled={!isOnline || dismiss.isPending}
          onPress={dismiss.mutate}
        />
      }
    />
  );
}
