import { Badge } from '@/ui/Badge';
import { useUploadState } from '../hooks/useUploadState';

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
