import { trigger } from 'react-native-haptic-feedback';

import { nativeHaptics } from '../../../src/services/native/haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['tap', 'impactLight'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
] as const)('the pattern %s triggers %s', (pattern, expectedType) => {
  nativeHaptics.trigger(pattern);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
