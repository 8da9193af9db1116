import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

// Fits the narrowest phone. It applies only until the first layout.
const INITIAL_WIDTH = 256;

export function useChartWidth() {
  const [width, setWidth] = useState(INITIAL_WIDTH);
  return {
    width,
    onLayout: (event: LayoutChangeEvent) => setWidth(event.nativeEvent.layout.width),
  };
}
