import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors } from '../config/colors';
import { radii } from '../config/layout';

import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for 0. Decorative: the enclosing control's label states the count. */
export function CountBadge({ count, style }: CountBadgeProps): ReactElement | null {
  if (count === 0) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <AppText variant="tab" color="onAccent" maxFontSizeMultiplier={1.2}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.accent,
  },
});
