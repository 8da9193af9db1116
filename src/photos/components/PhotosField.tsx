import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PhotoSource } from '@/services/photoPicker';
import { useServices } from '@/services/ServicesContext';
import { Banner } from '@/ui/Banner';
import { Button, ButtonRow } from '@/ui/Button';
import { useAction } from '@/ui/hooks/useAction';
import { IconDisc } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { MIN_TARGET_SIZE, PRESSED_OPACITY } from '@/ui/theme';
import { DENIAL_TEXTS, type DraftPhoto } from '../draftPhotos';
import type { PhotoEditor } from '../hooks/usePhotoEditor';
import { useUploadState } from '../photoQueue';
import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';
import { UploadFailureBanner } from './UploadStatus';

const PENDING_MESSAGE = 'Saved on this phone. Photos upload when you have a signal.';

const TILE_SIZE = 90;

type TilesProps = { photoIds: readonly string[]; onRemove(photoId: string): void };

function PhotoTiles({ photoIds, onRemove }: TilesProps) {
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

type Props = { photos: PhotoEditor; title?: string; onPick?(drafts: DraftPhoto[]): void };

/** A section of an editor, in which the user adds, views and removes photos. */
export function PhotosField({ photos, title, onPick }: Props) {
  const { photoIds, maxCount } = photos;
  const { links } = useServices();
  const uploadState = useUploadState(photoIds);
  const [deniedSource, setDeniedSource] = useState<PhotoSource>();
  const canAddPhoto = maxCount === 1 || photoIds.length < maxCount;

  async function pickPhotos(source: PhotoSource) {
    const result = await photos.pickPhotos(source);
    setDeniedSource(result === 'denied' ? source : undefined);
    if (result !== 'denied') onPick?.(result);
  }

  const camera = useAction('Couldn’t take the photo', () => pickPhotos('camera'));
  const library = useAction('Couldn’t add the photo', () => pickPhotos('library'));
  const settings = useAction('Couldn’t open Settings', () => links.openAppSettings());

  return (
    <Section
      title={title ?? (maxCount === 1 ? 'Photo' : 'Photos')}
      variant="padded"
      footer={uploadState === 'pending' ? PENDING_MESSAGE : undefined}
    >
      {photoIds.length > 0 && <PhotoTiles photoIds={photoIds} onRemove={photos.removePhoto} />}
      {canAddPhoto ? (
        <ButtonRow>
          <Button
            variant="secondary"
            icon="camera"
            label="Camera"
            isPending={camera.isPending}
            isDisabled={library.isPending}
            onPress={camera.runAction}
          />
          <Button
            variant="secondary"
            icon="image-multiple"
            label="Library"
            isPending={library.isPending}
            isDisabled={camera.isPending}
            onPress={library.runAction}
          />
        </ButtonRow>
      ) : (
        <Text variant="caption">{`That’s all ${maxCount} photos. Remove one to add another.`}</Text>
      )}
      {deniedSource && (
        <Banner
          {...DENIAL_TEXTS[deniedSource]}
          severity="warning"
          action={{ label: 'Open Settings', onPress: settings.runAction }}
        />
      )}
      <UploadFailureBanner photoIds={photoIds} />
    </Section>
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
