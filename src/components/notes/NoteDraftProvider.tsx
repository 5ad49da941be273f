import { onlineManager } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';

import { NoteDraftContext } from '../../hooks/useNoteField';
import { useServices } from '../../hooks/useServices';
import { useStoreState } from '../../hooks/useStoreState';
import { refetchChangedQueries } from '../../services/cache/createQueryClient';
import { createDraftStorage } from '../../services/draftStorage';
import { createNoteDraftStore } from '../../services/notes/noteDraftStore';

/** Holds the signed-in account's note drafts, which outlive the screens that edit them. */
export function NoteDraftProvider({ children }: { children: ReactNode }): ReactElement {
  const { api, queryClient, secureStorage } = useServices();
  const accountId = useStoreState(state => state.signIn.accountId);

  const store = useMemo(
    () =>
      createNoteDraftStore({
        storage: createDraftStorage(secureStorage, `note-drafts.${accountId}`),
        isOnline: () => onlineManager.isOnline(),
        async sendEdit({ bookingId, field, text, baseVersion }) {
          const versionField = `${field}Version` as const;
          const body = { [field]: text, [versionField]: baseVersion };
          const response = await api
            .saveSessionNote({ path: { booking_id: bookingId }, body })
            .finally(() => void refetchChangedQueries(queryClient, ['note']));
          return response.data[versionField];
        },
      }),
    [accountId, api, queryClient, secureStorage],
  );

  useEffect(() => store.start(), [store]);

  return <NoteDraftContext value={store}>{children}</NoteDraftContext>;
}
