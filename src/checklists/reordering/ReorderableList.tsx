import { useMemo, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Separator } from '@/ui/Section';
import { CARD_RADIUS, useTheme } from '@/ui/theme';
import { DragHandle } from './DragHandle';
import { useRowDrag, type RowDragOptions } from './useRowDrag';

const SHIFT_DURATION_MS = 150;

type Props<Item> = RowDragOptions<Item> & { renderItem(item: Item): ReactNode };

/** Rows of any height, each with a drag handle. */
export function ReorderableList<Item extends { id: string; text: string }>({
  renderItem,
  ...options
}: Props<Item>) {
  const { items, onMove } = options;
  const { colors } = useTheme();
  const { draggedIndex, rowOffsets, setRowHeight, startDrag, moveDrag, endDrag } =
    useRowDrag(options);
  // A drag renders this list on every frame. The rows' contents are reused.
  const contents = useMemo(() => items.map(renderItem), [items, renderItem]);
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
