import { saveImportedSpots } from '@/import-export/importing/importActions';
import { planImport } from '@/import-export/importing/planImport';
import { readWaypointFile } from '@/import-export/importing/readWaypointFile';

export function createFile(name, content) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, bytes, sizeBytes: bytes.length, readBytes: async () => bytes };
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

export async function planFile(store, file, options?) {
  return planImport(store, await readWaypointFile(file, options), options);
}

/** Runs every step of an import, and resolves to its plan. */
export async function importFile(store, file, options?) {
  const plan = await planFile(store, file, options);
  await saveImportedSpots(store, plan.newSpots, options);
  return plan;
}
