import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface StackProps extends ViewProps {
  gap?: number;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...props }: StackProps): ReactElement {
  return <View style={[{ gap }, isFlexible && styles.flexible, style]} {...props} />;
}

/** Lays out its children horizontally, centered on the cross axis. */
export function Row({
  gap = 8,
  isWrapping,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }): ReactElement {
  return <Column gap={gap} style={[styles.row, isWrapping && styles.wrapping, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1 },
});
