import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PickedImage } from '../types/services/media';

export type UploadKind = 'portfolio' | 'avatar' | 'screenshot';

export interface Upload {
  /** Also the request's idempotency key. */
  id: string;
  kind: UploadKind;
  image: PickedImage;
  /** A "failed" upload can be retried. A "refused" file can only be removed. */
  status: 'waiting' | 'uploading' | 'failed' | 'refused';
  /** From 0 to 1. */
  progress: number;
  errorMessage?: string;
}

interface UploadState {
  /** The unfinished uploads, oldest first. */
  items: Upload[];
  /** The kinds whose progress the focused screen shows itself. */
  displayedKinds: Partial<Record<UploadKind, boolean>>;
}

const initialState: UploadState = { items: [], displayedKinds: {} };

export const uploadSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    uploadAdded(state, action: PayloadAction<Pick<Upload, 'id' | 'kind' | 'image'>>) {
      state.items.push({ ...action.payload, status: 'waiting', progress: 0 });
    },
    /** Ignored for an upload that has been removed. */
    uploadChanged(state, { payload }: PayloadAction<Pick<Upload, 'id'> & Partial<Upload>>) {
      state.items = state.items.map(item =>
        item.id === payload.id ? { ...item, ...payload } : item,
      );
    },
    uploadRemoved(state, action: PayloadAction<string>) {
      state.items = state.items.filter(item => item.id !== action.payload);
    },
    uploadDisplayChanged(state, action: PayloadAction<{ kind: UploadKind; isDisplayed: boolean }>) {
      state.displayedKinds[action.payload.kind] = action.payload.isDisplayed;
    },
  },
});

export const { uploadAdded, uploadChanged, uploadRemoved, uploadDisplayChanged } =
  uploadSlice.actions;
