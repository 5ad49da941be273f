import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { callColors } from '../../config/callColors';
import { colors } from '../../config/colors';
import { GUTTER } from '../../config/layout';
import { useHomeBarInset } from '../../hooks/useBottomInset';

const HEADER_HEIGHT = 52;

interface CallLayoutProps {
  /** Null shows `placeholder` instead. */
  stage: ReactNode;
  placeholder: ReactNode;
  header: ReactNode;
  controls: ReactNode;
  /** Confines the stage to the upper half, above a sheet that covers the controls. */
  isCompact?: boolean;
  /** Positioned in the area between the header and the controls. */
  children: ReactNode;
}

export function CallLayout(props: CallLayoutProps): ReactElement {
  const { stage, placeholder, header, controls, isCompact, children } = props;
  const topInset = Math.max(useSafeAreaInsets().top, 8);
  const bottomInset = useHomeBarInset();
  return (
    <View style={styles.screen}>
      <View style={[styles.stage, isCompact && styles.compactStage]}>
        {stage ?? (
          <View
            style={[
              styles.placeholder,
              { paddingTop: topInset + HEADER_HEIGHT },
              isCompact ? styles.compactPlaceholder : styles.raisedPlaceholder,
            ]}
          >
            {placeholder}
          </View>
        )}
      </View>
      <LinearGradient
        colors={callColors.headerFade}
        style={[styles.headerFade, { height: topInset + 2 * HEADER_HEIGHT }]}
      />
      <View style={[styles.overlay, { paddingTop: topInset + 8, paddingBottom: bottomInset }]}>
        {header}
        {!isCompact && (
          <>
            <View style={styles.content}>{children}</View>
            {controls}
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background, overflow: 'hidden' },
  stage: { position: 'absolute', top: 0, left: 0, right: 0, height: '100%' },
  // Extends behind the notes sheet, which centers a face between it and the header.
  compactStage: { height: '56%' },
  placeholder: { flex: 1 },
  compactPlaceholder: { paddingBottom: 96 },
  // Clears the inset and the controls.
  raisedPlaceholder: { paddingBottom: 240 },
  headerFade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  overlay: { flex: 1, gap: 16, paddingHorizontal: GUTTER, pointerEvents: 'box-none' },
  content: { flex: 1, pointerEvents: 'box-none' },
});
