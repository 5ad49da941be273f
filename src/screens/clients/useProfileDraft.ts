import { useEffect, useMemo, useState } from 'react';

import type { BeautyProfile } from '../../generated';
import { useServices } from '../../hooks/useServices';
import { useStoreState } from '../../hooks/useStoreState';
import { createDraftStorage } from '../../services/draftStorage';

export type ProfileChanges = Partial<BeautyProfile>;

export interface ProfileDraft {
  /** The unsaved changes that an earlier run of the editor left in the keychain. */
  restoredChanges: ProfileChanges | null;
  /** null removes the draft. */
  storeChanges(changes: ProfileChanges | null): void;
}

/** Undefined until the keychain has been read. */
export function useProfileDraft(clientId: string): ProfileDraft | undefined {
  const { secureStorage } = useServices();
  const accountId = useStoreState(state => state.signIn.accountId);
  const key = `profile-draft.${accountId}.${clientId}`;
  const storage = useMemo(
    () => createDraftStorage<ProfileChanges>(secureStorage, key),
    [secureStorage, key],
  );
  const [draft, setDraft] = useState<ProfileDraft>();

  useEffect(() => {
    void storage
      .read()
      .then(restoredChanges => setDraft({ restoredChanges, storeChanges: storage.write }));
  }, [storage]);
  return draft;
}

/** Returns the fields of `values` that differ from `profile`, or null when none does. */
export function findChanges(profile: BeautyProfile, values: BeautyProfile): ProfileChanges | null {
  const entries = Object.entries(values).filter(
    ([name, value]) => value !== profile[name as keyof BeautyProfile],
  );
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}
