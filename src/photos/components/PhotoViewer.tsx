import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRecord } from '@/store/useRecords';
import { FAILURE_MESSAGES } from '@/ui/errorText';
import { FloatingButton } from '@/ui/Floating';
import { Sheet } from '@/ui/Sheet';
import { EmptyState, ErrorState, LoadingState } from '@/ui/States';
import { SCREEN_MARGIN, useTheme } from '@/ui/theme';
import { usePhotoFile } from '../hooks/usePhotoFile';
import { ZoomablePhoto } from './ZoomablePhoto';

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
});
