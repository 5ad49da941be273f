import {
  clampZoom,
  getVideoSize,
  NO_ZOOM,
  scaleZoom,
  toFramePoint,
  toVideoPoint,
} from '../../src/utils/videoGeometry';

const VIEWPORT = { width: 400, height: 800 };
const LANDSCAPE_FRAME = { width: 1600, height: 800 };
const FILLED_VIDEO = getVideoSize(LANDSCAPE_FRAME, VIEWPORT, 'fill');

test("the viewport's edge is inside a cropped frame", () => {
  expect(toFramePoint({ x: 0, y: 200 }, NO_ZOOM, FILLED_VIDEO, VIEWPORT)).toEqual({
    x: 0.375,
    y: 0.25,
  });
});

test('a touch beside a fitted video is outside the frame', () => {
  const video = getVideoSize(LANDSCAPE_FRAME, VIEWPORT, 'fit');

  expect(video).toEqual({ width: 400, height: 200 });
  expect(toFramePoint({ x: 200, y: 299 }, NO_ZOOM, video, VIEWPORT)).toBeNull();
});

test('a pinch keeps the point under the fingers', () => {
  const focalPoint = { x: 100, y: 600 };
  const zoom = scaleZoom(scaleZoom(NO_ZOOM, 2, focalPoint, VIEWPORT), 10, focalPoint, VIEWPORT);

  expect(zoom.scale).toBe(4);
  expect(toFramePoint(focalPoint, zoom, FILLED_VIDEO, VIEWPORT)).toEqual(
    toFramePoint(focalPoint, NO_ZOOM, FILLED_VIDEO, VIEWPORT),
  );
});

test("the video's edge cannot be dragged into the viewport", () => {
  expect(clampZoom({ scale: 2, x: 9000, y: -9000 }, FILLED_VIDEO, VIEWPORT)).toEqual({
    scale: 2,
    x: 1400,
    y: -400,
  });
});

test('a mirrored video flips only x', () => {
  expect(toVideoPoint({ x: 0.25, y: 0.25 }, VIEWPORT, true)).toEqual({ x: 300, y: 200 });
});
