import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { ReasonSheet } from '../../components/overlays/ReasonSheet';
import type { ArtistReview } from '../../generated';
import { useReinstateArtist, useSuspendArtist } from '../../hooks/queries/director';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToast } from '../../hooks/useToast';

import { REASON_CHARACTER_LIMIT } from './reviewText';

const SUSPENSION_SUGGESTIONS = [
  'Late cancellations',
  'Missed sessions',
  'Shared contact details',
  'Unprofessional conduct',
];

/** Suspend for an approved artist, Reinstate for a suspended one. */
export function SuspensionActions({ artist }: { artist: ArtistReview }): ReactElement {
  const showToast = useToast();
  const isOnline = useIsOnline();
  const suspend = useSuspendArtist(artist.id);
  const reinstate = useReinstateArtist(artist.id);
  const [pendingAction, setPendingAction] = useState<'suspend' | 'reinstate' | null>(null);
  const isSuspended = artist.status === 'suspended';

  async function handleSuspend(reason: string): Promise<void> {
    await suspend.mutateAsync(reason);
    showToast(`${artist.displayName} is suspended.`);
  }

  function handleReinstate(): void {
    reinstate.mutate(undefined, {
      onSuccess: () => showToast(`${artist.displayName} is listed again.`, 'success'),
      onSettled: () => setPendingAction(null),
    });
  }

  return (
    <>
      <Button
        label={isSuspended ? 'Reinstate' : 'Suspend'}
        variant={isSuspended ? 'primary' : 'destructive'}
        isDisabled={!isOnline}
        onPress={() => setPendingAction(isSuspended ? 'reinstate' : 'suspend')}
      />
      <ReasonSheet
        isVisible={pendingAction === 'suspend'}
        isRequired
        title="Suspend this pro?"
        suggestions={SUSPENSION_SUGGESTIONS}
        hint="The artist will see this. Clients won't."
        characterLimit={REASON_CHARACTER_LIMIT}
        submitLabel="Confirm suspension"
        onSubmit={handleSuspend}
        onClose={() => setPendingAction(null)}
      >
        <Notice
          tone="warning"
          message="This hides the profile, cancels upcoming sessions, declines requests and ends a live call."
        />
      </ReasonSheet>
      <ConfirmDialog
        isVisible={pendingAction === 'reinstate'}
        title="Reinstate this pro?"
        message={`${artist.displayName} will be listed to clients again. Cancelled sessions stay cancelled.`}
        confirmLabel="Reinstate and list"
        isLoading={reinstate.isPending}
        onConfirm={handleReinstate}
        onCancel={() => setPendingAction(null)}
      />
    </>
  );
}
