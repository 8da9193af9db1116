import { useLocalState } from '@/store/localState';
import {
  countUploads,
  getUploadState,
  photoQueueState,
  type UploadCounts,
  type UploadState,
} from '../photoQueue';

/** Returns the state of this device's unfinished uploads among `photoIds`; `failed` has priority. */
export function useUploadState(photoIds: readonly string[]): UploadState | undefined {
  const states = useLocalState(photoQueueState)
    .uploads.filter(({ photoId }) => photoIds.includes(photoId))
    .map(getUploadState);
  return states.includes('failed') ? 'failed' : states[0];
}

export function useUploadCounts(): UploadCounts {
  return countUploads(useLocalState(photoQueueState).uploads);
}
