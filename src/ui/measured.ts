import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface Measured {
  /** 0 until the first layout. */
  width: number;
  height: number;
  onLayout(event: LayoutChangeEvent): void;
}

/** The size of a view, for drawings that must know it. */
export function useMeasured(): Measured {
  const [size, setSize] = useState({ width: 0, height: 0 });
  return {
    ...size,
    onLayout: ({ nativeEvent: { layout } }) => {
      // A screen further back is laid out at no size on the web. It keeps its drawing for its return.
      if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
    },
  };
}
