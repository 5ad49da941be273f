import { ApiError, describeError } from '../http/apiError';

export type NoteField = 'privateNotes' | 'recommendedProducts';

/** The device's text of one field of a session note. */
export interface NoteDraft {
  bookingId: string;
  field: NoteField;
  text: string;
  /** The server's version on which `text` is based. */
  baseVersion: number;
  /**
   * The text of a save without an answer. The server may have applied it, so it is sent again
   * before `text`; otherwise the device would conflict with its own save.
   */
  sentText?: string;
  /** `failed` may succeed unchanged, `refused` needs an edit, and `conflict` needs a choice. */
  status: 'pending' | 'saved' | 'failed' | 'refused' | 'conflict';
  error?: string;
}

/** Returns `draft` after the server stored its `sentText` as `version`. */
export function applySaveSuccess(draft: NoteDraft, version: number): NoteDraft {
  const status = draft.text === draft.sentText ? 'saved' : 'pending';
  return { ...draft, status, baseVersion: version, sentText: undefined };
}

/** Returns `draft` after saving its `sentText` rejected with `error`. */
export function applySaveFailure(draft: NoteDraft, error: unknown): NoteDraft {
  const failedDraft = { ...draft, error: describeError(error) };
  if (error instanceof ApiError && error.code === 'note_changed') {
    return { ...failedDraft, status: 'conflict', sentText: undefined };
  }
  if (error instanceof ApiError && (error.status === 413 || error.status === 422)) {
    const status = draft.text === draft.sentText ? 'refused' : 'pending';
    return { ...failedDraft, status, sentText: undefined };
  }
  return { ...failedDraft, status: 'failed' };
}
