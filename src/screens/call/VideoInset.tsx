import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { callColors } from '../../config/callColors';
import { colors } from '../../config/colors';
import { radii, sizes } from '../../config/layout';
import { clampValue } from '../../utils/videoGeometry';

import { useViewSize } from './useViewSize';
import { type VideoSource, VideoTile } from './VideoTile';

const WIDTH_RATIO = 0.265;
const ASPECT_RATIO = 0.7;
// The video tools occupy the bottom left corner.
const TOOL_CLEARANCE = sizes.touchTarget + 12;
const TAP_TOLERANCE = 6;

interface VideoInsetProps {
  source: VideoSource;
  onSwap(): void;
}

/** The small video. It can be dragged within its parent, and settles at the nearer side. */
export function VideoInset({ source, onSwap }: VideoInsetProps): ReactElement {
  const [area, onLayout] = useViewSize();
  const width = useWindowDimensions().width * WIDTH_RATIO;
  const height = width / ASPECT_RATIO;
  // Distances from the bottom right corner.
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const maxX = Math.max(0, area.width - width);
  const maxY = Math.max(0, area.height - height);

  const drag = Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampValue(offsetX.get() - changeX, 0, maxX));
      offsetY.set(clampValue(offsetY.get() - changeY, 0, maxY));
    })
    .onEnd(() => {
      const isAtLeft = offsetX.get() > maxX / 2;
      offsetX.set(withTiming(isAtLeft ? maxX : 0));
      offsetY.set(withTiming(Math.max(offsetY.get(), isAtLeft ? TOOL_CLEARANCE : 0)));
    });
  const tap = Gesture.Tap().maxDistance(TAP_TOLERANCE).runOnJS(true).onStart(onSwap);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: -Math.min(offsetX.get(), maxX) },
      { translateY: -Math.min(offsetY.get(), maxY) },
    ],
  }));

  return (
    <View onLayout={onLayout} style={styles.area}>
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <Animated.View
          accessible
          role="button"
          aria-label="Swap views"
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={onSwap}
          style={[styles.inset, { width, height }, positionStyle]}
        >
          <VideoTile source={source} isInset />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  inset: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: callColors.insetBorder,
    backgroundColor: colors.card,
  },
});
