import { waitFor } from '@testing-library/react-native';

import { IDLE_TIMEOUT_MS } from '../../src/services/upload/fileSender';
import { createUploadQueue } from '../../src/services/upload/uploadQueue';
import type { FileUploadRequest } from '../../src/types/services/media';
import { buildPickedImages } from '../fakes/media';
import { portfolioState } from '../fakes/server/artists';
import { expireAccessToken } from '../fakes/server/auth';
import { database } from '../fakes/server/database';
import { createSignedInServices } from '../helpers/createSignedInServices';

async function createQueue() {
  const services = await createSignedInServices();
  const listUploads = () => services.store.getState().uploads.items;
  return {
    queue: createUploadQueue(services),
    media: services.platform.media,
    listUploads,
    waitForUploads: (expected: object[]) =>
      waitFor(() => expect(listUploads()).toMatchObject(expected)),
  };
}

function waitUntilAborted({ signal, onProgress }: FileUploadRequest) {
  onProgress(0.25);
  return new Promise<never>((_resolve, reject) => signal.addEventListener('abort', reject));
}

const listStoredUris = () => portfolioState.images.map(image => image.id);

afterEach(() => jest.useRealTimers());

test('uploads the compressed files in the picked order', async () => {
  const { queue, media, waitForUploads } = await createQueue();
  media.compressImage.mockImplementation(async uri => ({ uri: `${uri}.small`, byteCount: 1 }));

  queue.addImages('portfolio', buildPickedImages(2));

  await waitForUploads([]);
  expect(listStoredUris()).toEqual(['file:///picked-1.jpg.small', 'file:///picked-2.jpg.small']);
});

test('a failure does not stop later uploads, and its retry reuses the key', async () => {
  const { queue, media, listUploads, waitForUploads } = await createQueue();
  media.uploadFile.mockRejectedValueOnce(new Error('Connection reset'));
  queue.addImages('portfolio', buildPickedImages(2));
  await waitForUploads([{ status: 'failed' }]);

  queue.retryUpload(listUploads()[0]!.id);

  await waitForUploads([]);
  const keys = media.uploadFile.mock.calls.map(([request]) => request.headers['Idempotency-Key']);
  expect(keys.map(key => key === keys[0])).toEqual([true, false, true]);
});

test('an expired access token is refreshed once for all uploads', async () => {
  const { queue, waitForUploads } = await createQueue();
  expireAccessToken();

  queue.addImages('portfolio', buildPickedImages(3));

  await waitForUploads([]);
  expect(listStoredUris()).toHaveLength(3);
  expect(database.refreshCount).toBe(1);
});

test.each([
  [422, '{"message":"This file is empty."}', 'refused', 'This file is empty.'],
  [503, '{"message":"Try again later."}', 'failed', 'Try again later.'],
  [502, '<html>Bad Gateway</html>', 'failed', 'Something went wrong. Try again.'],
  [200, '<html>Wi-Fi sign-in</html>', 'failed', 'Something went wrong. Try again.'],
])(
  'status %i with body %s leaves the upload %s',
  async (httpStatus, body, status, errorMessage) => {
    const { queue, media, listUploads, waitForUploads } = await createQueue();
    media.uploadFile.mockResolvedValueOnce({ status: httpStatus, body });

    queue.addImages('portfolio', buildPickedImages(1));

    await waitForUploads([{ status }]);
    expect(listUploads()[0]?.errorMessage).toBe(errorMessage);
  },
);

test('an unreadable image is refused without being compressed', async () => {
  const { queue, media, waitForUploads } = await createQueue();

  queue.addImages('portfolio', [{ uri: 'file:///missing.jpg', isReadable: false }]);

  await waitForUploads([{ status: 'refused' }]);
  expect(media.compressImage).not.toHaveBeenCalled();
});

test('a file above 5 MB after compression is refused without being sent', async () => {
  const { queue, media, waitForUploads } = await createQueue();
  media.compressImage.mockResolvedValue({ uri: 'file:///large.jpg', byteCount: 6_000_000 });

  queue.addImages('portfolio', buildPickedImages(1));

  await waitForUploads([{ status: 'refused', errorMessage: expect.stringContaining('5 MB') }]);
  expect(media.uploadFile).not.toHaveBeenCalled();
});

test('removing the running upload aborts it and starts the next', async () => {
  const { queue, media, listUploads, waitForUploads } = await createQueue();
  media.uploadFile.mockImplementationOnce(waitUntilAborted);
  queue.addImages('portfolio', buildPickedImages(2));
  await waitForUploads([{ status: 'uploading', progress: 0.25 }, { status: 'waiting' }]);

  queue.removeUpload(listUploads()[0]!.id);

  await waitForUploads([]);
  expect(listStoredUris()).toEqual(['file:///picked-2.jpg']);
});

test('an upload without progress fails after the idle timeout', async () => {
  const { queue, media, listUploads } = await createQueue();
  media.uploadFile.mockImplementationOnce(waitUntilAborted);
  jest.useFakeTimers();
  queue.addImages('portfolio', buildPickedImages(1));

  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);

  expect(listUploads()).toMatchObject([{ status: 'failed' }]);
});
