import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export const DRAG_DELAY_MS = 300;
const DRAGGED_SCALE = 1.06;

interface DraggableTileProps {
  /** The tile glides here whenever it is not being dragged. */
  position: { left: number; top: number };
  isDragged: boolean;
  isDisabled: boolean;
  /** Called with the tile's position when a drag starts and as it moves. */
  onDrag(left: number, top: number): void;
  onDrop(): void;
  children: ReactNode;
}

/** An absolutely positioned tile that follows the finger after a long press. */
export function DraggableTile(props: DraggableTileProps): ReactElement {
  const { position, isDragged, isDisabled, onDrag, onDrop, children } = props;
  const left = useSharedValue(position.left);
  const top = useSharedValue(position.top);

  useEffect(() => {
    if (!isDragged) {
      left.set(withTiming(position.left));
      top.set(withTiming(position.top));
    }
  }, [isDragged, position.left, position.top, left, top]);

  const pan = Gesture.Pan()
    .enabled(!isDisabled)
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart(() => scheduleOnRN(onDrag, left.get(), top.get()))
    .onChange(event => {
      left.set(left.get() + event.changeX);
      top.set(top.get() + event.changeY);
      scheduleOnRN(onDrag, left.get(), top.get());
    })
    .onEnd(() => scheduleOnRN(onDrop));

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: left.get() },
      { translateY: top.get() },
      { scale: isDragged ? DRAGGED_SCALE : 1 },
    ],
  }));

  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={[styles.tile, isDragged && styles.dragged, animatedStyle]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', left: 0, top: 0 },
  dragged: { zIndex: 1 },
});
