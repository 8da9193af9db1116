import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { parseExifTags } from '@domain/photoMetadata';
import type { PhotoPicker, PhotoSource } from '@/services/photoPicker';
import { encodeJpeg, PHOTO_FORMAT, THUMBNAIL_FORMAT } from './encodeJpeg';
import { deleteIfExists } from './fileStore';

export function createPhotoPicker(): PhotoPicker {
  return {
    async pickPhotos(source, maxCount) {
      // The system's library picker runs outside the app and needs no permission.
      if (source === 'camera') {
        const permission = await ImagePicker.requestCameraPermissionsAsync();
        if (!permission.granted) return { status: 'denied' };
      }

      const result = await launchPicker(source, maxCount);
      if (result.canceled) return { status: 'cancelled' };

      try {
        // Android's fallback picker ignores `selectionLimit`.
        const assets = result.assets.slice(0, maxCount);
        // One at a time, because a decoded photo takes 50 MB or more.
        const jpegs: Uint8Array[] = [];
        for (const { uri } of assets) {
          jpegs.push(await encodeJpeg(uri, PHOTO_FORMAT));
        }
        const metadata = assets.map(({ exif }) => parseExifTags(exif ?? {}));
        return { status: 'picked', jpegs, metadata };
      } finally {
        result.assets.forEach(deleteCachedCopy);
      }
    },
    createThumbnail: (uri) => encodeJpeg(uri, THUMBNAIL_FORMAT),
  };
}

function launchPicker(source: PhotoSource, maxCount: number) {
  return source === 'camera'
    ? ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
    : ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        exif: true,
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      });
}

/** A `file:` URI is the picker's copy in the app's cache. Any other URI is the user's original. */
function deleteCachedCopy({ uri }: ImagePicker.ImagePickerAsset) {
  if (uri.startsWith('file:')) deleteIfExists(new File(uri));
}
