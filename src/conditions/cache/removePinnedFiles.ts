import type { AppStore } from '@/store/appStore';
import { getConditionsCache } from './conditionsCache';
import { listExclusiveCacheIds, setPinnedKeys } from './pinnedKeys';

/** Releases the keys of `ownerId`, and removes the files that no other owner pins. */
export async function removePinnedFiles(store: AppStore, ownerId: string): Promise<void> {
  const { files } = getConditionsCache(store);
  await Promise.all(listExclusiveCacheIds(store, ownerId).map(files.removeFile));
  await setPinnedKeys(store, ownerId, []);
}
