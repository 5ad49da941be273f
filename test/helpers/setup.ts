import { onlineManager, timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { resetDatabase } from '../fakes/server/database';
import { server } from '../fakes/server/server';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Jest has no layout, so these two libraries would never show their content.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('../fakes/bottomSheet'));
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));

// Node fires a longer timer at once. A test that moves Date.now can produce one.
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

// The query cache's garbage collection timers last for days, and would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) =>
    setTimeout(callback, Math.min(delayMs, MAX_TIMER_DELAY_MS)).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: timer => clearInterval(timer),
});
configure({ asyncUtilTimeout: 15_000 });

beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));
beforeEach(() => {
  server.resetHandlers();
  resetDatabase();
  onlineManager.setOnline(true);
});
afterAll(() => server.close());
