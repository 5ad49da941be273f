import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNativeConnectivity } from '../../../src/services/native/connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const API_URL = 'https://api.example.com';
const netInfo = jest.mocked(NetInfo);
const addAppStateListener = jest.mocked(AppState.addEventListener);

function subscribeToConnectivity() {
  const listener = jest.fn();
  const unsubscribe = createNativeConnectivity(API_URL).subscribe(listener);
  const [emitNetworkState] = netInfo.addEventListener.mock.lastCall!;
  const [, emitAppState] = addAppStateListener.mock.lastCall!;
  return { listener, unsubscribe, emitNetworkState, emitAppState };
}

beforeEach(() => jest.clearAllMocks());

test('the reachability probe targets the API', () => {
  createNativeConnectivity(API_URL);

  expect(netInfo.configure).toHaveBeenCalledWith({ reachabilityUrl: `${API_URL}/reachability` });
});

test.each([
  { isConnected: true, isInternetReachable: true, expected: true },
  { isConnected: true, isInternetReachable: false, expected: true },
  { isConnected: null, isInternetReachable: null, expected: true },
  { isConnected: false, isInternetReachable: false, expected: false },
])(
  'isConnected=$isConnected with isInternetReachable=$isInternetReachable reports $expected',
  ({ expected, ...state }) => {
    const { listener, emitNetworkState } = subscribeToConnectivity();

    emitNetworkState(state as NetInfoState);

    expect(listener.mock.calls).toEqual([[expected]]);
  },
);

test('the state is refreshed only on return to the foreground', () => {
  const { emitAppState } = subscribeToConnectivity();

  emitAppState('background');
  emitAppState('active');

  expect(netInfo.refresh).toHaveBeenCalledTimes(1);
});

test('unsubscribing removes both listeners', () => {
  const removeListener = jest.fn();
  netInfo.addEventListener.mockReturnValueOnce(removeListener);
  addAppStateListener.mockReturnValueOnce({ remove: removeListener });

  subscribeToConnectivity().unsubscribe();

  expect(removeListener).toHaveBeenCalledTimes(2);
});
