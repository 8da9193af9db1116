import { router } from 'expo-router';
import { proxy } from 'valtio';
import { subscribeKey } from 'valtio/utils';
import type { Unsubscribe } from '@/services/system';

/**
 * The file that another app asked Saltmark to open, until the import screen takes it. The router
 * reports it before a store or a session exists. It is not a route parameter, which would let any
 * link name a file to read.
 */
export const openedFile = proxy<{ uri: string | null }>({ uri: null });

/** Returns false, and keeps nothing, unless `url` locates a file. */
export function receiveOpenedFile(url: string): boolean {
  const isFileUrl = /^(file|content):/i.test(url);
  if (isFileUrl) openedFile.uri = url;
  return isFileUrl;
}

export function consumeOpenedFileUri(): string | null {
  const { uri } = openedFile;
  openedFile.uri = null;
  return uri;
}

/** Opens the import screen for each opened file, including one that arrived before sign-in. */
export function startOpenedFileRouting(): Unsubscribe {
  function showImportScreen(): void {
    if (openedFile.uri) router.navigate('/import-export');
  }
  showImportScreen();
  return subscribeKey(openedFile, 'uri', showImportScreen);
}
