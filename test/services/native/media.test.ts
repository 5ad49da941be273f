import ReactNativeBlobUtil from 'react-native-blob-util';
import { Image as ImageCompressor } from 'react-native-compressor';
import { launchImageLibrary } from 'react-native-image-picker';

import { createNativeMediaPlatform } from '../../../src/services/native/media';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-compressor', () => ({ Image: { compress: jest.fn() } }));
jest.mock('react-native-blob-util', () => ({
  fetch: jest.fn(),
  wrap: (path: string) => `wrapped:${path}`,
  fs: { stat: jest.fn() },
}));

const media = createNativeMediaPlatform();

function startUpload() {
  const controller = new AbortController();
  const onProgress = jest.fn();
  let respond = (_status: number, _body: string) => {};
  const cancel = jest.fn();
  const response = new Promise((resolve, reject) => {
    respond = (status, body) => resolve({ info: () => ({ status }), text: () => body });
    cancel.mockImplementation(() => reject(new Error('canceled')));
  });
  const task = Object.assign(response, { cancel, uploadProgress: jest.fn() });
  task.uploadProgress.mockReturnValue(task);
  jest.mocked(ReactNativeBlobUtil.fetch).mockReturnValue(task as never);
  const result = media.uploadFile({
    url: 'https://api.example.com/portfolio',
    headers: { Authorization: 'Bearer token' },
    fileUri: 'file:///cache/my%20look.jpg',
    signal: controller.signal,
    onProgress,
  });
  return { task, result, respond, controller, onProgress };
}

test.each([
  [{ didCancel: true }, []],
  [{ errorCode: 'permission' as const }, 'denied'],
  [
    { assets: [{ uri: 'file:///a.jpg', width: 900, fileSize: 10 }] },
    [{ uri: 'file:///a.jpg', isReadable: true }],
  ],
  [
    { assets: [{ uri: 'file:///a.jpg', width: 0, fileSize: 0 }] },
    [{ uri: 'file:///a.jpg', isReadable: false }],
  ],
])('the picker result %j resolves as %j', async (response, expected) => {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);

  await expect(media.pickImages(3)).resolves.toEqual(expected);
});

test('another picker error rejects', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'others' });

  await expect(media.pickImages(3)).rejects.toThrow('errorCode=others');
});

test("compression limits the size and measures Android's single-slash URI", async () => {
  jest.mocked(ImageCompressor.compress).mockResolvedValue('file:/cache/small.jpg');
  jest.mocked(ReactNativeBlobUtil.fs.stat).mockResolvedValue({ size: 1234 } as never);

  const image = await media.compressImage('file:///a.jpg');

  expect(image).toEqual({ uri: 'file:/cache/small.jpg', byteCount: 1234 });
  expect(ReactNativeBlobUtil.fs.stat).toHaveBeenCalledWith('/cache/small.jpg');
  expect(ImageCompressor.compress).toHaveBeenCalledWith(
    'file:///a.jpg',
    expect.objectContaining({ maxWidth: 2048, maxHeight: 2048, output: 'jpg' }),
  );
});

test('an upload sends the decoded path as a file part', () => {
  startUpload();

  expect(ReactNativeBlobUtil.fetch).toHaveBeenLastCalledWith(
    'POST',
    'https://api.example.com/portfolio',
    { Authorization: 'Bearer token', 'Content-Type': 'multipart/form-data' },
    [
      {
        name: 'file',
        filename: 'image.jpg',
        type: 'image/jpeg',
        data: 'wrapped:/cache/my look.jpg',
      },
    ],
  );
});

test('an upload reports progress as a fraction', () => {
  const { task, onProgress } = startUpload();

  task.uploadProgress.mock.calls[0][1](250, 1000);

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('an upload resolves with an error status', async () => {
  const { result, respond } = startUpload();

  respond(401, '{}');

  await expect(result).resolves.toEqual({ status: 401, body: '{}' });
});

test('aborting an upload cancels the request', async () => {
  const { result, controller } = startUpload();

  controller.abort();

  await expect(result).rejects.toThrow('canceled');
});
