import { escapeUTF8 } from 'entities/escape';
import type { Position, TimedPosition } from '@domain/geo';
import type { Spot } from '@domain/records/collections';
import { forEachInSteps, type Steps } from '../steps';

const GPX_START =
  '<?xml version="1.0" encoding="UTF-8"?>\n' +
  '<gpx version="1.1" creator="Saltmark" xmlns="http://www.topografix.com/GPX/1/1" xmlns:saltmark="urn:saltmark:gpx:1">\n';

// XML 1.0 forbids these characters, even as references.
const FORBIDDEN_CHARACTER_PATTERN = /[^\t\n\r -\ufffd]/g;
// JavaScript writes a smaller number with an exponent, which GPX forbids.
const MIN_PLAIN_NUMBER = 1e-6;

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

/** The children are in the order that the GPX schema requires. */
export function formatGpxWaypoint(spot: Spot): string {
  const tideStation = formatElement('saltmark:tideStation', spot.tideStationId);
  const children = [
    formatTimeElement(spot.createdAt),
    formatElement('name', spot.name),
    formatElement('desc', spot.note),
    tideStation && `<extensions>${tideStation}</extensions>`,
  ];
  return `  <wpt ${formatPositionAttributes(spot)}>${children.join('')}</wpt>\n`;
}

export function formatGpxTrack(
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

export function* formatGpx<Item>(
  items: readonly Item[],
  formatItem: (item: Item) => string,
  itemsPerStep?: number,
): Steps<string> {
  const elements: string[] = [];
  yield* forEachInSteps(items, (item) => elements.push(formatItem(item)), itemsPerStep);
  return `${GPX_START}${elements.join('')}</gpx>\n`;
}
