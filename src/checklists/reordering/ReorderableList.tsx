import { type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Icon } from '@/ui/Icon';
import { Separator } from '@/ui/Section';
import { CARD_RADIUS, useTheme } from '@/ui/theme';
import { useRowDrag, type RowDragOptions } from './useRowDrag';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

const SHIFT_DURATION_MS = 150;

type DragHandleProps = {
  label: string;
  /** Read by screen readers, such as "3 of 12". */
  positionText: string;
  onStart(): void;
  onUpdate(translationY: number): void;
  /** `isDropped` is false if the system cancelled the gesture. */
  onEnd(isDropped: boolean): void;
  onStep(indexChange: -1 | 1): void;
};

function DragHandle({ label, positionText, onStart, onUpdate, onEnd, onStep }: DragHandleProps) {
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

type Props<Item> = RowDragOptions<Item> & { renderItem(item: Item): ReactNode };

/** Rows of any height, each with a drag handle. */
export function ReorderableList<Item extends { id: string; text: string }>({
  items,
  scrollControl,
  onMove,
  renderItem,
}: Props<Item>) {
  const { colors } = useTheme();
  const { draggedIndex, rowOffsets, setRowHeight, startDrag, moveDrag, endDrag } = useRowDrag({
    items,
    scrollControl,
    onMove,
  });
  // A drag renders this list on every frame. Outside the loop below, the compiler caches these.
  const contents = items.map(renderItem);
  const formatPosition = (index: number) => `${index + 1} of ${items.length}`;

  async function stepItem(item: Item, toIndex: number) {
    if (toIndex < 0 || toIndex >= items.length) return;
    await onMove(item, toIndex);
    AccessibilityInfo.announceForAccessibility(formatPosition(toIndex));
  }

  return items.map((item, index) => {
    const isDragged = index === draggedIndex;
    const isShifting = draggedIndex !== undefined && !isDragged;
    return (
      <Animated.View
        key={item.id}
        onLayout={({ nativeEvent }) => setRowHeight(item.id, nativeEvent.layout.height)}
        style={[
          isDragged && [
            styles.dragged,
            { backgroundColor: colors.grouped, outlineColor: colors.action },
          ],
          {
            transform: [{ translateY: rowOffsets[index] ?? 0 }],
            transitionProperty: 'transform',
            transitionDuration: isShifting ? SHIFT_DURATION_MS : 0,
          },
        ]}
      >
        {index > 0 && <Separator />}
        <View style={styles.row}>
          <View style={styles.content}>{contents[index]}</View>
          <DragHandle
            label={`Reorder ${item.text}`}
            positionText={formatPosition(index)}
            onStart={() => startDrag(index)}
            onUpdate={moveDrag}
            onEnd={(isDropped) => endDrag(item, isDropped)}
            onStep={(indexChange) => stepItem(item, index + indexChange)}
          />
        </View>
      </Animated.View>
    );
  });
}

const styles = StyleSheet.create({
  handle: { width: 52, alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row' },
  content: { flex: 1 },
  dragged: {
    zIndex: 1,
    borderRadius: CARD_RADIUS,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -2,
  },
});
