import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon } from '@/ui/Icon';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

type Props = {
  label: string;
  /** Read by screen readers, such as "3 of 12". */
  positionText: string;
  onStart(): void;
  onUpdate(translationY: number): void;
  /** `isDropped` is false if the system cancelled the gesture. */
  onEnd(isDropped: boolean): void;
  onStep(indexChange: -1 | 1): void;
};

export function DragHandle({ label, positionText, onStart, onUpdate, onEnd, onStep }: Props) {
  // With no minimum distance, the pan activates before the scroll view and the sheet reach their
  // own thresholds. A touch anywhere else on the row still scrolls or dismisses.
  const pan = Gesture.Pan()
    .withTestId(label)
    .minDistance(0)
    .runOnJS(true)
    .onStart(() => onStart())
    .onUpdate((event) => onUpdate(event.translationY))
    .onEnd((_event, isDropped) => onEnd(isDropped));

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        collapsable={false}
        aria-label={label}
        aria-valuetext={positionText}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        style={styles.handle}
      >
        <Icon name="drag-horizontal-variant" color="secondaryText" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { width: 52, alignItems: 'center', justifyContent: 'center' },
});
