import type { AppStore } from '../../store/createStore';
import {
  type Upload,
  uploadAdded,
  uploadChanged,
  type UploadKind,
  uploadRemoved,
} from '../../store/uploadSlice';
import type { Unsubscribe } from '../../types/services/device';
import type { PickedImage } from '../../types/services/media';
import { createEmitter } from '../../utils/emitter';
import { createUniqueId } from '../../utils/uniqueId';
import type { AppServices } from '../createAppServices';
import { ApiError, describeError } from '../http/apiError';

import { createFileSender } from './fileSender';
import { prepareImage, UnusableImageError } from './prepareImage';

const UPLOAD_PATHS: Record<UploadKind, string> = {
  portfolio: '/portfolio',
  avatar: '/me/avatar',
  screenshot: '/tickets/screenshots',
};
const UNUSABLE_FILE_STATUSES = [413, 422];

export interface FinishedUpload {
  upload: Upload;
  /** The response of the route for `upload.kind`. */
  body: unknown;
}

/** The store lists the unfinished uploads. They run one at a time, which keeps the picked order. */
export interface UploadQueue {
  addImages(kind: UploadKind, images: PickedImage[]): void;
  retryUpload(uploadId: string): void;
  /** Also aborts the upload if it is running. */
  removeUpload(uploadId: string): void;
  /** Removes the uploads of `kind`, or all of them. */
  clearUploads(kind?: UploadKind): void;
  /** Emitted just before the upload leaves the store. */
  onFinished(listener: (finishedUpload: FinishedUpload) => void): Unsubscribe;
}

function describeFailure(error: unknown): Pick<Upload, 'status' | 'errorMessage'> {
  if (error instanceof UnusableImageError) {
    return { status: 'refused', errorMessage: error.message };
  }
  const isRefused = error instanceof ApiError && UNUSABLE_FILE_STATUSES.includes(error.status ?? 0);
  return { status: isRefused ? 'refused' : 'failed', errorMessage: describeError(error) };
}

function listUploads(store: AppStore): Upload[] {
  return store.getState().uploads.items;
}

export function createUploadQueue(services: AppServices): UploadQueue {
  const { media, tokens, store, environment, connection } = services;
  const sendFile = createFileSender(media, tokens);
  const finishedUploads = createEmitter<FinishedUpload>();
  let running: { uploadId: string; controller: AbortController } | null = null;

  async function runUpload(upload: Upload, signal: AbortSignal): Promise<void> {
    const { id } = upload;
    store.dispatch(uploadChanged({ id, status: 'uploading' }));
    try {
      const body = await sendFile({
        url: environment.apiUrl + UPLOAD_PATHS[upload.kind],
        // A retry reuses the key, because the first attempt may have reached the server.
        headers: { 'Idempotency-Key': id },
        fileUri: await prepareImage(media, upload.image),
        signal,
        onProgress: progress => store.dispatch(uploadChanged({ id, progress })),
      });
      if (!signal.aborted) {
        finishedUploads.emit({ upload, body });
        store.dispatch(uploadRemoved(id));
      }
    } catch (error) {
      store.dispatch(uploadChanged({ id, ...describeFailure(error) }));
      if (error instanceof ApiError && error.isTransient && !signal.aborted) {
        connection.probeServer();
      }
    }
  }

  async function runNextUpload(): Promise<void> {
    const upload = listUploads(store).find(({ status }) => status === 'waiting');
    if (running || !upload) {
      return;
    }
    running = { uploadId: upload.id, controller: new AbortController() };
    await runUpload(upload, running.controller.signal);
    running = null;
    await runNextUpload();
  }

  function removeUpload(uploadId: string): void {
    store.dispatch(uploadRemoved(uploadId));
    if (running?.uploadId === uploadId) {
      running.controller.abort();
    }
  }

  return {
    addImages(kind, images) {
      images.forEach(image => store.dispatch(uploadAdded({ id: createUniqueId(), kind, image })));
      void runNextUpload();
    },
    retryUpload(id) {
      store.dispatch(
        uploadChanged({ id, status: 'waiting', progress: 0, errorMessage: undefined }),
      );
      void runNextUpload();
    },
    removeUpload,
    clearUploads(kind) {
      listUploads(store)
        .filter(upload => !kind || upload.kind === kind)
        .forEach(upload => removeUpload(upload.id));
    },
    onFinished: finishedUploads.subscribe,
  };
}
