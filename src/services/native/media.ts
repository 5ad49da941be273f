// UNIMPLEMENTED
import type { MediaPlatform } from '../../types/services/media';

export function createNativeMediaPlatform(): MediaPlatform {
  return {};
}
