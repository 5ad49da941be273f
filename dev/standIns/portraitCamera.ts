import { Asset } from 'expo-asset';

import { looks } from '../../src/assets/looks';

const FRAME_SIZE = { width: 480, height: 854 };
const FRAME_INTERVAL_MS = 125;
const PORTRAIT_WIDTH = 490;
const PORTRAIT_TOP = 70;
const SWAY_AMPLITUDE = 3;

async function loadPortrait(source: number): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = Asset.fromModule(source).uri;
  await image.decode();
  return image;
}

/** Stretches the portrait's first and last rows to fill a phone-shaped frame. */
function drawFrame(context: CanvasRenderingContext2D, image: HTMLImageElement): void {
  const height = (PORTRAIT_WIDTH * image.height) / image.width;
  const left =
    (FRAME_SIZE.width - PORTRAIT_WIDTH) / 2 + Math.sin(Date.now() / 900) * SWAY_AMPLITUDE;
  const halfHeight = FRAME_SIZE.height / 2;
  [0, image.height - 1].forEach((row, index) =>
    context.drawImage(
      image,
      0,
      row,
      image.width,
      1,
      left,
      index * halfHeight,
      PORTRAIT_WIDTH,
      halfHeight,
    ),
  );
  context.drawImage(image, left, PORTRAIT_TOP, PORTRAIT_WIDTH, height);
}

/** Stands in for a camera and a silent microphone. Each app and facing mode has its own face. */
export async function createPortraitStream(): Promise<MediaStream> {
  const isClient = document.body.dataset.page === 'client';
  const [frontImage, backImage] = await Promise.all([
    loadPortrait(isClient ? looks[4] : looks[0]),
    loadPortrait(looks[3]),
  ]);
  const canvas = Object.assign(document.createElement('canvas'), FRAME_SIZE);
  const context = canvas.getContext('2d', { alpha: false })!;
  const videoTrack = canvas.captureStream().getVideoTracks()[0]!;
  const audioContext = new AudioContext();
  const audioTracks = audioContext.createMediaStreamDestination().stream.getAudioTracks();

  let image = frontImage;
  videoTrack.applyConstraints = async constraints => {
    image = constraints?.facingMode === 'user' ? frontImage : backImage;
  };
  drawFrame(context, image);
  const timer = setInterval(() => {
    if (videoTrack.readyState === 'live') {
      drawFrame(context, image);
    } else {
      clearInterval(timer);
      void audioContext.close();
    }
  }, FRAME_INTERVAL_MS);
  return new MediaStream([...audioTracks, videoTrack]);
}
