// The functions that gestures call on the UI thread are worklets.
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Scales the video about the viewport's center, and then moves it by `x` and `y`. */
export interface Zoom extends Point {
  scale: number;
}

/** `fit` shows the whole frame, and `fill` crops it to cover the viewport. */
export type VideoFit = 'fit' | 'fill';

const MAX_ZOOM_SCALE = 4;
export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Returns the size of the unzoomed video, which is centered in `viewport`. */
export function getVideoSize(frame: Size, viewport: Size, fit: VideoFit): Size {
  const ratios = [viewport.width / frame.width, viewport.height / frame.height];
  const scale = fit === 'fit' ? Math.min(...ratios) : Math.max(...ratios);
  return { width: frame.width * scale, height: frame.height * scale };
}

/** Limits the offset, so that no edge of the video is dragged into the viewport. */
export function clampZoom(zoom: Zoom, video: Size, viewport: Size): Zoom {
  'worklet';
  const maxX = Math.max(0, (video.width * zoom.scale - viewport.width) / 2);
  const maxY = Math.max(0, (video.height * zoom.scale - viewport.height) / 2);
  return {
    scale: zoom.scale,
    x: clampValue(zoom.x, -maxX, maxX),
    y: clampValue(zoom.y, -maxY, maxY),
  };
}

/** Multiplies the scale by `factor`, keeping the content under `focalPoint` stationary. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point, viewport: Size): Zoom {
  'worklet';
  const scale = clampValue(zoom.scale * factor, 1, MAX_ZOOM_SCALE);
  const focalX = focalPoint.x - viewport.width / 2;
  const focalY = focalPoint.y - viewport.height / 2;
  return {
    scale,
    x: focalX - ((focalX - zoom.x) * scale) / zoom.scale,
    y: focalY - ((focalY - zoom.y) * scale) / zoom.scale,
  };
}

/** Converts a point of the viewport to the frame's 0 to 1 range, or to null outside the frame. */
export function toFramePoint(point: Point, zoom: Zoom, video: Size, viewport: Size): Point | null {
  const x = 0.5 + (point.x - viewport.width / 2 - zoom.x) / (video.width * zoom.scale);
  const y = 0.5 + (point.y - viewport.height / 2 - zoom.y) / (video.height * zoom.scale);
  return x >= 0 && x <= 1 && y >= 0 && y <= 1 ? { x, y } : null;
}

/** Converts a point of the frame to the coordinates of the unzoomed video. */
export function toVideoPoint(point: Point, video: Size, isMirrored: boolean): Point {
  return { x: (isMirrored ? 1 - point.x : point.x) * video.width, y: point.y * video.height };
}
