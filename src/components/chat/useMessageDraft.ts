import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../hooks/useServices';

/** The composer's text. Between visits it is held in the query cache, which sign-out clears. */
export function useMessageDraft(threadId: string): [string, (draft: string) => void] {
  const { queryClient, store } = useServices();
  const queryKey = ['messageDraft', threadId];
  const [draft, setDraft] = useState(() => queryClient.getQueryData<string>(queryKey) ?? '');

  const saveDraft = useEffectEvent(() => {
    if (store.getState().signIn.status === 'signedIn') {
      queryClient.setQueryData(queryKey, draft);
    }
  });
  useEffect(() => () => saveDraft(), []);

  return [draft, setDraft];
}
