import { useEffect, useState } from 'react';

import type { FinishedUpload } from '../../services/upload/uploadQueue';
import type { Upload } from '../../store/uploadSlice';

import { useUploadQueue } from './UploadProvider';
import { useImageUploads } from './useImageUploads';

export interface ScreenshotUpload<Body = unknown> {
  /** The local file, from the moment it is picked. */
  uri: string | undefined;
  /** Set while the screenshot is uploading or has failed. */
  unfinishedUpload: Upload | undefined;
  /** The upload route's response, once the upload has succeeded. */
  body: Body | undefined;
  isPermissionDenied: boolean;
  pickImage(): void;
  removeImage(): void;
}

/** The state of a form's ScreenshotField. Unmounting the form aborts the upload. */
export function useScreenshotUpload<Body>(): ScreenshotUpload<Body> {
  const queue = useUploadQueue();
  const { uploads, isPermissionDenied, pickImages } = useImageUploads('screenshot');
  const [finishedUpload, setFinishedUpload] = useState<FinishedUpload>();
  const [unfinishedUpload] = uploads;

  useEffect(() => () => queue.clearUploads('screenshot'), [queue]);
  useEffect(
    () =>
      queue.onFinished(result => {
        if (result.upload.kind === 'screenshot') {
          setFinishedUpload(result);
        }
      }),
    [queue],
  );

  return {
    uri: (unfinishedUpload ?? finishedUpload?.upload)?.image.uri,
    unfinishedUpload,
    body: finishedUpload?.body as Body | undefined,
    isPermissionDenied,
    pickImage: () => void pickImages(1),
    removeImage() {
      queue.clearUploads('screenshot');
      setFinishedUpload(undefined);
    },
  };
}
