import { useCallback } from 'react';

import { type Toast, toastShown } from '../store/toastSlice';

import { useServices } from './useServices';

export function useToast(): (message: string, tone?: Toast['tone']) => void {
  const { store } = useServices();
  return useCallback(
    (message, tone) => void store.dispatch(toastShown({ message, tone })),
    [store],
  );
}
