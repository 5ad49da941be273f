import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';

import type { OwnArtist, PortfolioItem } from '../../generated';
import { ME_QUERY_KEY } from '../../hooks/queries/me';
import { storeUploadedImage } from '../../hooks/queries/portfolio';
import { useServices } from '../../hooks/useServices';
import { createUploadQueue, type UploadQueue } from '../../services/upload/uploadQueue';

const UploadQueueContext = createContext<UploadQueue | null>(null);

/** Mounted above the navigator, so that uploads continue across screens and end at sign-out. */
export function UploadProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const { queryClient } = services;
  const [queue] = useState(() => createUploadQueue(services));

  useEffect(() => () => queue.clearUploads(), [queue]);
  useEffect(
    () =>
      queue.onFinished(({ upload, body }) => {
        if (upload.kind === 'portfolio') {
          storeUploadedImage(queryClient, body as PortfolioItem);
        } else if (upload.kind === 'avatar') {
          const { avatarUrl } = body as OwnArtist;
          queryClient.setQueryData<OwnArtist>(ME_QUERY_KEY, me => me && { ...me, avatarUrl });
        }
      }),
    [queue, queryClient],
  );

  return <UploadQueueContext value={queue}>{children}</UploadQueueContext>;
}

export function useUploadQueue(): UploadQueue {
  const queue = use(UploadQueueContext);
  if (!queue) {
    throw new Error('useUploadQueue requires an UploadProvider ancestor');
  }
  return queue;
}
