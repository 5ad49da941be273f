import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors } from '../../config/colors';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Upload } from '../../store/uploadSlice';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

import { ProgressBar } from './ProgressBar';
import { useUploadQueue } from './UploadProvider';

interface UploadOverlayProps {
  upload: Upload;
  /** Names the image for screen readers, such as "picture 2". */
  name: string;
}

/** Covers an image with its upload's progress, a Retry button, or its refusal. */
export function UploadOverlay({ upload, name }: UploadOverlayProps): ReactElement {
  const queue = useUploadQueue();
  const isOnline = useIsOnline();

  if (upload.status === 'failed') {
    return (
      <Touchable
        aria-label={`Retry ${name}`}
        disabled={!isOnline}
        onPress={() => queue.retryUpload(upload.id)}
        style={styles.overlay}
      >
        <Icon name="refresh" size={26} color={isOnline ? 'error' : 'disabled'} />
        <AppText variant="label" color={isOnline ? 'text' : 'disabled'}>
          Retry
        </AppText>
      </Touchable>
    );
  }
  if (upload.status === 'refused') {
    return (
      <View accessible aria-label={`Can't use ${name}`} style={styles.overlay}>
        <Icon name="alert-circle-outline" size={26} color="error" />
        <AppText variant="label" isCentered>
          Can't use
        </AppText>
      </View>
    );
  }
  const percentage = Math.round(upload.progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Uploading ${name}`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.overlay}
    >
      <AppText variant="label">
        {upload.status === 'waiting' ? 'Waiting' : `${percentage}%`}
      </AppText>
      <ProgressBar progress={upload.progress} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: '12%',
    backgroundColor: applyOpacity(colors.background, 0.72),
  },
});
