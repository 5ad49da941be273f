import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, gradients } from '../../config/colors';
import { OfflineBanner } from '../states/OfflineBanner';

interface ScreenProps {
  /** A NavigationHeader or a TitleHeader. */
  header?: ReactNode;
  /** Tints the top of the screen pink. */
  hasGlow?: boolean;
  children: ReactNode;
}

/** The root of a screen: background, safe area, header and the offline banner. */
export function Screen({ header, hasGlow, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: Math.max(insets.top, 8) }]}>
      {hasGlow && <LinearGradient colors={gradients.glow} style={styles.glow} />}
      {header}
      <OfflineBanner />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 280, pointerEvents: 'none' },
});
