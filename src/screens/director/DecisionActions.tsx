import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { ReasonSheet } from '../../components/overlays/ReasonSheet';
import { Row } from '../../components/Stack';
import type { ArtistApplication } from '../../generated';
import {
  useApproveApplication,
  useOpenApplication,
  useRejectApplication,
} from '../../hooks/queries/director';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { ApiError } from '../../services/http/apiError';

import { REASON_CHARACTER_LIMIT } from './reviewText';

const REJECTION_SUGGESTIONS = [
  'Photos too dark',
  'Too many filters',
  'Show more range',
  'Handles not found',
];

interface DecisionActionsProps {
  /** An open application. Mounting moves it from submitted to in review. */
  application: ArtistApplication;
  artistName: string;
}

export function DecisionActions({ application, artistName }: DecisionActionsProps): ReactElement {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { mutate: openApplication } = useOpenApplication();
  const approve = useApproveApplication(application.id);
  const reject = useRejectApplication(application.id);
  const [pendingDecision, setPendingDecision] = useState<'approve' | 'reject' | null>(null);

  useEffect(() => {
    if (application.status === 'submitted' && isOnline) {
      openApplication(application.id);
    }
  }, [application.id, application.status, isOnline, openApplication]);

  function finishReview(message: string): void {
    showToast(message, 'success');
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function handleApprove(): Promise<void> {
    haptics.trigger('tap');
    // Success unmounts this component, so `mutate` would not call back. A failure has its toast.
    const approvedApplication = await approve.mutateAsync().catch(() => null);
    setPendingDecision(null);
    if (approvedApplication) {
      finishReview(`${artistName} is now a pro.`);
    }
  }

  async function handleReject(reason: string): Promise<void> {
    try {
      await reject.mutateAsync(reason);
      finishReview(`We've sent your reason to ${artistName}.`);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'already_decided')) {
        throw error;
      }
      // The refetch unmounts the sheet, so an inline error would disappear with it.
      showToast(error.message, 'error');
    }
  }

  return (
    <Row>
      <Button
        label="Reject"
        variant="secondary"
        isDisabled={!isOnline}
        onPress={() => setPendingDecision('reject')}
        style={styles.button}
      />
      <Button
        label="Approve"
        isDisabled={!isOnline}
        onPress={() => setPendingDecision('approve')}
        style={styles.button}
      />
      <ConfirmDialog
        isVisible={pendingDecision === 'approve'}
        title="Approve this artist?"
        message={`${artistName} will be listed to clients right away.`}
        confirmLabel="Approve and list"
        isLoading={approve.isPending}
        onConfirm={handleApprove}
        onCancel={() => setPendingDecision(null)}
      />
      <ReasonSheet
        isVisible={pendingDecision === 'reject'}
        isRequired
        title="Reject this application?"
        suggestions={REJECTION_SUGGESTIONS}
        hint="The artist will see this and can resubmit."
        characterLimit={REASON_CHARACTER_LIMIT}
        submitLabel="Reject application"
        onSubmit={handleReject}
        onClose={() => setPendingDecision(null)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
