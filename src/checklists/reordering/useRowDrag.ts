import { useCallback, useEffect, useMemo, useRef, useState, type ComponentProps } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useHaptics } from '@/ui/hooks/useHaptics';
import type { FormBody } from '@/ui/ScrollBody';
import {
  calculateDragLayout,
  calculateNextScrollY,
  type Drag,
  type Viewport,
} from './dragGeometry';

export type ScrollControl = {
  bodyProps: Omit<ComponentProps<typeof FormBody>, 'children'>;
  getViewport(): Viewport;
  scrollTo(y: number): void;
  revealFocusedInput(): void;
};

/** Reads and scrolls the `FormBody` that receives `bodyProps`. */
export function useScrollControl(): ScrollControl {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const viewportRef = useRef<Viewport>({ scrollY: 0, height: 0, contentHeight: 0 });

  return useMemo(
    () => ({
      bodyProps: {
        scrollRef,
        onScroll({ nativeEvent }) {
          viewportRef.current.scrollY = nativeEvent.contentOffset.y;
        },
        onLayout({ nativeEvent }) {
          viewportRef.current.height = nativeEvent.layout.height;
        },
        onContentSizeChange(_width, height) {
          viewportRef.current.contentHeight = height;
        },
      },
      getViewport: () => ({ ...viewportRef.current }),
      scrollTo: (y) => scrollRef.current?.scrollTo({ y, animated: false }),
      revealFocusedInput: () => scrollRef.current?.assureFocusedInputVisible(),
    }),
    [],
  );
}

export type RowDragOptions<Item> = {
  items: readonly Item[];
  scrollControl: ScrollControl;
  /** Must not reject. The row stays where it was dropped until this resolves. */
  onMove(item: Item, toIndex: number): Promise<void>;
};

export function useRowDrag<Item extends { id: string }>({
  items,
  scrollControl,
  onMove,
}: RowDragOptions<Item>) {
  type ItemDrag = Drag & { items: readonly Item[] };

  const playHaptic = useHaptics();
  const heightsRef = useRef(new Map<string, number>());
  // Gesture events can arrive faster than renders, so their handlers read the ref.
  const dragRef = useRef<ItemDrag | null>(null);
  const [lastDrag, setLastDrag] = useState<ItemDrag | null>(null);
  // The render that shows a new order must also remove the offsets, or the rows would flicker.
  const drag = lastDrag?.items === items ? lastDrag : null;
  const scrollY = drag?.scrollY;
  const nextScrollY = drag ? calculateNextScrollY(drag) : undefined;

  const setDrag = useCallback((nextDrag: ItemDrag | null) => {
    dragRef.current = nextDrag;
    setLastDrag(nextDrag);
  }, []);

  useEffect(() => {
    if (nextScrollY === undefined || nextScrollY === scrollY) return;
    const frameId = requestAnimationFrame(() => {
      scrollControl.scrollTo(nextScrollY);
      if (dragRef.current) setDrag({ ...dragRef.current, scrollY: nextScrollY });
    });
    return () => cancelAnimationFrame(frameId);
  }, [scrollY, nextScrollY, scrollControl, setDrag]);

  function setRowHeight(id: string, height: number) {
    heightsRef.current.set(id, height);
  }

  function startDrag(fromIndex: number) {
    const rowHeights = items.map(({ id }) => heightsRef.current.get(id) ?? 0);
    const initialViewport = scrollControl.getViewport();
    const position = { translationY: 0, scrollY: initialViewport.scrollY };
    setDrag({ items, fromIndex, rowHeights, initialViewport, ...position });
    playHaptic('impact');
  }

  function moveDrag(translationY: number) {
    if (dragRef.current) setDrag({ ...dragRef.current, translationY });
  }

  async function endDrag(item: Item, isDropped: boolean) {
    const finishedDrag = dragRef.current;
    dragRef.current = null;
    if (isDropped && finishedDrag?.items === items) {
      await onMove(item, calculateDragLayout(finishedDrag).toIndex);
    }
    setLastDrag(dragRef.current);
  }

  return {
    draggedIndex: drag?.fromIndex,
    rowOffsets: drag ? calculateDragLayout(drag).rowOffsets : [],
    setRowHeight,
    startDrag,
    moveDrag,
    endDrag,
  };
}
