import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { gradients } from '../config/colors';

/** Fills its parent, behind the parent's later children. The parent clips it. */
export function ActionGradient({ isVertical }: { isVertical?: boolean }): ReactElement {
  return (
    <LinearGradient
      colors={gradients.action}
      start={{ x: 0, y: 0 }}
      end={isVertical ? { x: 0, y: 1 } : { x: 1, y: 0 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
