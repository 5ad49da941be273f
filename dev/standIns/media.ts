import axios from 'axios';

import { MAX_SIDE_PIXELS } from '../../src/services/upload/imageLimits';
import type {
  CompressedImage,
  FileUploadRequest,
  FileUploadResponse,
  MediaPlatform,
  PickedImage,
} from '../../src/types/services/media';

/** localStorage keys that the dev panel sets. */
export const FAIL_NEXT_UPLOAD_KEY = 'preview.failNextUpload';
export const SLOW_UPLOADS_KEY = 'preview.slowUploads';

const SLOW_STEP_COUNT = 20;
const SLOW_STEP_DURATION_MS = 200;

function pickImages(maxCount: number): Promise<PickedImage[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: maxCount > 1,
    hidden: true,
  });
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      const files = Array.from(input.files ?? []);
      resolve(files.map(file => ({ uri: URL.createObjectURL(file), isReadable: true })));
      input.remove();
    };
    input.click();
  });
}

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function encodeJpeg(source: Blob): Promise<Blob> {
  const bitmap = await createImageBitmap(source);
  const scale = Math.min(1, MAX_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
}

/** Keeps the original when that is smaller, as Android does, or when it cannot be decoded. */
async function compressImage(uri: string): Promise<CompressedImage> {
  const source = await readBlob(uri);
  const output = await encodeJpeg(source).catch(() => source);
  return output.size < source.size
    ? { uri: URL.createObjectURL(output), byteCount: output.size }
    : { uri, byteCount: source.size };
}

async function simulateConnection({ signal, onProgress }: FileUploadRequest): Promise<void> {
  for (let step = 0; step < SLOW_STEP_COUNT && localStorage[SLOW_UPLOADS_KEY]; step++) {
    signal.throwIfAborted();
    onProgress(step / SLOW_STEP_COUNT);
    await new Promise(resolve => setTimeout(resolve, SLOW_STEP_DURATION_MS));
  }
  if (localStorage[FAIL_NEXT_UPLOAD_KEY]) {
    localStorage.removeItem(FAIL_NEXT_UPLOAD_KEY);
    throw new Error(`Simulated network failure: ${FAIL_NEXT_UPLOAD_KEY} is set`);
  }
}

async function uploadFile(request: FileUploadRequest): Promise<FileUploadResponse> {
  await simulateConnection(request);
  const form = new FormData();
  form.append('file', await readBlob(request.fileUri), 'image.jpg');
  const { status, data } = await axios.post(request.url, form, {
    headers: request.headers,
    signal: request.signal,
    responseType: 'text',
    validateStatus: null,
    onUploadProgress: event => request.onProgress(event.progress ?? 0),
  });
  return { status, body: data };
}

export function createPreviewMediaPlatform(): MediaPlatform {
  return { pickImages, compressImage, uploadFile };
}
