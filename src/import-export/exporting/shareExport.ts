import { strToU8 } from 'fflate';
import type { Spot } from '@domain/records/collections';
import type { ProgressOptions } from '@domain/steps';
import { getLocalDate } from '@domain/time/localDates';
import type { AppendBytes } from '@/services/files';
import type { AppStore } from '@/store/appStore';
import { assertSessionOpen, getSessionScope } from '@/store/sessionScope';
import { writeBackup } from '../backup/writeBackup';
import { defineSmallFile, EXPORT_FILES, type ExportFile, type ExportFileKind } from './exportFiles';
import type { ExportJob, Omission } from './exportJob';
import { buildSpotsGpx } from './gpxExports';

const MIME_TYPES = { gpx: 'application/gpx+xml', csv: 'text/csv', zip: 'application/zip' };

export type ExportKind = ExportFileKind | 'backup';

type ExportContent = {
  extension: keyof typeof MIME_TYPES;
  writeContent(job: ExportJob, appendBytes: AppendBytes, options: ProgressOptions): Promise<void>;
};

function createTextContent({ extension, createWriter }: ExportFile): ExportContent {
  return {
    extension,
    writeContent: (job, appendBytes, options) =>
      createWriter(job).writeText((text) => appendBytes(strToU8(text)), options),
  };
}

/** Streams the content to the user's cache directory, which account deletion removes, and shares it. */
async function shareContent(
  store: AppStore,
  kind: ExportKind,
  { extension, writeContent }: ExportContent,
  options: ProgressOptions,
): Promise<Omission[] | null> {
  const { cacheFiles, clock, sharing } = store.services;
  const scope = getSessionScope(store);
  const job: ExportJob = { store, signal: options.signal, omissions: new Map() };
  const directory = `${scope.directory}/exports/${kind}`;
  const today = getLocalDate(clock.getTimeMs(), clock.getTimeZone());
  const path = `${directory}/saltmark-${kind}-${today}.${extension}`;

  // The receiving app can read the file after the share sheet closes, so the next export removes it.
  await cacheFiles.removePath(directory);
  await cacheFiles.writeStream(path, (appendBytes) => {
    function appendSessionBytes(bytes: Uint8Array): void {
      // After a sign-out, the store can hold another account's records.
      assertSessionOpen(scope);
      appendBytes(bytes);
    }
    return writeContent(job, appendSessionBytes, options);
  });
  if (options.signal?.aborted) {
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
  const content: ExportContent =
    kind === 'backup'
      ? { extension: 'zip', writeContent: writeBackup }
      : createTextContent(EXPORT_FILES[kind]);
  return shareContent(store, kind, content, options);
}

/** Shares only `spots`, as GPX. */
export async function shareSpots(store: AppStore, spots: readonly Spot[]): Promise<void> {
  const file = defineSmallFile('gpx', () => buildSpotsGpx(store, spots));
  await shareContent(store, 'spots', createTextContent(file), {});
}
