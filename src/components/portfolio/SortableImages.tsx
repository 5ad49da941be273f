import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../config/colors';
import { radii } from '../../config/layout';
import type { PortfolioItem } from '../../generated';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { ImageTile } from '../uploads/ImageTile';

import { DRAG_DELAY_MS, DraggableTile } from './DraggableTile';
import { type GridLayout, moveItem } from './gridLayout';

interface SortableImagesProps {
  images: PortfolioItem[];
  layout: GridLayout;
  onPress(image: PortfolioItem): void;
  onRemove(image: PortfolioItem): void;
  onReorder(images: PortfolioItem[]): void;
}

/** The stored images of the grid. The others make room while one is dragged. */
export function SortableImages(props: SortableImagesProps): ReactNode {
  const { images, layout, onPress, onRemove, onReorder } = props;
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const [drag, setDrag] = useState<{ fromIndex: number; toIndex: number } | null>(null);
  const displayedImages = drag ? moveItem(images, drag.fromIndex, drag.toIndex) : images;

  function handleDrag(fromIndex: number, left: number, top: number): void {
    const toIndex = layout.findIndex(left, top, images.length);
    if (toIndex !== drag?.toIndex) {
      setDrag({ fromIndex, toIndex });
    }
  }

  function handleDrop(): void {
    if (drag && drag.toIndex !== drag.fromIndex) {
      onReorder(displayedImages);
    }
    setDrag(null);
  }

  return images.map((image, index) => {
    const displayedIndex = displayedImages.indexOf(image);
    const name = `picture ${index + 1}`;
    return (
      <DraggableTile
        key={image.id}
        position={layout.getPosition(displayedIndex)}
        isDragged={drag?.fromIndex === index}
        isDisabled={!isOnline}
        onDrag={(left, top) => handleDrag(index, left, top)}
        onDrop={handleDrop}
      >
        <ImageTile
          uri={image.thumbnailUrl}
          name={name}
          onRemove={isOnline ? () => onRemove(image) : undefined}
          style={layout.tileSize}
        >
          <Touchable
            aria-label={index === 0 ? `Edit ${name}, the cover` : `Edit ${name}`}
            onPress={() => onPress(image)}
            delayLongPress={DRAG_DELAY_MS - 50}
            onLongPress={() => haptics.trigger('tap')}
            style={styles.target}
          >
            {displayedIndex === 0 && (
              <View style={styles.coverBadge}>
                <AppText variant="tab">Cover</AppText>
              </View>
            )}
          </Touchable>
        </ImageTile>
      </DraggableTile>
    );
  });
}

const styles = StyleSheet.create({
  target: { flex: 1, alignItems: 'flex-start', justifyContent: 'flex-end', padding: 6 },
  coverBadge: {
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radii.capsule,
    backgroundColor: colors.scrim,
  },
});
