import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../config/colors';
import type { CallService } from '../../types/services/call';
import { type Size, toVideoPoint } from '../../utils/videoGeometry';

import { type Stroke, STROKE_FADE_MS, STROKE_HOLD_MS, useStrokes } from './useStrokes';

const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

interface VideoLayout {
  videoSize: Size;
  isMirrored: boolean;
}

/** Draws the pointer's strokes over a view that shows the whole frame of the client's video. */
export function StrokeOverlay({
  call,
  isVisible,
  ...layout
}: VideoLayout & { call: CallService; isVisible: boolean }): ReactElement[] {
  const strokes = useStrokes(call);
  return (isVisible ? strokes : []).map(stroke => (
    <FadingStroke key={stroke.id} stroke={stroke} {...layout} />
  ));
}

function FadingStroke({
  stroke,
  videoSize,
  isMirrored,
}: VideoLayout & { stroke: Stroke }): ReactElement {
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    const fade = withTiming(0, { duration: STROKE_FADE_MS });
    opacity.set(1);
    // Reduced motion would otherwise skip the delay, and hide the stroke at once.
    opacity.set(withDelay(STROKE_HOLD_MS, fade, ReduceMotion.Never));
  }, [opacity, stroke.points]);

  const coordinates = stroke.points
    .map(point => toVideoPoint(point, videoSize, isMirrored))
    .map(({ x, y }) => `${x},${y}`);
  // Repeating the first point makes a single tap visible as a dot.
  const path = `M${coordinates[0]} L${coordinates.join(' ')}`;

  return (
    <Animated.View role="img" aria-label="Pointer stroke" style={[styles.overlay, fadeStyle]}>
      <Svg {...videoSize}>
        <Path d={path} stroke={colors.text} strokeWidth={7} {...LINE_PROPS} />
        <Path d={path} stroke={colors.accent} strokeWidth={4} {...LINE_PROPS} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
