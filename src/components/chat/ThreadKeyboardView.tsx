import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useHomeBarInset } from '../../hooks/useBottomInset';

const KEYBOARD_GAP = 8;

/** Keeps a thread's composer above the home bar and the keyboard. A direct child of Screen. */
export function ThreadKeyboardView({ children }: { children: ReactNode }): ReactElement {
  const homeBarInset = useHomeBarInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={KEYBOARD_GAP - homeBarInset}
      style={styles.fill}
    >
      <View style={[styles.fill, { paddingBottom: homeBarInset }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
