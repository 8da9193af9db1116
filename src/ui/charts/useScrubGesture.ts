import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

const DRAG_THRESHOLD = 6;
const HOLD_DURATION_MS = 200;

/** Tracks a horizontal drag or a hold. A vertical drag is left to the sheet and its scroll view. */
export function useScrubGesture(isEnabled: boolean) {
  const [touchX, setTouchX] = useState<number | null>(null);

  const gesture = useMemo(() => {
    const createPan = () =>
      Gesture.Pan()
        .enabled(isEnabled)
        .runOnJS(true)
        .onStart((event) => setTouchX(event.x))
        .onUpdate((event) => setTouchX(event.x))
        .onEnd(() => setTouchX(null));
    return Gesture.Race(
      createPan()
        .withTestId('chart-scrub')
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]),
      createPan().activateAfterLongPress(HOLD_DURATION_MS),
    );
  }, [isEnabled]);

  return { gesture, touchX };
}
