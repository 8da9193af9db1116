import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

// Fits the narrowest phone. It applies only until the first layout.
const INITIAL_WIDTH = 256;

export function useChartWidth() {
  const [width, setWidth] = useState(INITIAL_WIDTH);
  return {
    width,
    onLayout: (event: LayoutChangeEvent) => setWidth(event.nativeEvent.layout.width),
  };
}

const DRAG_THRESHOLD = 6;
const LONG_PRESS_DURATION_MS = 200;

type ScrubOptions = {
  testId: string;
  isEnabled?: boolean;
  /** Receives the offset of a tap, or that at which a drag or a hold ended. */
  onSelect?(x: number): void;
};

/** Tracks a horizontal drag or a hold. A vertical drag is left to the sheet and its scroll view. */
export function useScrubGesture({ testId, isEnabled = true, onSelect }: ScrubOptions) {
  const [touchX, setTouchX] = useState<number | null>(null);

  function endGesture({ x }: { x: number }, isCompleted: boolean) {
    setTouchX(null);
    if (isCompleted) onSelect?.(x);
  }
  const createPan = () =>
    Gesture.Pan()
      .enabled(isEnabled)
      .runOnJS(true)
      .onStart((event) => setTouchX(event.x))
      .onUpdate((event) => setTouchX(event.x))
      .onEnd(endGesture);
  const gesture = Gesture.Race(
    createPan()
      .withTestId(testId)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]),
    createPan().activateAfterLongPress(LONG_PRESS_DURATION_MS),
    Gesture.Tap()
      .enabled(onSelect !== undefined)
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .onEnd(endGesture),
  );

  return { gesture, touchX };
}
