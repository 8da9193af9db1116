import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { allStations, type Station } from '@neaps/tide-database';
import type { StationFile, StationKind, StationRow } from '@domain/conditions/stations';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/stations');
const NOAA_PREFIX = 'noaa/';
const COORDINATE_DECIMAL_COUNT = 4;

function isSupported(station: Station): boolean {
  // An id with `@` is an additional depth bin of a current station.
  if (!station.id.startsWith(NOAA_PREFIX) || station.id.includes('@')) return false;
  // The database has no MLLW datum for a few tide stations, and the app shows no other datum.
  return station.kind === 'current' || station.chart_datum === 'MLLW';
}

/** Rejoins NOAA's name, which the database splits. A derived context is not part of it. */
function formatName({ name, context, context_derived: isDerived }: Station): string {
  return context && !isDerived ? [name, ...context.split(' · ')].join(', ') : name;
}

function createRow(station: Station): StationRow {
  const id = station.id.slice(NOAA_PREFIX.length);
  const name = formatName(station);
  const lat = Number(station.latitude.toFixed(COORDINATE_DECIMAL_COUNT));
  const lon = Number(station.longitude.toFixed(COORDINATE_DECIMAL_COUNT));
  const referenceId = station.offsets?.reference.slice(NOAA_PREFIX.length);
  return referenceId ? [id, name, lat, lon, referenceId] : [id, name, lat, lon];
}

function writeStationFile(kind: StationKind): void {
  const stations = allStations.filter((station) => station.kind === kind && isSupported(station));
  const file: StationFile = {};
  for (const station of stations) {
    (file[station.timezone] ??= []).push(createRow(station));
  }
  // One row per line keeps the diff of a regeneration readable.
  const text = JSON.stringify(file).replaceAll('["', '\n["');
  const outputPath = path.join(OUTPUT_DIRECTORY, `${kind}.json`);
  writeFileSync(outputPath, `${text}\n`);
  console.log(`Wrote ${stations.length} stations to ${path.relative('.', outputPath)}`);
}

writeStationFile('tide');
writeStationFile('current');
