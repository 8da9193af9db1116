import { Image } from 'expo-image';
import { useState } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useRecord } from '@/store/useRecords';
import { FAILURE_MESSAGES } from '@/ui/errorText';
import { FloatingButton } from '@/ui/Floating';
import { Sheet } from '@/ui/Sheet';
import { EmptyState, ErrorState, LoadingState } from '@/ui/States';
import { SCREEN_MARGIN, useTheme } from '@/ui/theme';
import { usePhotoFile } from '../hooks/usePhotoFile';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

type ZoomProps = { uri: string; label: string; onSwipe(indexOffset: number): void };

/** A pinch or a double tap zooms. A drag pans a zoomed photo, and is otherwise a swipe. */
function ZoomablePhoto({ uri, label, onSwipe }: ZoomProps) {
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

type PageProps = { photoId: string; label: string; onSwipe(indexOffset: number): void };

function PhotoPage({ photoId, ...photoProps }: PageProps) {
  const { file, retryLoad } = usePhotoFile(photoId, 'original');
  switch (file.status) {
    case 'ready':
      return <ZoomablePhoto {...photoProps} uri={file.uri} />;
    case 'loading':
      return <LoadingState label="Loading photo…" />;
    case 'absent':
      return (
        <EmptyState
          icon="image-sync-outline"
          title="Not uploaded yet"
          message="Open Saltmark with a signal on the phone that took this photo."
        />
      );
    case 'failed':
      return (
        <ErrorState
          title="Couldn’t download this photo"
          message={FAILURE_MESSAGES[file.failure]}
          onRetry={retryLoad}
        />
      );
  }
}

type Props = { photoIds: readonly string[]; initialIndex?: number; onClose(): void };

/** Shows photos full screen. Mount it to open it. */
export function PhotoViewer({ photoIds, initialIndex = 0, onClose }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const photoId = photoIds[index];
  const isUploaded = useRecord('photos', photoId)?.remoteHandle !== undefined;
  const photoCount = photoIds.length;
  const title = photoCount > 1 ? `Photo ${index + 1} of ${photoCount}` : 'Photo';
  const moveIndex = (offset: number) => setIndex((index + offset + photoCount) % photoCount);

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      backdropColor={colors.page}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <Sheet
          isFullScreen
          title={title}
          subtitle={isUploaded ? 'Uploaded' : 'Not uploaded yet'}
          onClose={onClose}
        >
          {photoId !== undefined && (
            <PhotoPage key={photoId} photoId={photoId} label={title} onSwipe={moveIndex} />
          )}
          {photoCount > 1 && (
            <View style={[styles.arrows, { bottom: insets.bottom + SCREEN_MARGIN }]}>
              <FloatingButton
                icon="chevron-left"
                label="Previous photo"
                onPress={() => moveIndex(-1)}
              />
              <FloatingButton
                icon="chevron-right"
                label="Next photo"
                onPress={() => moveIndex(1)}
              />
            </View>
          )}
        </Sheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  arrows: { position: 'absolute', alignSelf: 'center', flexDirection: 'row', gap: 32 },
  frame: { flex: 1, overflow: 'hidden', backgroundColor: 'black' },
});
