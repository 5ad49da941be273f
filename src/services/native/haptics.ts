import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '../../types/services/device';

const FEEDBACK_TYPES = {
  tap: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const nativeHaptics: Haptics = {
  trigger: pattern => trigger(FEEDBACK_TYPES[pattern]),
};
