import { convertToDocument } from '@dev/fakes/fakePickers';
import { saveImport } from '@/import-export/importing/importActions';
import { planImport } from '@/import-export/importing/planImport';
import { readImportFile } from '@/import-export/importing/readImportFile';
import { loadFixtureBytes } from './loadFixtureBytes';

export function createFile(name, content) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { ...convertToDocument({ name, bytes }), bytes };
}

export function loadFixtureFile(name) {
  return createFile(name, new Uint8Array(loadFixtureBytes(name)));
}

export function createCsvFile(...rows) {
  return createFile('marks.csv', ['Name,Lat,Lon,Notes', ...rows].join('\n'));
}

export function createNumberedCsvFile(rowCount) {
  return createCsvFile(
    ...Array.from(
      { length: rowCount },
      (_, index) => `Mark ${index},${27.0005 + index / 1000},-83.5`,
    ),
  );
}

/** One GPX track that runs 3 nm north in 10 minutes from each of `startTimes`. */
export function createTrackFile(...startTimes) {
  const points = startTimes.flatMap((startTime) =>
    Array.from({ length: 21 }, (_, index) => {
      const time = new Date(Date.parse(startTime) + index * 30_000).toISOString();
      return `<trkpt lat="${27.5 + index * 0.0025}" lon="-83"><time>${time}</time></trkpt>`;
    }),
  );
  return createFile(
    'track.gpx',
    `<gpx><trk><name>Ledges</name><trkseg>${points.join('')}</trkseg></trk></gpx>`,
  );
}

export async function planFile(store, file, choices?, options?) {
  return planImport(store, await readImportFile(file, options), choices, options);
}

/** Runs every step of an import, and resolves to its plan. */
export async function importFile(store, file, choices?, options?) {
  const plan = await planFile(store, file, choices, options);
  await saveImport(store, file.name, plan);
  return plan;
}
