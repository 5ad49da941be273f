import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 70;
// A swipe counts as the distance that it would cover in this time after the release.
const MOMENTUM_SECONDS = 0.15;

interface ViewerGestureOptions {
  index: number;
  imageCount: number;
  /** Of the image at `index`. */
  aspectRatio: number;
  /** Called with null for a downward swipe. */
  onIndexChange(index: number | null): void;
}

interface ViewerGestures {
  gesture: ComposedGesture;
  /** Positions the row of all images, each one window wide. */
  stripStyle: AnimatedStyle<ViewStyle>;
  zoomStyle: AnimatedStyle<ViewStyle>;
}

export function useViewerGestures(options: ViewerGestureOptions): ViewerGestures {
  const { index, imageCount, aspectRatio, onIndexChange } = options;
  const { width, height } = useWindowDimensions();
  const fittedWidth = Math.min(width, height * aspectRatio);
  const fittedHeight = fittedWidth / aspectRatio;
  const stripX = useSharedValue(-index * width);
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  useEffect(() => {
    stripX.set(withTiming(-index * width));
    scale.set(1);
    offset.set({ x: 0, y: 0 });
  }, [index, width, stripX, scale, offset]);

  /** Keeps the zoomed image's edges from moving inside the window. */
  function clampOffset(x: number, y: number, atScale: number): { x: number; y: number } {
    'worklet';
    const maxX = Math.max(0, (fittedWidth * atScale - width) / 2);
    const maxY = Math.max(0, (fittedHeight * atScale - height) / 2);
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** The offset at `newScale` that keeps the window point (`x`, `y`) stationary. */
  function getZoomedOffset(x: number, y: number, newScale: number): { x: number; y: number } {
    'worklet';
    const ratio = newScale / scale.get();
    return clampOffset(
      (x - width / 2) * (1 - ratio) + offset.get().x * ratio,
      (y - height / 2) * (1 - ratio) + offset.get().y * ratio,
      newScale,
    );
  }

  const pinch = Gesture.Pinch().onChange(event => {
    const newScale = clamp(scale.get() * event.scaleChange, 1, MAX_SCALE);
    offset.set(getZoomedOffset(event.focalX, event.focalY, newScale));
    scale.set(newScale);
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(event => {
      const newScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      offset.set(withTiming(getZoomedOffset(event.x, event.y, newScale)));
      scale.set(withTiming(newScale));
    });

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(event => {
      if (scale.get() > 1) {
        const { x, y } = offset.get();
        offset.set(clampOffset(x + event.changeX, y + event.changeY, scale.get()));
      } else {
        stripX.set(stripX.get() + event.changeX);
      }
    })
    .onEnd((event, isSuccessful) => {
      const x = event.translationX + event.velocityX * MOMENTUM_SECONDS;
      const y = event.translationY + event.velocityY * MOMENTUM_SECONDS;
      const isSwipe = isSuccessful && scale.get() === 1;
      const step = isSwipe && Math.abs(x) > SWIPE_DISTANCE ? -Math.sign(x) : 0;
      const newIndex = clamp(index + step, 0, imageCount - 1);
      const isDismissal = isSwipe && y > Math.max(2 * SWIPE_DISTANCE, Math.abs(x));
      stripX.set(withTiming(-newIndex * width));
      scheduleOnRN(onIndexChange, isDismissal ? null : newIndex);
    });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    stripStyle: useAnimatedStyle(() => ({ transform: [{ translateX: stripX.get() }] })),
    zoomStyle: useAnimatedStyle(() => ({
      transform: [
        { translateX: offset.get().x },
        { translateY: offset.get().y },
        { scale: scale.get() },
      ],
    })),
  };
}
