import { useState } from 'react';
import type { PhotoSource } from '@/services/photoPicker';
import { useAppStore } from '@/store/StoreContext';
import { Banner } from '@/ui/Banner';
import { Button, ButtonRow } from '@/ui/Button';
import { useAction } from '@/ui/hooks/useAction';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import type { PhotoEditor } from '../hooks/usePhotoEditor';
import { useUploadState } from '../hooks/useUploadState';
import { retryUploads } from '../photoQueue';
import { PhotoTiles } from './PhotoTiles';

const DENIAL_TEXTS = {
  camera: {
    title: 'Camera access is off',
    message: 'To take a photo, open Settings and allow Saltmark to use the camera.',
  },
  library: {
    title: 'Photo access is off',
    message: 'To choose a photo, open Settings and allow Saltmark to use your photos.',
  },
};

const PENDING_MESSAGE = 'Saved on this phone. Photos upload when you have a signal.';

/** A section of an editor, in which the user adds, views and removes photos. */
export function PhotosField({ photos }: { photos: PhotoEditor }) {
  const { photoIds, maxCount } = photos;
  const store = useAppStore();
  const { photoPicker, links } = store.services;
  const uploadState = useUploadState(photoIds);
  const [deniedSource, setDeniedSource] = useState<PhotoSource>();
  const availableCount = maxCount === 1 ? 1 : maxCount - photoIds.length;

  async function pickPhotos(source: PhotoSource) {
    const result = await photoPicker.pickPhotos(source, availableCount);
    setDeniedSource(result.status === 'denied' ? source : undefined);
    if (result.status !== 'picked') return;
    for (const jpeg of result.jpegs) await photos.addPhoto(jpeg);
  }

  const camera = useAction('Couldn’t take the photo', () => pickPhotos('camera'));
  const library = useAction('Couldn’t add the photo', () => pickPhotos('library'));
  const settings = useAction('Couldn’t open Settings', () => links.openAppSettings());
  const retry = useAction('Couldn’t retry the upload', () => retryUploads(store, photoIds));

  return (
    <Section
      title={maxCount === 1 ? 'Photo' : 'Photos'}
      variant="padded"
      footer={uploadState === 'pending' ? PENDING_MESSAGE : undefined}
    >
      {photoIds.length > 0 && <PhotoTiles photoIds={photoIds} onRemove={photos.removePhoto} />}
      {availableCount > 0 ? (
        <ButtonRow>
          <Button
            variant="secondary"
            icon="camera"
            label="Camera"
            isPending={camera.isPending}
            isDisabled={library.isPending}
            onPress={camera.run}
          />
          <Button
            variant="secondary"
            icon="image-multiple"
            label="Library"
            isPending={library.isPending}
            isDisabled={camera.isPending}
            onPress={library.run}
          />
        </ButtonRow>
      ) : (
        <Text variant="caption">{`That’s all ${maxCount} photos. Remove one to add another.`}</Text>
      )}
      {deniedSource && (
        <Banner
          {...DENIAL_TEXTS[deniedSource]}
          severity="warning"
          action={{ label: 'Open Settings', onPress: settings.run }}
        />
      )}
      {uploadState === 'failed' && (
        <Banner
          severity="warning"
          title="Upload failed"
          message="A photo is saved only on this phone. Try again with a stronger signal."
          action={{ label: 'Retry Upload', onPress: retry.run }}
        />
      )}
    </Section>
  );
}
