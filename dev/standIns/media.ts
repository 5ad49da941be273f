// UNIMPLEMENTED
import type { MediaPlatform } from '../../src/types/services/media';

export function createPreviewMediaPlatform(): MediaPlatform {
  return {};
}
