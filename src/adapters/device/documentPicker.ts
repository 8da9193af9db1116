import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { InputError } from '@domain/InputError';
import type { DocumentCopy, DocumentPicker } from '@/services/files';
import { deleteIfExists } from './fileStore';

// iOS copies an opened file to this directory of the app, and never removes the copy.
const INBOX_URI_PATTERN = /^file:.*[/-]Inbox\/[^/]+$/;

function createDocumentCopy(name: string, copy: File): DocumentCopy {
  return {
    name,
    sizeBytes: copy.size,
    readBytes: () => copy.bytes(),
    readRange(start, end) {
      const handle = copy.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(end - start);
      } finally {
        handle.close();
      }
    },
    removeCopy: () => deleteIfExists(copy),
  };
}

export function createDocumentPicker(): DocumentPicker {
  // Restarts at each launch, so that a copy left by a killed process is overwritten.
  let openedCount = 0;

  return {
    async pickDocument() {
      // Neither platform registers a MIME type for GPX, so a type filter would hide those files.
      const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = result.assets?.[0];
      return asset ? createDocumentCopy(asset.name, new File(asset.uri)) : null;
    },

    async openDocument(uri) {
      const file = new File(uri);
      // Android withdraws the permission for a content URI when the app's task ends.
      if (!file.exists) {
        throw new InputError(
          'Saltmark can’t reach that file. Save it to your phone, then tap Choose File.',
        );
      }
      // A content URI can end in a database id instead of a name.
      const name = /[^/:]+\.\w+$/.exec(file.name)?.[0] ?? '';
      openedCount += 1;
      // `File.open` does not support the content URIs of most Android apps.
      const copy = new File(Paths.cache, `opened-document-${openedCount}`);
      if (INBOX_URI_PATTERN.test(uri)) await file.move(copy, { overwrite: true });
      else await file.copy(copy, { overwrite: true });
      return createDocumentCopy(name, copy);
    },
  };
}
