import { useLocalState } from '@/store/localState';
import { getUploadState, photoQueueState } from '../photoQueue';

/** Returns the state of this device's unfinished uploads among `photoIds`; `failed` has priority. */
export function useUploadState(photoIds: readonly string[]): 'pending' | 'failed' | undefined {
  const states = useLocalState(photoQueueState)
    .uploads.filter(({ photoId }) => photoIds.includes(photoId))
    .map(getUploadState);
  return states.includes('failed') ? 'failed' : states[0];
}
