import { useMemo, useRef, type ComponentProps } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { FormBody } from '@/ui/ScrollBody';
import type { Viewport } from './dragGeometry';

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
