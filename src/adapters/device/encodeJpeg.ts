import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { MAX_PHOTO_SIZE_BYTES, MAX_THUMBNAIL_SIZE_BYTES } from '@/services/photoPicker';
import { deleteIfExists } from './fileStore';

type Encoding = { maxEdgePx: number; quality: number };

/** `encodings` are tried in order until the result is smaller than `maxSizeBytes`. */
type JpegFormat = { maxSizeBytes: number; encodings: Encoding[] };

export const PHOTO_FORMAT: JpegFormat = {
  maxSizeBytes: MAX_PHOTO_SIZE_BYTES,
  encodings: [
    { maxEdgePx: 2048, quality: 0.7 },
    { maxEdgePx: 1600, quality: 0.6 },
    { maxEdgePx: 1024, quality: 0.5 },
  ],
};

export const THUMBNAIL_FORMAT: JpegFormat = {
  maxSizeBytes: MAX_THUMBNAIL_SIZE_BYTES,
  encodings: [
    { maxEdgePx: 360, quality: 0.6 },
    { maxEdgePx: 240, quality: 0.5 },
  ],
};

/** Encodes the image from its pixels, which discards its metadata, including the location. */
export async function encodeJpeg(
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
