// A draft is a form's unsent values. It is in secure storage, which sign-out clears. A storage
// failure loses only the draft, so it is ignored.
import { useEffect, useState } from 'react';

import { createDraftStorage } from '../services/draftStorage';

import { useServices } from './useServices';

const SAVE_DELAY_MS = 300;

interface StoredDraft<Values> {
  /** As stored at mount: undefined while loading, null when there is no draft. */
  values: Values | null | undefined;
  deleteDraft(): void;
}

export function useStoredDraft<Values>(key: string): StoredDraft<Values> {
  const { secureStorage } = useServices();
  const [values, setValues] = useState<Values | null>();

  useEffect(() => {
    void createDraftStorage<Values>(secureStorage, key).read().then(setValues);
  }, [secureStorage, key]);

  return { values, deleteDraft: () => void secureStorage.removeItem(key).catch(() => undefined) };
}

/** Stores `values` under `key` after each change, unless `key` is undefined. */
export function useDraftAutosave(key: string | undefined, values: unknown): void {
  const { secureStorage } = useServices();

  useEffect(() => {
    if (key === undefined) {
      return;
    }
    const timer = setTimeout(
      () => secureStorage.setItem(key, JSON.stringify(values)).catch(() => undefined),
      SAVE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [secureStorage, key, values]);
}
