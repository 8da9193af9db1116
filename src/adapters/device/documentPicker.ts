import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { DocumentPicker } from '@/services/files';

export function createDocumentPicker(): DocumentPicker {
  return {
    async pickDocument() {
      // Neither platform registers a MIME type for GPX, so a type filter would hide those files.
      const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = result.assets?.[0];
      if (!asset) return null;

      const cachedCopy = new File(asset.uri);
      return { name: asset.name, sizeBytes: cachedCopy.size, readBytes: () => cachedCopy.bytes() };
    },
  };
}
