import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Measures the view that receives `onLayout`. `width` is 0 until its first layout. */
export function useLayoutWidth(): { width: number; onLayout: (event: LayoutChangeEvent) => void } {
  const [width, setWidth] = useState(0);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is covered by another can report a width of 0.
    if (layout.width > 0) {
      setWidth(layout.width);
    }
  }

  return { width, onLayout };
}
