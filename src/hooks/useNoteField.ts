import { createContext, useContext, useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { NoteDraft, NoteField } from '../services/notes/noteDraft';
import type { NoteDraftStore } from '../services/notes/noteDraftStore';

import { useSessionNote } from './queries/notes';
import { useIsOnline } from './useIsOnline';

export const NoteDraftContext = createContext<NoteDraftStore | null>(null);

export function useNoteDraftStore(): NoteDraftStore {
  const store = useContext(NoteDraftContext);
  if (!store) {
    throw new Error('useNoteDraftStore requires a NoteDraftProvider ancestor');
  }
  return store;
}

/** While `isEditing`, saves the booking's drafts that were typed offline or before a restart. */
export function useAutosaveResumption(bookingId: string, isEditing = true): void {
  const store = useNoteDraftStore();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isEditing || !isOnline) {
      return;
    }
    const saveDrafts = (): void => void store.savePendingDrafts(bookingId);
    saveDrafts();
    // The autosave timer does not run in the background.
    const subscription = AppState.addEventListener('change', saveDrafts);
    return () => subscription.remove();
  }, [store, bookingId, isEditing, isOnline]);
}

export interface NoteFieldState {
  text: string;
  /** Undefined until the field is edited on this device. */
  status: NoteDraft['status'] | undefined;
  error: string | undefined;
  /** The server's text, while the draft conflicts with it. */
  conflictingText: string | undefined;
  changeText(text: string): void;
  resolveConflict(text: string): void;
  retrySave(): void;
}

/** One autosaved field of a booking's note. Every caller shares the same draft. */
export function useNoteField(bookingId: string, field: NoteField): NoteFieldState {
  const store = useNoteDraftStore();
  const note = useSessionNote(bookingId).data;
  const storedDraft = useSyncExternalStore(store.subscribe, () => store.getDraft(bookingId, field));

  // Without the note, typing starts from version 0, and existing text surfaces as a conflict.
  const savedText = note?.[field] ?? '';
  const savedVersion = note?.[`${field}Version`] ?? 0;
  const isServerNewer = storedDraft !== undefined && savedVersion > storedDraft.baseVersion;
  // A saved draft stays in use, because the server trims the whitespace that was just typed.
  const draft = storedDraft?.status === 'saved' && isServerNewer ? undefined : storedDraft;
  const baseVersion = draft?.baseVersion ?? savedVersion;

  return {
    text: draft?.text ?? savedText,
    status: draft?.status,
    error: draft?.status === 'pending' || draft?.status === 'saved' ? undefined : draft?.error,
    conflictingText: draft?.status === 'conflict' && isServerNewer ? savedText : undefined,
    changeText: text => store.editDraft({ bookingId, field, text, baseVersion }),
    resolveConflict: text =>
      store.resolveConflict({ bookingId, field, text, baseVersion: savedVersion }),
    retrySave: () => void store.saveBookingDrafts(bookingId),
  };
}
