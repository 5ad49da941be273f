import { useState } from 'react';

import { SOCIAL_PLATFORMS } from '../../components/artists/labels';
import type { SocialHandle } from '../../generated';
import { useSubmitApplication } from '../../hooks/queries/application';
import { MIN_PORTFOLIO_SIZE } from '../../hooks/queries/portfolio';
import { useServices } from '../../hooks/useServices';
import { ApiError, describeError } from '../../services/http/apiError';

interface ApplicationFormState {
  /** Includes rows that are still blank, which are not submitted. */
  handles: SocialHandle[];
  setHandles(handles: SocialHandle[]): void;
  getHandleError(handle: SocialHandle): string | undefined;
  /** What is missing or was refused. Empty before the first attempt. */
  errorMessages: string[];
  isSubmitting: boolean;
  submitForm(): void;
}

function listMissingParts(imageCount: number, handleCount: number): string[] {
  return [
    imageCount < MIN_PORTFOLIO_SIZE && `Add at least ${MIN_PORTFOLIO_SIZE} portfolio pictures.`,
    handleCount === 0 && 'Add at least 1 social handle.',
  ].filter(message => message !== false);
}

export function useApplicationForm(
  imageCount: number,
  initialHandles: SocialHandle[],
  onSubmitted: () => void,
): ApplicationFormState {
  const { haptics } = useServices();
  const submission = useSubmitApplication();
  const [handles, setHandles] = useState(initialHandles);
  const [hasAttempted, setHasAttempted] = useState(false);

  const filledHandles = handles.filter(({ handle }) => handle.trim() !== '');
  const missingParts = listMissingParts(imageCount, filledHandles.length);
  const { error } = submission;
  const fieldErrors = error instanceof ApiError ? error.fields : {};
  const getHandleError = (handle: SocialHandle): string | undefined =>
    fieldErrors[`socialHandles.${filledHandles.indexOf(handle)}.handle`];

  function listErrorMessages(): string[] {
    if (hasAttempted && missingParts.length > 0) {
      return missingParts;
    }
    const refusedHandle = handles.find(getHandleError);
    if (refusedHandle) {
      return [`Check your ${SOCIAL_PLATFORMS[refusedHandle.platform].label} handle.`];
    }
    return error ? [describeError(error)] : [];
  }

  async function submitForm(): Promise<void> {
    setHasAttempted(true);
    if (missingParts.length > 0) {
      haptics.trigger('warning');
      return;
    }
    try {
      await submission.mutateAsync(filledHandles);
      onSubmitted();
      haptics.trigger('success');
    } catch {
      haptics.trigger('warning');
    }
  }

  return {
    handles,
    setHandles(newHandles) {
      setHandles(newHandles);
      if (error) {
        submission.reset();
      }
    },
    getHandleError,
    errorMessages: listErrorMessages(),
    isSubmitting: submission.isPending,
    submitForm,
  };
}
