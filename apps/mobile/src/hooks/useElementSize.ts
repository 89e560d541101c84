import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface ElementSize {
  width: number;
  height: number;
}

/** A view's size (zero before the first layout) and the `onLayout` handler that measures it. */
export function useElementSize(): [ElementSize, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // The browser reports a zero size for views on a hidden screen.
    if (width === 0 && height === 0) return;
    setSize((previous) =>
      previous.width === width && previous.height === height ? previous : { width, height },
    );
  }, []);
  return [size, handleLayout];
}
