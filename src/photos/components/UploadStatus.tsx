import { useLocalState } from '@/store/localState';
import { useAppStore } from '@/store/StoreContext';
import { Badge } from '@/ui/Badge';
import { Banner } from '@/ui/Banner';
import { FAILURE_MESSAGES } from '@/ui/errorText';
import { useAction } from '@/ui/hooks/useAction';
import { getUploadState, photoQueueState, retryUploads, useUploadState } from '../photoQueue';

/** Marks a record with a photo that has no backup yet. */
export function UploadBadge({ photoIds }: { photoIds: readonly string[] }) {
  const uploadState = useUploadState(photoIds);
  if (!uploadState) return null;
  return uploadState === 'failed' ? (
    <Badge label="Upload failed" icon="cloud-alert" color="danger" />
  ) : (
    <Badge label="Photo pending" icon="cloud-upload-outline" />
  );
}

/** Explains the failed uploads among `photoIds`, or among all photos. Otherwise renders nothing. */
export function UploadFailureBanner({ photoIds }: { photoIds?: readonly string[] }) {
  const store = useAppStore();
  const { uploads } = useLocalState(photoQueueState);
  const selectedUploads = uploads.filter(({ photoId }) => photoIds?.includes(photoId) ?? true);
  const selectedIds = selectedUploads.map(({ photoId }) => photoId);
  const retry = useAction('Couldn’t retry the upload', () => retryUploads(store, selectedIds));

  // The quota also blocks the uploads that have not been attempted.
  const isOverQuota = selectedUploads.length > 0 && uploads.some((upload) => upload.isOverQuota);
  if (!isOverQuota && !selectedUploads.map(getUploadState).includes('failed')) return null;
  return (
    <Banner
      severity="warning"
      title="Upload failed"
      message={
        isOverQuota
          ? FAILURE_MESSAGES.quotaExceeded
          : 'A photo is saved only on this phone. Saltmark will try again.'
      }
      action={{ label: 'Retry Upload', onPress: retry.runAction }}
    />
  );
}
