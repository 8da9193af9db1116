import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { parseExifTags } from '@domain/photoMetadata';
import {
  MAX_PHOTO_SIZE_BYTES,
  MAX_THUMBNAIL_SIZE_BYTES,
  type PhotoPicker,
  type PhotoSource,
} from '@/services/photoPicker';
import { deleteIfExists } from './fileStore';

type Encoding = { maxEdgePx: number; quality: number };

/** `encodings` are tried in order until the result is smaller than `maxSizeBytes`. */
type JpegFormat = { maxSizeBytes: number; encodings: Encoding[] };

const PHOTO_FORMAT: JpegFormat = {
  maxSizeBytes: MAX_PHOTO_SIZE_BYTES,
  encodings: [
    { maxEdgePx: 2048, quality: 0.7 },
    { maxEdgePx: 1600, quality: 0.6 },
    { maxEdgePx: 1024, quality: 0.5 },
  ],
};

const THUMBNAIL_FORMAT: JpegFormat = {
  maxSizeBytes: MAX_THUMBNAIL_SIZE_BYTES,
  encodings: [
    { maxEdgePx: 360, quality: 0.6 },
    { maxEdgePx: 240, quality: 0.5 },
  ],
};

/** Encodes the image from its pixels, which discards its metadata, including the location. */
async function encodeJpeg(
  sourceUri: string,
  { maxSizeBytes, encodings }: JpegFormat,
): Promise<Uint8Array> {
  // The decoded size includes the EXIF rotation; the size that the picker reports can be 0.
  const original = await renderImage(sourceUri);
  try {
    for (const encoding of encodings) {
      const jpeg = await encodeImage(original, encoding);
      if (jpeg.length < maxSizeBytes) return jpeg;
    }
    throw new Error(`No JPEG encoding of the photo is below ${maxSizeBytes} bytes`);
  } finally {
    original.release();
  }
}

async function encodeImage(original: ImageRef, { maxEdgePx, quality }: Encoding) {
  const scale = Math.min(1, maxEdgePx / Math.max(original.width, original.height));
  const resized = await renderImage(original, Math.round(original.width * scale));
  const { uri } = await resized
    .saveAsync({ format: SaveFormat.JPEG, compress: quality })
    .finally(() => resized.release());

  const file = new File(uri);
  return file.bytes().finally(() => deleteIfExists(file));
}

function renderImage(source: string | ImageRef, widthPx?: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  if (widthPx) context.resize({ width: widthPx });
  return context.renderAsync().finally(() => context.release());
}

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
