import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that shrinks and dims while pressed. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.85 },
  scaled: { transform: [{ scale: 0.97 }] },
});
