import { strToU8 } from 'fflate';
import type { ProgressOptions } from '@domain/steps';
import type { AppendBytes } from '@/services/files';
import { getRecords } from '@/store/records';
import { visitItems } from '../stages';
import { buildLedgerCsv, buildServiceCsv, buildTripsCsv } from './boatCsv';
import { buildCatchesCsv } from './catchesCsv';
import type { ExportJob, TextChunks } from './exportJob';
import { buildSpotsGpx, buildTracksGpx } from './gpxText';

/** The files for other programs. Each is an export of its own and a part of the backup. */
export const EXPORT_FILES = {
  spots: { extension: 'gpx', buildText: ({ store }) => buildSpotsGpx(getRecords(store, 'spots')) },
  tracks: { extension: 'gpx', buildText: buildTracksGpx },
  catches: { extension: 'csv', buildText: ({ store }) => buildCatchesCsv(store) },
  trips: { extension: 'csv', buildText: ({ store }) => buildTripsCsv(store) },
  service: { extension: 'csv', buildText: ({ store }) => buildServiceCsv(store) },
  ledger: { extension: 'csv', buildText: ({ store }) => buildLedgerCsv(store) },
} satisfies Record<string, { extension: 'gpx' | 'csv'; buildText(job: ExportJob): TextChunks }>;

export type ExportFileKind = keyof typeof EXPORT_FILES;

export function writeText(
  chunks: TextChunks,
  appendBytes: AppendBytes,
  options: ProgressOptions,
): Promise<void> {
  return visitItems(
    chunks,
    async (formatChunk) => appendBytes(strToU8(await formatChunk())),
    options,
  );
}
