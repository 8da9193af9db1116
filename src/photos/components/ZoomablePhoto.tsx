import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

type Props = { uri: string; label: string; onSwipe(indexOffset: number): void };

/** A pinch or a double tap zooms. A drag pans a zoomed photo, and is otherwise a swipe. */
export function ZoomablePhoto({ uri, label, onSwipe }: Props) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  const clampOffset = (x: number, y: number, currentScale: number) => {
    'worklet';
    const overflow = (currentScale - 1) / 2;
    return {
      x: clamp(x, -width * overflow, width * overflow),
      y: clamp(y, -height * overflow, height * overflow),
    };
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE)));
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offset.set(clampOffset(offset.get().x + changeX, offset.get().y + changeY, scale.get()));
    })
    .onEnd(({ translationX }, isComplete) => {
      const isSwipe =
        isComplete && scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE;
      if (isSwipe) scheduleOnRN(onSwipe, -Math.sign(translationX));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get().x, offset.get().y, scale.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View accessible role="img" aria-label={label} style={styles.frame}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            source={{ uri }}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: 'black' },
});
