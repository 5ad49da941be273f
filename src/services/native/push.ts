// UNIMPLEMENTED
import type { PushPlatform } from '../../types/services/push';

export function createNativePushPlatform(): PushPlatform {
  return {};
}
