// UNIMPLEMENTED
import type { PushPlatform } from '../../src/types/services/push';

export function createPreviewPushPlatform(): PushPlatform {
  return {};
}
