import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useServices } from '../../hooks/useServices';
import { useStoreState } from '../../hooks/useStoreState';
import { useToast } from '../../hooks/useToast';
import { type Upload, uploadDisplayChanged, type UploadKind } from '../../store/uploadSlice';

import { useUploadQueue } from './UploadProvider';

interface ImageUploads {
  /** The unfinished uploads of this kind. */
  uploads: Upload[];
  isPermissionDenied: boolean;
  /** Asks for the permission, opens the gallery and queues what the user picks. */
  pickImages(maxCount: number): Promise<void>;
}

/** For a field that shows the uploads of `kind`. The floating indicator omits them meanwhile. */
export function useImageUploads(kind: UploadKind): ImageUploads {
  const { media, permissions, store } = useServices();
  const queue = useUploadQueue();
  const showToast = useToast();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const isPickingRef = useRef(false);
  const uploads = useStoreState(
    state => state.uploads.items.filter(upload => upload.kind === kind),
    shallowEqual,
  );

  useFocusEffect(
    useCallback(() => {
      store.dispatch(uploadDisplayChanged({ kind, isDisplayed: true }));
      return () => void store.dispatch(uploadDisplayChanged({ kind, isDisplayed: false }));
    }, [store, kind]),
  );
  useForegroundEffect(async () => {
    if (isPermissionDenied && (await permissions.check('photos'))) {
      setIsPermissionDenied(false);
    }
  });

  async function pickImages(maxCount: number): Promise<void> {
    if (isPickingRef.current) {
      return;
    }
    isPickingRef.current = true;
    try {
      const images = (await permissions.request('photos'))
        ? await media.pickImages(maxCount)
        : 'denied';
      setIsPermissionDenied(images === 'denied');
      if (images !== 'denied' && images.length > 0) {
        // Only the portfolio holds several images. Another kind's new image replaces the last.
        if (kind !== 'portfolio') {
          queue.clearUploads(kind);
        }
        // Older Android pickers ignore the selection limit.
        queue.addImages(kind, images.slice(0, maxCount));
        if (images.length > maxCount) {
          showToast(`There was room for ${maxCount} of the ${images.length} pictures.`);
        }
      }
    } catch {
      showToast("We couldn't open your photos. Try again.", 'error');
    } finally {
      isPickingRef.current = false;
    }
  }

  return { uploads, isPermissionDenied, pickImages };
}
