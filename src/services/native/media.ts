import ReactNativeBlobUtil from 'react-native-blob-util';
import { Image as ImageCompressor } from 'react-native-compressor';
import { launchImageLibrary } from 'react-native-image-picker';

import type {
  CompressedImage,
  FileUploadRequest,
  FileUploadResponse,
  MediaPlatform,
  PickedImage,
} from '../../types/services/media';
import { MAX_SIDE_PIXELS } from '../upload/imageLimits';

const PROGRESS_INTERVAL_MS = 100;

/** Android's compressor returns "file:/path", with one slash. */
function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/*/, '/'));
}

async function pickImages(maxCount: number): Promise<PickedImage[] | 'denied'> {
  const { assets, errorCode, errorMessage } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: maxCount,
    // Android's compressor may return its input unchanged, so the picker resizes as well.
    maxWidth: MAX_SIDE_PIXELS,
    maxHeight: MAX_SIDE_PIXELS,
    // With a quality below 1, this converts HEIC to JPEG.
    assetRepresentationMode: 'compatible',
    quality: 0.9,
  });
  if (errorCode === 'permission') {
    return 'denied';
  }
  if (errorCode) {
    throw new Error(`launchImageLibrary failed with errorCode=${errorCode}: ${errorMessage}`);
  }
  return (assets ?? []).map(({ uri = '', width, fileSize }) => ({
    uri,
    isReadable: Boolean(uri && width && fileSize),
  }));
}

async function compressImage(sourceUri: string): Promise<CompressedImage> {
  // The "manual" method would enlarge a small image.
  const uri = await ImageCompressor.compress(sourceUri, {
    compressionMethod: 'auto',
    maxWidth: MAX_SIDE_PIXELS,
    maxHeight: MAX_SIDE_PIXELS,
    quality: 0.85,
    output: 'jpg',
  });
  const { size } = await ReactNativeBlobUtil.fs.stat(convertUriToPath(uri));
  return { uri, byteCount: Number(size) };
}

async function uploadFile(request: FileUploadRequest): Promise<FileUploadResponse> {
  const headers = { ...request.headers, 'Content-Type': 'multipart/form-data' };
  const data = ReactNativeBlobUtil.wrap(convertUriToPath(request.fileUri));
  const task = ReactNativeBlobUtil.fetch('POST', request.url, headers, [
    { name: 'file', filename: 'image.jpg', type: 'image/jpeg', data },
  ]).uploadProgress({ interval: PROGRESS_INTERVAL_MS }, (sentBytes, totalBytes) =>
    request.onProgress(totalBytes > 0 ? sentBytes / totalBytes : 0),
  );
  request.signal.addEventListener('abort', () => task.cancel());
  const response = await task;
  return { status: response.info().status, body: await response.text() };
}

export function createNativeMediaPlatform(): MediaPlatform {
  return { pickImages, compressImage, uploadFile };
}
