import { createCallService } from '../../src/services/call/createCallService';
import type { CallPlatform } from '../../src/types/services/call';
import { FAKE_CALL_KEY } from '../callSettings';

import { BrowserVideoView } from './BrowserVideoView';
import { browserCallDevices } from './callDevices';
import { createFakeCallService } from './fakeCallService';

export function createPreviewCallPlatform(): CallPlatform {
  return {
    createService: dependencies =>
      localStorage.getItem(FAKE_CALL_KEY)
        ? createFakeCallService(dependencies)
        : createCallService(browserCallDevices, dependencies),
    VideoView: BrowserVideoView,
  };
}
