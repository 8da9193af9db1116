import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { allStations, type Station } from '@neaps/tide-database';
import type { StationKind, StationRow } from '@domain/conditions/stations';
import { roundToDigits } from '@domain/numbers';
import type { CurrentOffsets } from '@domain/tides/currentEvents';
import type { HarmonicConstants } from '@domain/tides/harmonics';
import type { TideOffsets } from '@domain/tides/tideExtremes';
import { METERS_PER_FOOT } from '@domain/units';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/stations');
const NOAA_PREFIX = 'noaa/';
const COORDINATE_DECIMAL_COUNT = 4;

function isSupported(station: Station): boolean {
  if (!station.id.startsWith(NOAA_PREFIX)) return false;
  // The database has no MLLW datum for a few tide stations, and the app shows no other datum.
  return station.kind === 'current' || station.chart_datum === 'MLLW';
}

/** Rejoins NOAA's name, which the database splits. A derived context is not part of it. */
function formatName({ name, context, context_derived: isDerived }: Station): string {
  return context && !isDerived ? [name, ...context.split(' · ')].join(', ') : name;
}

function removeSourcePrefix(databaseId: string): string {
  return databaseId.slice(NOAA_PREFIX.length);
}

function createRow(station: Station): StationRow {
  const id = removeSourcePrefix(station.id);
  const name = formatName(station);
  const lat = roundToDigits(station.latitude, COORDINATE_DECIMAL_COUNT);
  const lon = roundToDigits(station.longitude, COORDINATE_DECIMAL_COUNT);
  return station.offsets
    ? [id, name, lat, lon, removeSourcePrefix(station.offsets.reference)]
    : [id, name, lat, lon];
}

/** The database has heights in meters and velocities in knots. */
function createHarmonics(station: Station): HarmonicConstants | undefined {
  const { MSL = NaN, MLLW = NaN } = station.datums;
  const mean = station.kind === 'tide' ? MSL - MLLW : (station.current?.mean_flow ?? 0);
  const convertUnit = (value: number) =>
    roundToDigits(station.kind === 'tide' ? value / METERS_PER_FOOT : value, 3);
  const terms = station.harmonic_constituents
    .filter(({ amplitude }) => amplitude > 0)
    .map(({ name, amplitude, phase }) => [name, convertUnit(amplitude), roundToDigits(phase, 1)]);
  if (station.type !== 'reference' || terms.length === 0) return undefined;
  if (Number.isNaN(mean)) throw new Error(`Station ${station.id} lacks the MSL or MLLW datum`);
  return [convertUnit(mean), terms.map((term) => term.join(' ')).join()];
}

function createTideOffsets({ offsets }: Station): TideOffsets | undefined {
  if (!offsets) return undefined;
  const { reference, time, height } = offsets;
  const createOffset = (kind: 'high' | 'low'): TideOffsets[1] =>
    height.type === 'ratio'
      ? [time[kind], roundToDigits(height[kind], 3), 0]
      : [time[kind], 1, roundToDigits(height[kind] / METERS_PER_FOOT, 2)];
  return [removeSourcePrefix(reference), createOffset('high'), createOffset('low')];
}

function createCurrentOffsets({ id, current }: Station): CurrentOffsets {
  const offsets = current?.offsets;
  function createOffset(kind: 'flood' | 'ebb'): CurrentOffsets[1] {
    const towardDeg = current?.[`${kind}_direction`];
    return [
      offsets?.[`slack_before_${kind}`] ?? 0,
      offsets?.[`${kind}_time`] ?? 0,
      roundToDigits(offsets?.[`${kind}_speed_ratio`] ?? 1, 3),
      towardDeg === undefined ? null : Math.round(towardDeg),
    ];
  }
  return [removeSourcePrefix(offsets?.reference ?? id), createOffset('flood'), createOffset('ebb')];
}

/** `JSON.stringify` omits the stations whose value is undefined. */
function mapStationsById<Value>(stations: Station[], createValue: (station: Station) => Value) {
  return Object.fromEntries(
    stations.map((station) => [removeSourcePrefix(station.id), createValue(station)]),
  );
}

/** Starts a line at each match of `rowStartPattern`, which keeps a regeneration's diff readable. */
function writeAsset(fileName: string, content: object, rowStartPattern: RegExp): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
  writeFileSync(outputPath, `${JSON.stringify(content).replace(rowStartPattern, '\n$&')}\n`);
  console.log(`Wrote ${path.relative('.', outputPath)}`);
}

function writeStationFiles(kind: StationKind, createOffsets: (station: Station) => unknown): void {
  const stations = allStations.filter((station) => station.kind === kind && isSupported(station));
  const constants = {
    harmonics: mapStationsById(stations, createHarmonics),
    offsets: mapStationsById(stations, createOffsets),
  };
  // An id with `@` is a further depth bin of a current station, needed only as a reference.
  const rows = stations.filter(({ id }) => !id.includes('@')).map(createRow);
  writeAsset(`${kind}.json`, rows, /\["/g);
  writeAsset(`${kind}Constants.json`, constants, /"[\w@]+":\[/g);
}

writeStationFiles('tide', createTideOffsets);
writeStationFiles('current', createCurrentOffsets);
