import type { MediaPlatform, PickedImage } from '../../types/services/media';

import { MAX_IMAGE_BYTES } from './imageLimits';

const UNREADABLE_MESSAGE = "We couldn't read this picture. Choose another one.";

/** The file can never be uploaded. `message` is the sentence that the user sees. */
export class UnusableImageError extends Error {}

/** Compresses `image` and resolves the URI of the file to upload. */
export async function prepareImage(media: MediaPlatform, image: PickedImage): Promise<string> {
  const compressedImage = image.isReadable
    ? await media.compressImage(image.uri).catch(() => undefined)
    : undefined;
  if (!compressedImage) {
    throw new UnusableImageError(UNREADABLE_MESSAGE);
  }
  // The server may close the connection instead of answering a body that is too large.
  if (compressedImage.byteCount > MAX_IMAGE_BYTES) {
    throw new UnusableImageError('This picture is larger than 5 MB. Choose a smaller one.');
  }
  return compressedImage.uri;
}
