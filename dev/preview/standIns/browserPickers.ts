import exifr from 'exifr';
import { parseExifTags, type PhotoMetadata } from '@domain/photoMetadata';
import type { DocumentPicker, Sharing } from '@/services/files';
import type { PhotoPicker } from '@/services/photoPicker';
import { convertToDocument } from '../../fakes/fakePickers';

const PHOTO_WIDTH_PX = 1200;
const THUMBNAIL_WIDTH_PX = 360;
const JPEG_QUALITY = 0.7;

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function readBlob(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

async function convertToJpeg(image: Blob, widthPx: number): Promise<Uint8Array> {
  const bitmap = await createImageBitmap(image, { resizeWidth: widthPx });
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  return readBlob(await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }));
}

/** Gives the tags the form that a phone's picker reports, with positions in decimal degrees. */
export async function readPhotoMetadata(jpeg: Uint8Array): Promise<PhotoMetadata> {
  const tags = (await exifr.parse(jpeg, { reviveValues: false }).catch(() => undefined)) ?? {};
  return parseExifTags({ ...tags, GPSLatitude: tags.latitude, GPSLongitude: tags.longitude });
}

export const browserPhotoPicker: PhotoPicker = {
  async pickPhotos(_source, maxCount) {
    const files = (await chooseFiles('image/*', maxCount > 1)).slice(0, maxCount);
    if (files.length === 0) return { status: 'cancelled' };
    return {
      status: 'picked',
      jpegs: await Promise.all(files.map((file) => convertToJpeg(file, PHOTO_WIDTH_PX))),
      metadata: await Promise.all(files.map((file) => readBlob(file).then(readPhotoMetadata))),
    };
  },
  async createThumbnail(uri) {
    const response = await fetch(uri);
    return convertToJpeg(await response.blob(), THUMBNAIL_WIDTH_PX);
  },
};

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const [file] = await chooseFiles('', false);
    return file ? convertToDocument({ name: file.name, bytes: await readBlob(file) }) : null;
  },
  openDocument: (uri) => Promise.reject(new Error(`A browser cannot read the uri ${uri}`)),
};

export const browserSharing: Sharing = {
  async shareFile(uri) {
    Object.assign(document.createElement('a'), {
      href: uri,
      download: uri.split('/').at(-1),
    }).click();
  },
  shareText: async (_subject, text) => window.confirm(text),
};
