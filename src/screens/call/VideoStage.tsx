import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { CallService } from '../../types/services/call';
import {
  clampZoom,
  getVideoSize,
  NO_ZOOM,
  type Point,
  scaleZoom,
  type Size,
  toFramePoint,
  type VideoFit,
  type Zoom,
} from '../../utils/videoGeometry';

import { StrokeOverlay } from './StrokeOverlay';
import { useViewSize } from './useViewSize';
import { type VideoSource, VideoTile } from './VideoTile';

const PORTRAIT_FRAME: Size = { width: 720, height: 1280 };

interface VideoStageProps {
  call: CallService;
  source: VideoSource;
  fit: VideoFit;
  zoom: SharedValue<Zoom>;
  /** Strokes belong to the client's video, and are shown on no other. */
  hasStrokes: boolean;
  /** One finger draws instead of moving the video. */
  isDrawing?: boolean;
}

/** The large video, with pinch to zoom and the pointer. */
export function VideoStage({
  call,
  source,
  fit,
  zoom,
  hasStrokes,
  isDrawing = false,
}: VideoStageProps): ReactElement {
  const [viewport, onLayout] = useViewSize();
  const [frameSize, setFrameSize] = useState(PORTRAIT_FRAME);
  const videoSize = getVideoSize(frameSize, viewport, fit);
  const isCovered = source.placeholder !== undefined;

  function getVisibleZoom(): Zoom {
    'worklet';
    return clampZoom(zoom.get(), videoSize, viewport);
  }

  function drawPoint(touch: Point): void {
    const point = toFramePoint(touch, getVisibleZoom(), videoSize, viewport);
    if (point) {
      call.sendAnnotation(point);
    }
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(scaleZoom(getVisibleZoom(), scaleChange, { x: focalX, y: focalY }, viewport));
  });
  const pan = Gesture.Pan()
    .minPointers(isDrawing ? 2 : 1)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = getVisibleZoom();
      zoom.set({ scale, x: x + changeX, y: y + changeY });
    });
  const draw = Gesture.Pan()
    .enabled(isDrawing && !isCovered)
    .maxPointers(1)
    .minDistance(0)
    .runOnJS(true)
    .onBegin(touch => {
      call.startStroke();
      drawPoint(touch);
    })
    .onUpdate(drawPoint);

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = isCovered ? NO_ZOOM : clampZoom(zoom.get(), videoSize, viewport);
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, draw)}>
      <View collapsable={false} onLayout={onLayout} style={styles.viewport}>
        <Animated.View style={[videoSize, zoomStyle]}>
          <VideoTile
            source={source}
            onFrameSizeChange={size => size.width > 0 && size.height > 0 && setFrameSize(size)}
          />
          <StrokeOverlay
            call={call}
            isVisible={hasStrokes}
            videoSize={videoSize}
            isMirrored={source.isMirrored}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
