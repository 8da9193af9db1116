import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { IconDisc } from '@/ui/Icon';
import { MIN_TARGET_SIZE, PRESSED_OPACITY } from '@/ui/theme/metrics';
import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';

const TILE_SIZE = 90;

type Props = { photoIds: readonly string[]; onRemove(photoId: string): void };

export function PhotoTiles({ photoIds, onRemove }: Props) {
  const [openIndex, setOpenIndex] = useState<number>();
  return (
    <View style={styles.tiles}>
      {photoIds.map((photoId, index) => (
        <View key={photoId}>
          <Pressable
            role="button"
            aria-label={`View photo ${index + 1}`}
            onPress={() => setOpenIndex(index)}
            style={({ pressed }) => pressed && styles.pressed}
          >
            <PhotoThumbnail photoId={photoId} size={TILE_SIZE} />
          </Pressable>
          <Pressable
            role="button"
            aria-label={`Remove photo ${index + 1}`}
            onPress={() => onRemove(photoId)}
            style={({ pressed }) => [styles.removeButton, pressed && styles.pressed]}
          >
            <IconDisc name="close" size={26} color="secondaryText" />
          </Pressable>
        </View>
      ))}
      {openIndex !== undefined && (
        <PhotoViewer
          photoIds={photoIds}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  pressed: { opacity: PRESSED_OPACITY },
  removeButton: {
    position: 'absolute',
    top: -12,
    right: -12,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
