import { InputError } from '@domain/InputError';
import { idField, timeField } from '@domain/records/fields';
import { formatCount } from '@domain/text/numberText';
import type { Steps } from '../steps';
import { parseXml, type XmlElement } from './parseXml';
import { readDegrees } from './readDegrees';
import { addEntry, countEntries, joinNoteParts, type ParsedWaypoints } from './waypoints';

type FieldName = 'name' | 'comment' | 'description' | 'time' | 'tideStationId';
type Fields = Partial<Record<FieldName, string>>;

const FIELD_NAMES_BY_PATH = new Map<string, FieldName>([
  ['gpx/wpt/name', 'name'],
  ['gpx/wpt/cmt', 'comment'],
  ['gpx/wpt/desc', 'description'],
  ['gpx/wpt/time', 'time'],
  ['gpx/wpt/extensions/saltmark:tideStation', 'tideStationId'],
]);

const EXPORT_HINT = 'On your plotter or app, export your waypoints (or marks) as GPX.';
const NOT_GPX_MESSAGE = `This isn’t a GPX file. ${EXPORT_HINT}`;

function readNote({ name, comment, description }: Fields): string | undefined {
  // Converters fill both fields with the name when a waypoint has no note.
  if (comment === name && description === name) return undefined;
  return joinNoteParts([description, comment === name ? undefined : comment]);
}

function addWaypoint(result: ParsedWaypoints, { attributes }: XmlElement, fields: Fields): void {
  const { lat = '', lon = '' } = attributes;
  const { name = '', time, tideStationId } = fields;
  const label = `Waypoint ${countEntries(result) + 1}`;
  addEntry(result, { label, name }, () => ({
    lat: readDegrees(lat.trim(), 'lat'),
    lon: readDegrees(lon.trim(), 'lon'),
    note: readNote(fields),
    createdAt: time ? timeField.safeParse(Date.parse(time)).data : undefined,
    tideStationId: tideStationId ? idField.safeParse(tideStationId).data : undefined,
  }));
}

/** Returns text such as "1 route and 2 tracks", or an empty string if there are none. */
function describeRoutesAndTracks(routeCount: number, trackCount: number): string {
  return [
    routeCount > 0 && formatCount(routeCount, 'route'),
    trackCount > 0 && formatCount(trackCount, 'track'),
  ]
    .filter(Boolean)
    .join(' and ');
}

export function* parseGpx(text: string): Steps<ParsedWaypoints> {
  const result: ParsedWaypoints = { waypoints: [], skippedEntries: [], warnings: [] };
  const counts = { root: 0, route: 0, track: 0 };
  let fields: Fields = {};
  let fieldText: string | undefined;

  yield* parseXml(text, {
    onOpen({ path }) {
      if (path === 'gpx') counts.root += 1;
      else if (counts.root === 0) throw new InputError(NOT_GPX_MESSAGE);
      else if (path === 'gpx/rte') counts.route += 1;
      else if (path === 'gpx/trk') counts.track += 1;
      else if (path === 'gpx/wpt') fields = {};
      else if (FIELD_NAMES_BY_PATH.has(path)) fieldText = '';
    },
    onText(textPart) {
      if (fieldText !== undefined) fieldText += textPart;
    },
    onClose(element) {
      if (element.path === 'gpx/wpt') addWaypoint(result, element, fields);
      const fieldName = FIELD_NAMES_BY_PATH.get(element.path);
      if (!fieldName) return;
      fields[fieldName] = fieldText?.trim();
      fieldText = undefined;
    },
  });

  if (counts.root === 0) throw new InputError(NOT_GPX_MESSAGE);
  const otherContent = describeRoutesAndTracks(counts.route, counts.track);
  if (countEntries(result) === 0) {
    const content = otherContent ? `${otherContent} but no waypoints` : 'no waypoints';
    throw new InputError(`This file has ${content}. ${EXPORT_HINT}`);
  }
  if (otherContent)
    result.warnings.push(`Only waypoints are imported, not this file’s ${otherContent}.`);
  return result;
}
