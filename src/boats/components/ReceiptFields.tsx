import type { z } from 'zod';
import { MAX_DOCUMENT_PHOTO_COUNT, type receiptFields } from '@domain/records/ledger';
import type { PhotoOwnerType } from '@domain/records/photos';
import { PhotosField } from '@/photos/components/PhotosField';
import { usePhotoEditor, type PhotoEditor } from '@/photos/hooks/usePhotoEditor';
import { useRecords } from '@/store/useRecords';
import { TextField } from '@/ui/forms/TextField';
import type { EditorState } from '@/ui/forms/useEditor';
import { Section } from '@/ui/Section';

/** Holds the photo changes of the editor of a receipt or a paper. */
export function useDocumentPhotos(
  ownerType: PhotoOwnerType,
  ownerId: string,
  record: { photoIds?: readonly string[] } | undefined,
): PhotoEditor {
  const savedIds = record?.photoIds ?? [];
  return usePhotoEditor({ ownerType, ownerId, savedIds, maxCount: MAX_DOCUMENT_PHOTO_COUNT });
}

type Props = {
  editor: EditorState<z.infer<typeof receiptFields>>;
  photos: PhotoEditor;
  /** Its records supply the suggested vendors. */
  collection: 'fuelPurchases' | 'expenses' | 'serviceRecords';
  notePlaceholder?: string;
};

export function ReceiptFields({ editor, photos, collection, notePlaceholder = 'Optional' }: Props) {
  const records = useRecords(collection);
  const newestRecords = [...records].sort((first, second) => second.updatedAt - first.updatedAt);
  const vendors = [...new Set(newestRecords.flatMap(({ vendor }) => vendor ?? []))];

  return (
    <>
      <PhotosField photos={photos} title="Receipts" />
      <Section>
        <TextField
          editor={editor}
          name="vendor"
          label="Vendor"
          autoCapitalize="words"
          suggestions={vendors}
        />
        <TextField
          editor={editor}
          name="note"
          label="Note"
          placeholder={notePlaceholder}
          multiline
        />
      </Section>
    </>
  );
}
