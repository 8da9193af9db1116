import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '@/ui/Icon';
import { CARD_RADIUS, useTheme } from '@/ui/theme';
import { usePhotoFile } from '../hooks/usePhotoFile';
import type { PhotoFile } from '../loadPhoto';
import type { PhotoVariant } from '../photoPaths';

/** A photo that is loading has no icon, which would only flash before a local file appears. */
function getPlaceholderIcon(file: PhotoFile): IconName | undefined {
  if (file.status === 'absent') return 'image-sync-outline';
  if (file.status !== 'failed') return undefined;
  return file.failure === 'offline' ? 'cloud-off-outline' : 'image-broken-variant';
}

type Props = {
  photoId: string;
  size?: number;
  variant?: PhotoVariant;
  contentFit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
};

/** A photo, cropped by default. The control that contains it carries the accessibility label. */
export function PhotoThumbnail({
  photoId,
  size = 48,
  variant = 'thumbnail',
  contentFit,
  style,
}: Props) {
  const { colors } = useTheme();
  const { file } = usePhotoFile(photoId, variant);
  if (variant === 'original' && file.status !== 'ready') {
    // The thumbnail arrives sooner, and is often on a phone that has no signal for the original.
    return <PhotoThumbnail photoId={photoId} size={size} contentFit={contentFit} style={style} />;
  }
  const icon = getPlaceholderIcon(file);
  return (
    <View
      style={[styles.frame, { width: size, height: size, backgroundColor: colors.fill }, style]}
    >
      {file.status === 'ready' && (
        <Image
          testID="photo"
          source={{ uri: file.uri }}
          contentFit={contentFit}
          recyclingKey={photoId}
          // A copy in the disk cache would outlast the photo's deletion.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {icon && <Icon name={icon} color="secondaryText" />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
  },
});
