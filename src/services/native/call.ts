// UNIMPLEMENTED
import type { CallPlatform } from '../../types/services/call';

export function createNativeCallPlatform(): CallPlatform {
  return {};
}
