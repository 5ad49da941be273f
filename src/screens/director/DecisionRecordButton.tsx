import { type ReactElement, useState } from 'react';

import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { IconCircle } from '../../components/IconCircle';
import { Sheet } from '../../components/overlays/Sheet';
import { Column, Row } from '../../components/Stack';
import { QueryFallback } from '../../components/states/QueryFallback';
import { CardSkeleton } from '../../components/states/Skeleton';
import { TextButton } from '../../components/TextButton';
import type { Tone } from '../../config/colors';
import type { DirectorActionKind, OwnArtist, RecordedAction } from '../../generated';
import { useDirectorActions } from '../../hooks/queries/director';
import { useMe } from '../../hooks/queries/me';
import { formatDate, formatTime } from '../../utils/zonedTime';

const APPEARANCE: Record<DirectorActionKind, { title: string; icon: IconName; tone: Tone }> = {
  application_opened: { title: 'Opened the application', icon: 'eye-outline', tone: 'neutral' },
  application_approved: { title: 'Approved', icon: 'check', tone: 'success' },
  application_rejected: { title: 'Rejected', icon: 'close', tone: 'error' },
  suspended: { title: 'Suspended', icon: 'pause', tone: 'error' },
  reinstated: { title: 'Reinstated', icon: 'restore', tone: 'success' },
  flag_dismissed: { title: 'Dismissed a flag', icon: 'flag-off-outline', tone: 'neutral' },
  ticket_answered: { title: 'Answered a ticket', icon: 'reply-outline', tone: 'neutral' },
  ticket_closed: { title: 'Closed a ticket', icon: 'archive-outline', tone: 'neutral' },
};

/** Opens a sheet that lists what directors have done about the artist, newest first. */
export function DecisionRecordButton({ artistId }: { artistId: string }): ReactElement {
  const me = useMe();
  const query = useDirectorActions(artistId);
  const [isVisible, setIsVisible] = useState(false);

  return (
    <>
      <IconButton icon="history" label="Decision record" onPress={() => setIsVisible(true)} />
      <Sheet isVisible={isVisible} title="Decision record" onClose={() => setIsVisible(false)}>
        {!query.data && <QueryFallback query={query} skeleton={<CardSkeleton cardCount={2} />} />}
        {query.data?.length === 0 && (
          <AppText color="secondary">No director has acted on this account yet.</AppText>
        )}
        {query.data?.map(action => (
          <ActionRow key={action.id} action={action} me={me} />
        ))}
        {query.hasNextPage && (
          <TextButton
            label="Show earlier"
            isDisabled={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        )}
      </Sheet>
    </>
  );
}

function ActionRow({ action, me }: { action: RecordedAction; me: OwnArtist }): ReactElement {
  const { title, icon, tone } = APPEARANCE[action.kind];
  const actor = action.directorId === me.id ? 'you' : (action.directorEmail ?? 'a former director');
  const date = formatDate(action.createdAt, me.timeZone, 'd MMM yyyy');
  return (
    <Row accessible gap={12}>
      <IconCircle icon={icon} tone={tone} />
      <Column isFlexible>
        <AppText variant="bodyStrong">{title}</AppText>
        {action.reason !== null && <AppText variant="secondary">“{action.reason}”</AppText>}
        <AppText variant="caption">
          By {actor} · {date}, {formatTime(action.createdAt, me.timeZone)}
        </AppText>
      </Column>
    </Row>
  );
}
