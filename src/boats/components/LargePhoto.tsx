import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { PhotoThumbnail } from '@/photos/components/PhotoThumbnail';
import { PhotoViewer } from '@/photos/components/PhotoViewer';
import { UploadBadge } from '@/photos/components/UploadStatus';
import { Pressable } from '@/ui/Pressable';
import { PRESSED_OPACITY } from '@/ui/theme';

type Props = {
  photoId: string;
  accessibilityLabel: string;
  height: number;
  contentFit?: 'cover' | 'contain';
};

/** A photo as wide as the sheet. A tap opens it full screen. */
export function LargePhoto({ photoId, accessibilityLabel, height, contentFit }: Props) {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        onPress={() => setIsViewerOpen(true)}
        style={({ pressed }) => [styles.button, pressed && { opacity: PRESSED_OPACITY }]}
      >
        <PhotoThumbnail
          photoId={photoId}
          variant="original"
          contentFit={contentFit}
          style={{ width: '100%', height }}
        />
        <UploadBadge photoIds={[photoId]} />
      </Pressable>
      {isViewerOpen && <PhotoViewer photoIds={[photoId]} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { gap: 8 } });
