import type { ReactElement } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../config/colors';
import { GUTTER } from '../../config/layout';
import type { PortfolioItem } from '../../generated';
import { useHomeBarInset } from '../../hooks/useBottomInset';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Picture } from '../Picture';
import { Row } from '../Stack';

import { useViewerGestures } from './useViewerGestures';

interface PortfolioViewerProps {
  images: PortfolioItem[];
  /** The displayed image; null closes the viewer. */
  index: number | null;
  onIndexChange(index: number | null): void;
}

/** Full screen: swipe between images, pinch or double-tap to zoom, swipe down to close. */
export function PortfolioViewer({ index, ...props }: PortfolioViewerProps): ReactElement | null {
  const image = index === null ? undefined : props.images[index];
  if (index === null || !image) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => props.onIndexChange(null)}
    >
      <ViewerContent {...props} index={index} image={image} />
    </Modal>
  );
}

function ViewerContent({
  images,
  image,
  index,
  onIndexChange,
}: PortfolioViewerProps & { index: number; image: PortfolioItem }): ReactElement {
  const { width } = useWindowDimensions();
  const top = Math.max(useSafeAreaInsets().top, 8) + 8;
  const bottom = useHomeBarInset();
  const { gesture, stripStyle, zoomStyle } = useViewerGestures({
    index,
    imageCount: images.length,
    aspectRatio: image.width / image.height,
    onIndexChange,
  });

  return (
    // On Android, a Modal is outside the app's own gesture root.
    <GestureHandlerRootView style={styles.viewer}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, stripStyle]}>
            {images.map(
              (item, itemIndex) =>
                Math.abs(itemIndex - index) <= 1 && (
                  <View
                    key={item.id}
                    aria-hidden={itemIndex !== index}
                    style={[styles.page, { width, left: itemIndex * width }]}
                  >
                    <Animated.View style={[styles.fill, zoomStyle]}>
                      {/* The cached thumbnail shows while the full image loads, and offline. */}
                      <Picture
                        source={item.thumbnailUrl}
                        contentFit="contain"
                        aria-hidden
                        style={styles.picture}
                      />
                      <Picture
                        source={item.url}
                        contentFit="contain"
                        allowDownscaling={false}
                        accessible
                        accessibilityLabel={`Picture ${itemIndex + 1}`}
                        style={styles.picture}
                      />
                    </Animated.View>
                  </View>
                ),
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        icon="close"
        label="Close"
        onPress={() => onIndexChange(null)}
        style={[styles.closeButton, { top }]}
      />
      {images.length > 1 && (
        <Row gap={16} style={[styles.pager, { bottom }]}>
          <IconButton
            icon="chevron-left"
            label="Previous picture"
            isDisabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
          <AppText variant="label" aria-live="polite">
            {index + 1} of {images.length}
          </AppText>
          <IconButton
            icon="chevron-right"
            label="Next picture"
            isDisabled={index === images.length - 1}
            onPress={() => onIndexChange(index + 1)}
          />
        </Row>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden', backgroundColor: colors.black },
  fill: { flex: 1 },
  page: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden', pointerEvents: 'none' },
  picture: { position: 'absolute', inset: 0, backgroundColor: colors.transparent },
  closeButton: { position: 'absolute', left: GUTTER, backgroundColor: colors.sheet },
  pager: {
    position: 'absolute',
    alignSelf: 'center',
    padding: 4,
    borderRadius: 26,
    backgroundColor: colors.sheet,
  },
});
