import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors } from '../config/colors';
import { GUTTER, radii } from '../config/layout';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** A screen reader treats a pressable card as one element, so it must hold no other control. */
  onPress?(): void;
  /** Removes the vertical padding and the gap, for a group of ListRows. */
  isList?: boolean;
}

export function Card({ onPress, isList, style, ...props }: CardProps): ReactElement {
  const cardStyle = [styles.card, isList && styles.list, style];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 12,
    padding: GUTTER,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  list: { gap: 0, paddingVertical: 2 },
});
