import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { PhotoThumbnail } from '@/photos/components/PhotoThumbnail';
import { PhotoViewer } from '@/photos/components/PhotoViewer';
import { UploadBadge } from '@/photos/components/UploadBadge';
import { PRESSED_OPACITY } from '@/ui/theme/metrics';

export function BoatPhoto({ photoId }: { photoId: string }) {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="View boat photo"
        onPress={() => setIsViewerOpen(true)}
        style={({ pressed }) => [styles.button, pressed && { opacity: PRESSED_OPACITY }]}
      >
        <PhotoThumbnail photoId={photoId} variant="original" style={styles.photo} />
        <UploadBadge photoIds={[photoId]} />
      </Pressable>
      {isViewerOpen && <PhotoViewer photoIds={[photoId]} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { gap: 8 }, photo: { width: '100%', height: 180 } });
