import type { TimedPosition } from '@domain/geo';
import { InputError } from '@domain/InputError';
import { idField } from '@domain/records/fields';
import type { Steps } from '@domain/steps';
import { joinText } from '@domain/text/joinText';
import { formatCount } from '@domain/text/numberText';
import { METERS_PER_FOOT } from '@domain/units';
import { parseColorName, parseSymbolName } from '../plotterSymbols';
import { convertDescriptionToText } from './descriptionText';
import {
  addWaypoint,
  countEntries,
  createParsedEntries,
  isNullPosition,
  joinNoteParts,
  normalizeDepthFt,
  normalizeTimeMs,
  readDegrees,
  type ParsedEntries,
  type WaypointDetails,
} from './entries';
import { getChildText, getNamespace, listDescendants, parseXml, type XmlElement } from './parseXml';

const GPX_FORMAT = { rootName: 'gpx', subtreeNames: ['wpt', 'trkpt'] };

// Each pattern matches a namespace, or its usual prefix.
const DEPTH_UNITS = [
  { namespacePattern: /garmin|raymarine|^(gpxx|wptx1)$/, sizeM: 1 },
  { namespacePattern: /humminbird|^h$/, sizeM: 0.01 },
];

// What BaseCamp and OpenCPN write for a waypoint that is in no folder.
const DEFAULT_GROUP_PATTERN = /^(unlisted data|user|wpt|waypoint)$/i;

function findExtension(extensions: XmlElement[], namePattern: RegExp): XmlElement | undefined {
  return extensions.find(({ name }) => namePattern.test(name));
}

function readTimeMs(element: XmlElement): number | undefined {
  const text = getChildText(element, 'time') ?? '';
  // GPX times are UTC, but `Date.parse` takes a time with no offset as local.
  return normalizeTimeMs(Date.parse(/^[\d-]{10}T[\d:.]+$/.test(text) ? `${text}Z` : text));
}

/** Saltmark's own notes are plain text, whatever they contain. */
function readDescription(
  root: XmlElement | undefined,
  text: string | undefined,
): string | undefined {
  return root?.attributes.creator === 'Saltmark' ? text : convertDescriptionToText(text);
}

function readNoteParts(waypoint: XmlElement): (string | undefined)[] {
  const [name, description, comment] = ['name', 'desc', 'cmt'].map((childName) =>
    getChildText(waypoint, childName),
  );
  // Converters fill both fields with the name when a waypoint has no note.
  if (comment === name && description === name) return [];
  const parts = comment === name ? [description] : [description, comment];
  return parts.map((part) => readDescription(waypoint.parent, part));
}

/** A depth in an unknown namespace has no known unit, so it is returned as text for the note. */
function readDepth(extensions: XmlElement[]): { depthFt?: number; notePart?: string } {
  const element = findExtension(extensions, /(^|:)(water)?depth$/i);
  const text = getChildText(element);
  if (!element || !text) return {};
  const namespace = getNamespace(element);
  const unit = DEPTH_UNITS.find(({ namespacePattern }) => namespacePattern.test(namespace));
  if (!unit || Number.isNaN(Number(text))) return { notePart: `Depth: ${text}` };
  return { depthFt: normalizeDepthFt((Number(text) * unit.sizeM) / METERS_PER_FOOT) };
}

function readWaypoint(waypoint: XmlElement): WaypointDetails {
  const { lat = '', lon = '' } = waypoint.attributes;
  const extensions = waypoint.children
    .filter(({ name }) => name === 'extensions')
    .flatMap(listDescendants);
  const getExtensionText = (namePattern: RegExp) =>
    getChildText(findExtension(extensions, namePattern));

  const { depthFt, notePart } = readDepth(extensions);
  const symbolName = getChildText(waypoint, 'sym');
  const groups = [getExtensionText(/(^|:)(category|groupname)$/i), getChildText(waypoint, 'type')];
  const tideStationId = getExtensionText(/^saltmark:tideStation$/);
  return {
    lat: readDegrees(lat.trim(), 'lat'),
    lon: readDegrees(lon.trim(), 'lon'),
    note: joinNoteParts([...readNoteParts(waypoint), notePart]),
    symbol: parseSymbolName(symbolName),
    color: parseColorName(getExtensionText(/(^|:)colou?r$/i)) ?? parseColorName(symbolName),
    depthFt,
    group: groups.find((group) => group && !DEFAULT_GROUP_PATTERN.test(group)),
    isFavorite: getExtensionText(/^saltmark:favorite$/) === 'true' || undefined,
    tideStationId: tideStationId && idField.safeParse(tideStationId).data,
    createdAt: readTimeMs(waypoint),
  };
}

function readTrackPoint(element: XmlElement): TimedPosition | undefined {
  const lat = Number(element.attributes.lat || NaN);
  const lon = Number(element.attributes.lon || NaN);
  const timeMs = readTimeMs(element);
  const isValid = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && !isNullPosition({ lat, lon });
  return isValid && timeMs !== undefined ? { lat, lon, timeMs } : undefined;
}

/** Reads the waypoints, and the tracks that have times. */
export function* parseGpxDocument(text: string): Steps<ParsedEntries> {
  const result = createParsedEntries();
  const omittedCounts = { routes: 0, tracks: 0 };
  let track: { name?: string; desc?: string; points: TimedPosition[] } = { points: [] };

  function finishTrack({ parent }: XmlElement): void {
    const { name = '', desc, points } = track;
    const label = `Track ${result.tracks.length + omittedCounts.tracks + 1}`;
    const hasDuration = points.some(({ timeMs }) => timeMs !== points[0]?.timeMs);
    if (hasDuration)
      result.tracks.push({ label, name, note: readDescription(parent, desc), points });
    else omittedCounts.tracks += 1;
    track = { points: [] };
  }

  yield* parseXml(text, GPX_FORMAT, (element) => {
    const { name, parent } = element;
    if (name === 'wpt') {
      addWaypoint(result, { name: getChildText(element, 'name') }, () => readWaypoint(element));
    } else if (name === 'trkpt') {
      const point = readTrackPoint(element);
      if (point) track.points.push(point);
    } else if (name === 'trk') {
      finishTrack(element);
    } else if (name === 'rte') {
      omittedCounts.routes += 1;
    } else if (parent?.name === 'trk' && (name === 'name' || name === 'desc')) {
      track[name] = getChildText(element);
    }
  });

  const omittedText = joinText(
    [
      omittedCounts.routes > 0 && formatCount(omittedCounts.routes, 'route'),
      omittedCounts.tracks > 0 && formatCount(omittedCounts.tracks, 'undated track'),
    ],
    ' and ',
  );
  if (countEntries(result) === 0 && result.tracks.length === 0) {
    const content = omittedText ? `${omittedText} but no waypoints` : 'no waypoints';
    throw new InputError(
      `This file has ${content}. On your plotter or app, export your waypoints (or marks) as GPX.`,
    );
  }
  if (omittedText) result.warnings.push(`This file’s ${omittedText} can’t be imported.`);
  return result;
}
