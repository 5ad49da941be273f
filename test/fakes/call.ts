// UNIMPLEMENTED
import type { CallPlatform } from '../../src/types/services/call';

export function createFakeCallPlatform(): CallPlatform {
  return {};
}
