import { receiveOpenedFile } from '@/import-export/openedFile';

/** The URL of a file that Mail or Files opens is not a route. Null keeps the current screen. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!receiveOpenedFile(path)) return path;
  return initial ? '/' : null;
}
