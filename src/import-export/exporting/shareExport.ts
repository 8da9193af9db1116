import type { Spot } from '@domain/records/collections';
import type { ProgressOptions } from '@domain/steps';
import { getLocalDate } from '@domain/time/localDates';
import type { AppendBytes } from '@/services/files';
import type { AppStore } from '@/store/appStore';
import { assertSessionOpen, getSessionScope } from '@/store/sessionScope';
import { writeBackup } from '../backup/writeBackup';
import { EXPORT_FILES, writeText, type ExportFileKind } from './exportFiles';
import type { ExportJob, Omission } from './exportJob';
import { buildSpotsGpx } from './gpxText';

const MIME_TYPES = { gpx: 'application/gpx+xml', csv: 'text/csv', zip: 'application/zip' };

export type ExportKind = ExportFileKind | 'backup';

/** Streams the content to the user's cache directory, which account deletion removes, and shares it. */
async function shareContent(
  store: AppStore,
  kind: ExportKind,
  writeContent: (job: ExportJob, appendBytes: AppendBytes) => Promise<void>,
  signal?: AbortSignal,
): Promise<Omission[] | null> {
  const { cacheFiles, clock, sharing } = store.services;
  const scope = getSessionScope(store);
  const job: ExportJob = { store, signal, omissions: new Map() };
  const directory = `${scope.directory}/exports/${kind}`;
  const today = getLocalDate(clock.getTimeMs(), clock.getTimeZone());
  const extension = kind === 'backup' ? 'zip' : EXPORT_FILES[kind].extension;
  const path = `${directory}/saltmark-${kind}-${today}.${extension}`;

  // The receiving app can read the file after the share sheet closes, so the next export removes it.
  await cacheFiles.removePath(directory);
  await cacheFiles.writeStream(path, (appendBytes) => {
    function appendSessionBytes(bytes: Uint8Array): void {
      // After a sign-out, the store can hold another account's records.
      assertSessionOpen(scope);
      appendBytes(bytes);
    }
    return writeContent(job, appendSessionBytes);
  });
  if (signal?.aborted) {
    await cacheFiles.removePath(directory);
    return null;
  }
  assertSessionOpen(scope);
  await sharing.shareFile(cacheFiles.getUri(path), MIME_TYPES[extension]);
  return [...job.omissions.values()];
}

/** Resolves to what the shared file lacks, or to null if the signal aborts. */
export function shareExport(
  store: AppStore,
  kind: ExportKind,
  options: ProgressOptions = {},
): Promise<Omission[] | null> {
  const writeContent = (job: ExportJob, appendBytes: AppendBytes) =>
    kind === 'backup'
      ? writeBackup(job, appendBytes, options)
      : writeText(EXPORT_FILES[kind].buildText(job), appendBytes, options);
  return shareContent(store, kind, writeContent, options.signal);
}

/** Shares only `spots`, as GPX. */
export async function shareSpots(store: AppStore, spots: readonly Spot[]): Promise<void> {
  await shareContent(store, 'spots', (_job, appendBytes) =>
    writeText(buildSpotsGpx(spots), appendBytes, {}),
  );
}
