import type { Unsubscribe } from '../../types/services/device';
import { createEmitter } from '../../utils/emitter';
import type { DraftStorage } from '../draftStorage';

import { applySaveFailure, applySaveSuccess, type NoteDraft, type NoteField } from './noteDraft';

const AUTOSAVE_DELAY_MS = 800;

type NoteEdit = Pick<NoteDraft, 'bookingId' | 'field' | 'text' | 'baseVersion'>;

export interface NoteDraftStore {
  /** Restores the stored drafts without sending them. The returned function stops all writes. */
  start(): Unsubscribe;
  subscribe(listener: () => void): Unsubscribe;
  getDraft(bookingId: string, field: NoteField): NoteDraft | undefined;
  /** Autosaves after a pause. An unsaved draft keeps its own `baseVersion`. */
  editDraft(edit: NoteEdit): void;
  /** Replaces the draft, its `baseVersion` included, and saves it. */
  resolveConflict(edit: NoteEdit): void;
  /** Saves the booking's pending drafts without delay. Failed saves are not repeated. */
  savePendingDrafts(bookingId: string): Promise<void>;
  /** Saves the booking's pending and failed drafts, and resolves whether all are saved. */
  saveBookingDrafts(bookingId: string): Promise<boolean>;
}

interface Dependencies {
  storage: DraftStorage<NoteDraft[]>;
  isOnline(): boolean;
  /** Resolves the version under which the server stored the text. */
  sendEdit(edit: NoteEdit): Promise<number>;
}

const getKey = ({ bookingId, field }: Pick<NoteDraft, 'bookingId' | 'field'>): string =>
  `${bookingId} ${field}`;

/** Holds the drafts of one account. Each field saves on its own, one request at a time. */
export function createNoteDraftStore(dependencies: Dependencies): NoteDraftStore {
  const { storage, isOnline, sendEdit } = dependencies;
  const drafts = new Map<string, NoteDraft>();
  const autosaveTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const lastSaves = new Map<string, Promise<void>>();
  const changes = createEmitter();
  let isStarted = false;
  let restoration: Promise<void> | undefined;

  const getCurrentDraft = (draft: NoteDraft): NoteDraft => drafts.get(getKey(draft)) ?? draft;
  const listUnsavedDrafts = (): NoteDraft[] =>
    [...drafts.values()].filter(draft => draft.status !== 'saved');

  function setDraft(draft: NoteDraft): void {
    drafts.set(getKey(draft), draft);
    changes.emit();
    if (isStarted) {
      const unsavedDrafts = listUnsavedDrafts();
      storage.write(unsavedDrafts.length > 0 ? unsavedDrafts : null);
    }
  }

  async function sendDraft(key: string): Promise<void> {
    const draft = drafts.get(key);
    if (draft?.status !== 'pending' || autosaveTimers.has(key) || !isStarted || !isOnline()) {
      return;
    }
    const sentText = draft.sentText ?? draft.text;
    setDraft({ ...draft, sentText });
    try {
      const version = await sendEdit({ ...draft, text: sentText });
      setDraft(applySaveSuccess(getCurrentDraft(draft), version));
    } catch (error) {
      setDraft(applySaveFailure(getCurrentDraft(draft), error));
    }
    // The text may be newer than sentText.
    await sendDraft(key);
  }

  function saveDraft(key: string): Promise<void> {
    clearTimeout(autosaveTimers.get(key));
    autosaveTimers.delete(key);
    const save = Promise.resolve(lastSaves.get(key)).then(() => sendDraft(key));
    lastSaves.set(key, save);
    return save;
  }

  const listBookingDrafts = (bookingId: string): NoteDraft[] =>
    listUnsavedDrafts().filter(draft => draft.bookingId === bookingId);

  async function savePendingDrafts(bookingId: string): Promise<void> {
    await restoration;
    await Promise.all(listBookingDrafts(bookingId).map(getKey).map(saveDraft));
  }

  async function restoreDrafts(): Promise<void> {
    const storedDrafts = (await storage.read()) ?? [];
    storedDrafts
      .filter(draft => !drafts.has(getKey(draft)))
      .forEach(draft => setDraft({ ...draft, status: 'pending' }));
  }

  return {
    start() {
      isStarted = true;
      restoration = restoreDrafts();
      return () => {
        isStarted = false;
        autosaveTimers.forEach(timer => clearTimeout(timer));
      };
    },
    subscribe: changes.subscribe,
    getDraft: (bookingId, field) => drafts.get(getKey({ bookingId, field })),
    editDraft(edit) {
      const key = getKey(edit);
      const draft = drafts.get(key);
      const base = draft && draft.status !== 'saved' ? draft : edit;
      const status = draft?.status === 'conflict' ? 'conflict' : 'pending';
      setDraft({ ...base, text: edit.text, status });
      clearTimeout(autosaveTimers.get(key));
      autosaveTimers.set(
        key,
        setTimeout(() => saveDraft(key), AUTOSAVE_DELAY_MS),
      );
    },
    resolveConflict(edit) {
      setDraft({ ...edit, status: 'pending' });
      void saveDraft(getKey(edit));
    },
    savePendingDrafts,
    async saveBookingDrafts(bookingId) {
      listBookingDrafts(bookingId)
        .filter(draft => draft.status === 'failed')
        .forEach(draft => setDraft({ ...draft, status: 'pending' }));
      await savePendingDrafts(bookingId);
      return listBookingDrafts(bookingId).length === 0;
    },
  };
}
