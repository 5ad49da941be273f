import { useQuery } from '@tanstack/react-query';

import { useServices } from './useServices';

const QUERY_KEY = ['notificationPermission'];

export interface NotificationPermission {
  /** Undefined until the system has answered. */
  isGranted: boolean | undefined;
  /** Prompts, or opens the system settings when the system no longer shows its prompt. */
  request(): Promise<void>;
}

// A refusal that arrives sooner than a person could tap means that no prompt was shown.
const MIN_PROMPT_DURATION_MS = 500;

export function useNotificationPermission(): NotificationPermission {
  const { push, permissions, queryClient } = useServices();
  // Always stale, so it is read again when the app returns from the system settings.
  const { data: isGranted } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => push.checkPermission(),
    staleTime: 0,
    networkMode: 'always',
  });

  async function request(): Promise<void> {
    const requestedAt = Date.now();
    const isNowGranted = await push.requestPermission();
    queryClient.setQueryData(QUERY_KEY, isNowGranted);
    if (!isNowGranted && Date.now() - requestedAt < MIN_PROMPT_DURATION_MS) {
      await permissions.openSettings();
    }
  }

  return { isGranted, request };
}
