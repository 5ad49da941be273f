import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { PortfolioItem } from '../../generated';
import {
  MAX_PORTFOLIO_SIZE,
  refetchPortfolio,
  useRemovePortfolioImage,
  useReorderPortfolio,
} from '../../hooks/queries/portfolio';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { AppText } from '../AppText';
import { PortfolioViewer } from '../artists/PortfolioViewer';
import { ConfirmDialog } from '../overlays/ConfirmDialog';
import { SectionHeader } from '../SectionHeader';
import { AddImageTile, ImageTile } from '../uploads/ImageTile';
import { UploadMessages } from '../uploads/UploadMessages';
import { UploadOverlay } from '../uploads/UploadOverlay';
import { useUploadQueue } from '../uploads/UploadProvider';
import { useImageUploads } from '../uploads/useImageUploads';

import { useGridLayout } from './gridLayout';
import { ImageActionSheet } from './ImageActionSheet';
import { PhotoGuide } from './PhotoGuide';
import { SortableImages } from './SortableImages';

/** The portfolio's grid, for a ScrollContent. Every change is saved at once. */
export function PortfolioEditor({ images }: { images: PortfolioItem[] }): ReactElement {
  const { queryClient } = useServices();
  const isOnline = useIsOnline();
  const layout = useGridLayout();
  const queue = useUploadQueue();
  const { uploads, isPermissionDenied, pickImages } = useImageUploads('portfolio');
  const reorderPortfolio = useReorderPortfolio();
  const removeImage = useRemovePortfolioImage();
  const [selectedImage, setSelectedImage] = useState<PortfolioItem | null>(null);
  const [imageToRemove, setImageToRemove] = useState<PortfolioItem | null>(null);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);

  const imageCount = images.length + uploads.length;
  const freeSlotCount = MAX_PORTFOLIO_SIZE - imageCount;
  const getTileStyle = (index: number): StyleProp<ViewStyle> => [
    styles.tile,
    layout.tileSize,
    layout.getPosition(index),
  ];

  function cancelUpload(uploadId: string): void {
    queue.removeUpload(uploadId);
    // The server may have stored the image without its answer arriving.
    refetchPortfolio(queryClient);
  }

  return (
    <>
      <SectionHeader title="Portfolio">
        <AppText variant="caption">
          {imageCount} of {MAX_PORTFOLIO_SIZE}
        </AppText>
      </SectionHeader>
      <View style={{ height: layout.getHeight(imageCount + (freeSlotCount > 0 ? 1 : 0)) }}>
        <SortableImages
          images={images}
          layout={layout}
          onPress={setSelectedImage}
          onRemove={setImageToRemove}
          onReorder={reorderPortfolio.mutate}
        />
        {uploads.map((upload, uploadIndex) => {
          const index = images.length + uploadIndex;
          const name = `picture ${index + 1}`;
          return (
            <ImageTile
              key={upload.id}
              uri={upload.image.uri}
              name={name}
              onRemove={() => cancelUpload(upload.id)}
              style={getTileStyle(index)}
            >
              <UploadOverlay upload={upload} name={name} />
            </ImageTile>
          );
        })}
        {freeSlotCount > 0 && (
          <AddImageTile
            label="Add pictures"
            isDisabled={!isOnline}
            onPress={() => pickImages(freeSlotCount)}
            style={[getTileStyle(imageCount), imageCount === 0 && styles.fullWidth]}
          />
        )}
      </View>
      <UploadMessages uploads={uploads} isPermissionDenied={isPermissionDenied} />
      <PhotoGuide
        caption={images.length > 1 ? 'Hold and drag to reorder.' : 'Add 3 to 12 pictures.'}
      />
      <ImageActionSheet
        images={images}
        image={selectedImage}
        onView={setViewedIndex}
        onReorder={reorderPortfolio.mutate}
        onRemove={setImageToRemove}
        onClose={() => setSelectedImage(null)}
      />
      <PortfolioViewer images={images} index={viewedIndex} onIndexChange={setViewedIndex} />
      <ConfirmDialog
        isVisible={imageToRemove !== null}
        title="Remove this picture?"
        message="It leaves your portfolio and stays on your phone."
        confirmLabel="Remove"
        cancelLabel="Keep it"
        isDestructive
        isLoading={removeImage.isPending}
        onConfirm={() =>
          imageToRemove &&
          removeImage.mutate(imageToRemove.id, { onSettled: () => setImageToRemove(null) })
        }
        onCancel={() => setImageToRemove(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute' },
  fullWidth: { width: '100%' },
});
