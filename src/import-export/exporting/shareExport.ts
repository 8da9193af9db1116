import { strToU8 } from 'fflate';
import type { Spot } from '@domain/records/collections';
import { runSteps, type ProgressOptions, type Steps } from '@domain/steps';
import { getLocalDate } from '@domain/time/localDates';
import type { AppStore } from '@/store/appStore';
import { assertSessionOpen, getSessionScope } from '@/store/sessionScope';
import { buildCatchesCsv } from './catchesCsv';
import { buildSpotsGpx, buildTracksGpx } from './gpxExports';
import { buildServiceCsv } from './serviceCsv';
import { buildTripsCsv } from './tripsCsv';

const MIME_TYPES = { gpx: 'application/gpx+xml', csv: 'text/csv' };

type ExportDefinition = {
  extension: keyof typeof MIME_TYPES;
  buildText(store: AppStore): Steps<string> | Promise<Steps<string>>;
};

const EXPORTS = {
  spots: { extension: 'gpx', buildText: buildSpotsGpx },
  tracks: { extension: 'gpx', buildText: buildTracksGpx },
  catches: { extension: 'csv', buildText: buildCatchesCsv },
  trips: { extension: 'csv', buildText: buildTripsCsv },
  service: { extension: 'csv', buildText: buildServiceCsv },
} satisfies Record<string, ExportDefinition>;

export type ExportKind = keyof typeof EXPORTS;

/** Writes the export to the user's cache directory, which account deletion removes, and shares it. */
async function shareExportFile(
  store: AppStore,
  kind: ExportKind,
  buildText: ExportDefinition['buildText'],
  options: ProgressOptions = {},
): Promise<void> {
  const { cacheFiles, clock, sharing } = store.services;
  const { extension } = EXPORTS[kind];
  const scope = getSessionScope(store);
  const text = await runSteps(await buildText(store), options);
  if (text === null) return;
  assertSessionOpen(scope);

  const directory = `${scope.directory}/exports/${kind}`;
  const today = getLocalDate(clock.getTimeMs(), clock.getTimeZone());
  const path = `${directory}/saltmark-${kind}-${today}.${extension}`;
  // The receiving app can read the file after the share sheet closes, so the next export removes it.
  await cacheFiles.removePath(directory);
  await cacheFiles.writeBytes(path, strToU8(text));
  await sharing.shareFile(cacheFiles.getUri(path), MIME_TYPES[extension]);
}

/** Shares every record of `kind` as one file. */
export function shareExport(
  store: AppStore,
  kind: ExportKind,
  options?: ProgressOptions,
): Promise<void> {
  return shareExportFile(store, kind, EXPORTS[kind].buildText, options);
}

/** Shares only `spots`, as GPX. */
export function shareSpots(store: AppStore, spots: readonly Spot[]): Promise<void> {
  return shareExportFile(store, 'spots', () => buildSpotsGpx(store, spots));
}
