import { clampNumber } from '@domain/numbers';

const AUTO_SCROLL_MARGIN = 48;
const AUTO_SCROLL_STEP = 8;

export type Viewport = { scrollY: number; height: number; contentHeight: number };

/** A row drag in a list that starts at the top of its scroll view. */
export type Drag = {
  fromIndex: number;
  rowHeights: number[];
  initialViewport: Viewport;
  /** Distance that the finger has moved. */
  translationY: number;
  scrollY: number;
};

const sumHeights = (heights: number[]) => heights.reduce((total, height) => total + height, 0);

/** Returns the dragged row's edges and displacement. The row stays inside the list. */
function locateDraggedRow({ fromIndex, rowHeights, initialViewport, translationY, scrollY }: Drag) {
  const height = rowHeights[fromIndex] ?? 0;
  const initialTop = sumHeights(rowHeights.slice(0, fromIndex));
  const unclampedTop = initialTop + translationY + scrollY - initialViewport.scrollY;
  const top = clampNumber(unclampedTop, 0, sumHeights(rowHeights) - height);
  return { top, bottom: top + height, height, offset: top - initialTop };
}

/** A row gives way once the dragged row's leading edge has passed its center. */
export function calculateDragLayout(drag: Drag): { rowOffsets: number[]; toIndex: number } {
  const { fromIndex, rowHeights } = drag;
  const draggedRow = locateDraggedRow(drag);
  let toIndex = fromIndex;
  let rowTop = 0;

  const rowOffsets = rowHeights.map((height, index) => {
    const center = rowTop + height / 2;
    rowTop += height;
    if (index < fromIndex && draggedRow.top < center) {
      toIndex--;
      return draggedRow.height;
    }
    if (index > fromIndex && draggedRow.bottom > center) {
      toIndex++;
      return -draggedRow.height;
    }
    return index === fromIndex ? draggedRow.offset : 0;
  });
  return { rowOffsets, toIndex };
}

/** Returns the next frame's `scrollY`. It changes while the finger holds the row at an edge. */
export function calculateNextScrollY(drag: Drag): number {
  const { scrollY, translationY, initialViewport } = drag;
  const { top, bottom } = locateDraggedRow(drag);
  const maxScrollY = initialViewport.contentHeight - initialViewport.height;

  const isAtTop = translationY < 0 && top < scrollY + AUTO_SCROLL_MARGIN;
  const isAtBottom =
    translationY > 0 && bottom > scrollY + initialViewport.height - AUTO_SCROLL_MARGIN;
  if (!isAtTop && !isAtBottom) return scrollY;
  return clampNumber(scrollY + Math.sign(translationY) * AUTO_SCROLL_STEP, 0, maxScrollY);
}
