// UNIMPLEMENTED
import type { PushPlatform } from '../../src/types/services/push';

export function createFakePushPlatform(): PushPlatform {
  return {};
}
