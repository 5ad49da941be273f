import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../config/colors';
import { ActionGradient } from '../ActionGradient';

const MIN_HEIGHT = 4;

interface ChartBarProps {
  value: number;
  /** The value that reaches `maxHeight`. */
  maxValue: number;
  maxHeight: number;
  width: number;
  isHighlighted: boolean;
}

export function ChartBar({
  value,
  maxValue,
  maxHeight,
  width,
  isHighlighted,
}: ChartBarProps): ReactElement {
  const height = Math.max(MIN_HEIGHT, (value / (maxValue || 1)) * maxHeight);
  return (
    <View style={[styles.bar, { width, height, borderRadius: width / 3 }]}>
      {isHighlighted && <ActionGradient isVertical />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { overflow: 'hidden', backgroundColor: colors.strongBorder },
});
