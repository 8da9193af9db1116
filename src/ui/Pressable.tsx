import { useId } from 'react';
import {
  // eslint-disable-next-line no-restricted-imports -- This is the wrapper that the rule requires.
  Pressable as NativePressable,
  type GestureResponderEvent,
  type PressableProps,
} from 'react-native';
import { MIN_TARGET_SIZE } from './theme';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = MIN_TARGET_SIZE / 2;

let previousTap: { controlKey: string; x: number; y: number; timeMs: number } | undefined;

/** Returns false for the second half of a double tap that began on another control. */
function acceptTap(controlKey: string, event: GestureResponderEvent | undefined): boolean {
  // A press by a screen reader or a keyboard has no position.
  if (!event?.nativeEvent?.pageX) return true;
  const { pageX: x, pageY: y } = event.nativeEvent;
  const isSecondTapOnOtherControl =
    previousTap !== undefined &&
    previousTap.controlKey !== controlKey &&
    Math.abs(event.timeStamp - previousTap.timeMs) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(x - previousTap.x, y - previousTap.y) < DOUBLE_TAP_RADIUS;
  if (!isSecondTapOnOtherControl) previousTap = { controlKey, x, y, timeMs: event.timeStamp };
  return !isSecondTapOnOtherControl;
}

/**
 * The base of every control. It ignores the second tap of a double tap if the first one put it
 * under the finger, by moving a row, opening a screen or changing its label.
 */
export function Pressable({ onPress, ...props }: PressableProps) {
  const controlKey = `${useId()} ${props['aria-label']}`;

  function handlePress(event: GestureResponderEvent) {
    if (acceptTap(controlKey, event)) onPress?.(event);
  }

  return <NativePressable {...props} onPress={onPress && handlePress} />;
}
