import type { AppStore } from '@/store/appStore';
import { assertSessionOpen, defineSessionState, getSessionScope } from '@/store/sessionScope';

// The map reads a file some time after it is mounted, so the few latest files are kept.
const MAX_FILE_COUNT = 8;

function removePath({ services }: AppStore, path: string): Promise<void> {
  return services.cacheFiles
    .removePath(path)
    .catch((error) => services.logger.logError(`Remove ${path}`, error));
}

const getOverlayFiles = defineSessionState((store) => {
  const scope = getSessionScope(store);
  const directory = `${scope.directory}/overlays`;
  const paths: string[] = [];
  return { scope, directory, paths, previousLaunchCleanup: removePath(store, directory) };
});

/** Returns the URI of the new file. Names are never reused, because the map caches images by URI. */
export async function writeOverlayFile(store: AppStore, png: Uint8Array): Promise<string> {
  const { cacheFiles, ids } = store.services;
  const { scope, directory, previousLaunchCleanup, paths } = getOverlayFiles(store);
  await previousLaunchCleanup;
  assertSessionOpen(scope);

  const path = `${directory}/${ids.createId()}.png`;
  await cacheFiles.writeBytes(path, png);
  paths.push(path);
  if (paths.length > MAX_FILE_COUNT) await removePath(store, paths.shift()!);
  return cacheFiles.getUri(path);
}
