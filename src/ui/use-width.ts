import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The width of the view that is given `onLayout`; 0 before its first layout. */
export function useWidth(): { width: number; onLayout: (event: LayoutChangeEvent) => void } {
  const [width, setWidth] = useState(0);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A browser reports 0 for a hidden screen, whose drawing should stay as it is.
    if (layout.width > 0) setWidth(Math.floor(layout.width));
  }

  return { width, onLayout };
}
