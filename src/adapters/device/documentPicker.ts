import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { InputError } from '@domain/InputError';
import type { DocumentPicker } from '@/services/files';

// iOS copies an opened file to this directory of the app, and never removes the copy.
const INBOX_URI_PATTERN = /^file:.*[/-]Inbox\/[^/]+$/;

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

    async openDocument(uri) {
      const file = new File(uri);
      // Android withdraws the permission for a content URI when the app's task ends.
      if (!file.exists) {
        throw new InputError(
          'Saltmark can’t reach that file. Save it to your phone, then tap Choose File.',
        );
      }
      return {
        // A content URI can end in a database id instead of a name.
        name: /[^/:]+\.\w+$/.exec(file.name)?.[0] ?? '',
        sizeBytes: file.size,
        async readBytes() {
          const bytes = await file.bytes();
          if (INBOX_URI_PATTERN.test(uri)) file.delete();
          return bytes;
        },
      };
    },
  };
}
