import { runSteps, type Steps } from '@domain/steps';
import type { AppStore } from '@/store/appStore';
import { buildCatchesCsv } from './catchesCsv';
import type { ExportJob, TextWriter } from './exportJob';
import { buildSpotsGpx, createTracksGpxWriter } from './gpxExports';
import { buildLedgerCsv } from './ledgerCsv';
import { buildServiceCsv } from './serviceCsv';
import { buildTripsCsv } from './tripsCsv';

const ESTIMATED_FILE_MS = 200;

export type ExportFile = { extension: 'gpx' | 'csv'; createWriter(job: ExportJob): TextWriter };

/** For a file whose text fits in memory, because its records do. */
export function defineSmallFile(
  extension: ExportFile['extension'],
  buildText: (store: AppStore) => Steps<string>,
): ExportFile {
  return {
    extension,
    createWriter: ({ store }) => ({
      estimatedMs: ESTIMATED_FILE_MS,
      async writeText(appendText, options) {
        const text = await runSteps(buildText(store), options);
        if (text !== null) appendText(text);
      },
    }),
  };
}

/** The files for other programs. Each is an export of its own and a part of the backup. */
export const EXPORT_FILES = {
  spots: defineSmallFile('gpx', buildSpotsGpx),
  tracks: { extension: 'gpx', createWriter: createTracksGpxWriter },
  catches: defineSmallFile('csv', buildCatchesCsv),
  trips: defineSmallFile('csv', buildTripsCsv),
  service: defineSmallFile('csv', buildServiceCsv),
  ledger: defineSmallFile('csv', buildLedgerCsv),
} satisfies Record<string, ExportFile>;

export type ExportFileKind = keyof typeof EXPORT_FILES;
