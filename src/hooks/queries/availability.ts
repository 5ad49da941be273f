import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { AvailabilitySettingsOutput } from '../../generated';
import { useServices } from '../useServices';
import { useToday } from '../useToday';

export type Availability = AvailabilitySettingsOutput;
export type AvailabilityRow = Availability['rows'][number];
/** Returns the fields to change, given the stored availability. */
export type AvailabilityEdit = (current: Availability) => Partial<Availability>;

const AVAILABILITY_KEY = ['availability'];

export function useAvailability(): UseQueryResult<Availability> {
  const { api } = useServices();
  return useQuery({
    queryKey: AVAILABILITY_KEY,
    queryFn: async ({ signal }) => (await api.getAvailability({ signal })).data,
    meta: { changedBy: ['account'], isPersisted: true },
  });
}

/**
 * PUT replaces everything, so edits run one at a time and each is applied to a fresh read: an
 * outdated cache cannot undo a change from another device. Past exceptions are dropped.
 */
export function useEditAvailability(): UseMutationResult<Availability, Error, AvailabilityEdit> {
  const { api, queryClient } = useServices();
  const today = useToday();
  return useMutation({
    scope: { id: 'availability' },
    async mutationFn(edit: AvailabilityEdit) {
      const current = (await api.getAvailability()).data;
      const edited = { ...current, ...edit(current) };
      const rows = edited.rows.filter(row => (row.exceptionDate ?? today) >= today);
      return (await api.replaceAvailability({ body: { ...edited, rows } })).data;
    },
    onSuccess: availability => queryClient.setQueryData(AVAILABILITY_KEY, availability),
    meta: { changes: ['account'] },
  });
}
