import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, useContext } from 'react';

import type { OwnArtist } from '../../generated';
import { useServices } from '../useServices';

export const ME_QUERY_KEY = ['me'];

export const MeContext = createContext<OwnArtist | null>(null);

export function useMeQuery(): UseQueryResult<OwnArtist> {
  const { api } = useServices();
  return useQuery({
    queryKey: ME_QUERY_KEY,
    queryFn: async ({ signal }) => (await api.getMe({ signal })).data,
    meta: { changedBy: ['account'], isPersisted: true },
  });
}

/** The signed-in artist or director. Signed-in screens mount only after it has loaded. */
export function useMe(): OwnArtist {
  const me = useContext(MeContext);
  if (!me) {
    throw new Error('useMe requires a signed-in screen');
  }
  return me;
}

export function useTimeZone(): string {
  return useMe().timeZone;
}
