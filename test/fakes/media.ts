import axios from 'axios';

import type { FileUploadRequest, MediaPlatform, PickedImage } from '../../src/types/services/media';

export function buildPickedImages(count: number): PickedImage[] {
  return Array.from({ length: count }, (_, index) => ({
    uri: `file:///picked-${index + 1}.jpg`,
    isReadable: true,
  }));
}

/** Posts `{fileUri}` as JSON in place of the file, so the in-memory server answers it. */
async function uploadFile({ url, headers, fileUri, signal, onProgress }: FileUploadRequest) {
  onProgress(0.5);
  const { status, data } = await axios.post(
    url,
    { fileUri },
    { headers, signal, responseType: 'text', validateStatus: null },
  );
  return { status, body: data as string };
}

/** The picker returns one image unless a test overrides it. */
export function createFakeMediaPlatform() {
  return {
    pickImages: jest.fn(async (_maxCount: number): Promise<PickedImage[] | 'denied'> =>
      buildPickedImages(1),
    ),
    compressImage: jest.fn(async (uri: string) => ({ uri, byteCount: 1000 })),
    uploadFile: jest.fn(uploadFile),
  } satisfies MediaPlatform;
}
