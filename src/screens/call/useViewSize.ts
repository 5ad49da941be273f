import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '../../utils/videoGeometry';

/** Returns the size of the view that receives the callback as `onLayout`. */
export function useViewSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return [size, ({ nativeEvent: { layout } }) => setSize(layout)];
}
