import { type ReactElement, type Ref, useLayoutEffect, useRef } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  index: number;
  ref?: Ref<View>;
}

/**
 * Drops a layout event that arrives after the cell was unmounted or recycled. FlashList throws on
 * such an event when the list has shrunk below the cell's former index.
 */
export function ListCell({ index, onLayout, ...viewProps }: ListCellProps): ReactElement {
  const mountedIndexRef = useRef<number | null>(null);
  useLayoutEffect(() => {
    mountedIndexRef.current = index;
    return () => {
      mountedIndexRef.current = null;
    };
  }, [index]);

  function handleLayout(event: LayoutChangeEvent): void {
    if (mountedIndexRef.current === index) {
      onLayout?.(event);
    }
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}
