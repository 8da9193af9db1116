import { escapeUTF8 } from 'entities/escape';
import { splitIntoChunks } from '@domain/arrays';
import type { Position, TimedPosition } from '@domain/geo';
import { roundToDigits } from '@domain/numbers';
import type { Spot, Trip } from '@domain/records/collections';
import { getLocalDate } from '@domain/time/localDates';
import { removeOutliers } from '@domain/tracks/trackOutliers';
import { METERS_PER_FOOT } from '@domain/units';
import { sortSpotsByName } from '@/spots/spotList';
import type { AppStore } from '@/store/appStore';
import { getRecord, getRecords } from '@/store/records';
import { loadTrimmedTrack } from '@/trips/trackRecords';
import { getTripTimeZone } from '@/trips/tripText';
import { formatSymbolName } from '../plotterSymbols';
import { addOmission, waitUnlessCancelled, type ExportJob, type TextChunks } from './exportJob';

const GPX_START =
  '<?xml version="1.0" encoding="UTF-8"?>\n' +
  '<gpx version="1.1" creator="Saltmark" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxx="http://www.garmin.com/xmlschemas/GpxExtensions/v3" xmlns:saltmark="urn:saltmark:gpx:1">\n';
const GPX_END = '</gpx>\n';

// XML 1.0 forbids these characters, even as references.
const FORBIDDEN_CHARACTER_PATTERN = /[^\t\n\r -\ufffd]/g;
// JavaScript writes a smaller number with an exponent, which GPX forbids.
const MIN_PLAIN_NUMBER = 1e-6;
const SPOTS_PER_CHUNK = 500;

function formatElement(name: string, text: string | undefined): string {
  if (!text) return '';
  return `<${name}>${escapeUTF8(text.replace(FORBIDDEN_CHARACTER_PATTERN, ''))}</${name}>`;
}

function formatDegrees(degrees: number): string {
  return Math.abs(degrees) < MIN_PLAIN_NUMBER ? degrees.toFixed(12) : String(degrees);
}

function formatPositionAttributes({ lat, lon }: Position): string {
  return `lat="${formatDegrees(lat)}" lon="${formatDegrees(lon)}"`;
}

function formatTimeElement(timeMs: number): string {
  return `<time>${new Date(timeMs).toISOString().replace('.000', '')}</time>`;
}

function formatParentElement(name: string, children: string[]): string {
  const content = children.join('');
  return content && `<${name}>${content}</${name}>`;
}

/** GPX has no depth or folder. Garmin's extension for them is the one that other programs read. */
function formatWaypointExtensions(spot: Spot): string {
  const depthM =
    spot.depthFt === undefined ? undefined : roundToDigits(spot.depthFt * METERS_PER_FOOT, 4);
  return formatParentElement('extensions', [
    formatParentElement('gpxx:WaypointExtension', [
      formatElement('gpxx:Depth', depthM?.toString()),
      formatParentElement('gpxx:Categories', [formatElement('gpxx:Category', spot.group)]),
    ]),
    formatElement('saltmark:color', spot.color),
    formatElement('saltmark:favorite', spot.isFavorite ? 'true' : undefined),
    formatElement('saltmark:tideStation', spot.tideStationId),
  ]);
}

/** The children are in the order that the GPX schema requires. */
function formatGpxWaypoint(spot: Spot): string {
  const children = [
    formatTimeElement(spot.createdAt),
    formatElement('name', spot.name),
    formatElement('desc', spot.note),
    formatElement('sym', formatSymbolName(spot)),
    formatWaypointExtensions(spot),
  ];
  return `  <wpt ${formatPositionAttributes(spot)}>${children.join('')}</wpt>\n`;
}

export function buildSpotsGpx(spots: readonly Spot[]): TextChunks {
  const chunks = splitIntoChunks(sortSpotsByName(spots), SPOTS_PER_CHUNK);
  return [
    () => GPX_START,
    ...chunks.map((chunk) => () => chunk.map(formatGpxWaypoint).join('')),
    () => GPX_END,
  ];
}

function formatGpxTrack(
  name: string,
  note: string | undefined,
  points: readonly TimedPosition[],
): string {
  const pointLines = points.map(
    (point) =>
      `    <trkpt ${formatPositionAttributes(point)}>${formatTimeElement(point.timeMs)}</trkpt>\n`,
  );
  const details = formatElement('name', name) + formatElement('desc', note);
  return `  <trk>${details}<trkseg>\n${pointLines.join('')}  </trkseg></trk>\n`;
}

/** Returns the trips whose track has points, oldest first. */
function getTrackedTrips(store: AppStore): Trip[] {
  return getRecords(store, 'tracks')
    .filter(({ pointCount }) => pointCount > 0)
    .flatMap(({ tripId }) => getRecord(store, 'trips', tripId) ?? [])
    .sort((first, second) => first.startAt - second.startAt);
}

/** Rejects if the track is corrupt and cannot be fetched again. */
async function buildTrackElement(store: AppStore, trip: Trip): Promise<string> {
  const date = getLocalDate(
    trip.startAt,
    getTripTimeZone(trip, store.services.clock.getTimeZone()),
  );
  const boat = getRecord(store, 'boats', trip.boatId);
  const points = removeOutliers(await loadTrimmedTrack(store, trip));
  return formatGpxTrack(boat ? `${date} ${boat.name}` : date, trip.notes, points);
}

export function buildTracksGpx(job: ExportJob): TextChunks {
  async function loadTrackText(trip: Trip): Promise<string> {
    const element = await waitUnlessCancelled(job, buildTrackElement(job.store, trip)).catch(() =>
      addOmission(job, 'corruptTrack', trip.id, { collection: 'trips', id: trip.id }),
    );
    return element ?? '';
  }

  return [
    () => GPX_START,
    ...getTrackedTrips(job.store).map((trip) => () => loadTrackText(trip)),
    () => GPX_END,
  ];
}
