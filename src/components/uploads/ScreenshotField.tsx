import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Column } from '../Stack';

import { AddImageTile, ImageTile } from './ImageTile';
import { UploadMessages } from './UploadMessages';
import { UploadOverlay } from './UploadOverlay';
import type { ScreenshotUpload } from './useScreenshotUpload';

export function ScreenshotField({ screenshot }: { screenshot: ScreenshotUpload }): ReactElement {
  const { uri, unfinishedUpload, isPermissionDenied, pickImage, removeImage } = screenshot;
  const isOnline = useIsOnline();
  return (
    <Column gap={8}>
      {uri === undefined ? (
        <AddImageTile
          label="Add a screenshot"
          isDisabled={!isOnline}
          onPress={pickImage}
          style={styles.addTile}
        />
      ) : (
        <ImageTile uri={uri} name="screenshot" onRemove={removeImage} style={styles.imageTile}>
          {unfinishedUpload && <UploadOverlay upload={unfinishedUpload} name="screenshot" />}
        </ImageTile>
      )}
      <UploadMessages
        uploads={unfinishedUpload ? [unfinishedUpload] : []}
        isPermissionDenied={isPermissionDenied}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  addTile: { minHeight: 88 },
  imageTile: { width: 114, height: 152 },
});
