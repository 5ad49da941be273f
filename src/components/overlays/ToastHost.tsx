import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useDispatch } from 'react-redux';

import { colors } from '../../config/colors';
import { radii, sizes } from '../../config/layout';
import { useHomeBarInset } from '../../hooks/useBottomInset';
import { useStoreState } from '../../hooks/useStoreState';
import { toastDismissed } from '../../store/toastSlice';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Stack';

const TOAST_DURATION_MS = 4000;
const TONE_ICONS = { success: 'check-circle', error: 'alert-circle' } as const;

/** Mounted once. Toasts float above the tab bar, footers and keyboard, and let touches through. */
export function ToastHost(): ReactElement {
  const dispatch = useDispatch();
  const { message, tone, isVisible, sequenceNumber } = useStoreState(state => state.toast);
  const keyboardHeight = useKeyboardState(state => state.height);
  const paddingBottom = Math.max(useHomeBarInset(), keyboardHeight) + sizes.tabBar;

  return (
    <Snackbar
      key={sequenceNumber}
      visible={isVisible}
      duration={TOAST_DURATION_MS}
      onDismiss={() => dispatch(toastDismissed())}
      pointerEvents="none"
      wrapperStyle={{ paddingBottom, paddingHorizontal: 8 }}
      style={styles.toast}
    >
      <Row accessible role="alert" gap={10}>
        {tone && <Icon name={TONE_ICONS[tone]} size={20} color={tone} />}
        <AppText variant="label" style={styles.message}>
          {message}
        </AppText>
      </Row>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  toast: { borderRadius: radii.card, borderWidth: 1, borderColor: colors.strongBorder },
  message: { flex: 1 },
});
