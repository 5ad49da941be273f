import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { colors, gradients } from '../../config/colors';
import { GUTTER } from '../../config/layout';
import { useHomeBarInset, useScrollBottomInset } from '../../hooks/useBottomInset';
import { useRefreshControl } from '../../hooks/useRefreshControl';

// Leaves room for a field's error line and counter.
const FIELD_CLEARANCE = 48;

interface ScrollContentProps {
  children: ReactNode;
  /** Pinned to the bottom, and above the keyboard when it is open. */
  footer?: ReactNode;
  onRefresh?(): Promise<unknown>;
}

/** The scrolling body of a screen. It keeps the focused field above the keyboard and footer. */
export function ScrollContent({ children, footer, onRefresh }: ScrollContentProps): ReactElement {
  const homeBarInset = useHomeBarInset();
  const scrollBottomInset = useScrollBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(onRefresh)}
        style={styles.scrollView}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: footer ? GUTTER : scrollBottomInset },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: homeBarInset - 8 }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: homeBarInset }]}
          >
            <LinearGradient colors={gradients.fadeToBackground} style={styles.fade} />
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: 12, paddingHorizontal: GUTTER, paddingTop: 4 },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 8, backgroundColor: colors.background },
  // As tall as the content's bottom padding, so the end of the content is never dimmed.
  fade: {
    position: 'absolute',
    top: -GUTTER,
    left: 0,
    right: 0,
    height: GUTTER,
    pointerEvents: 'none',
  },
});
