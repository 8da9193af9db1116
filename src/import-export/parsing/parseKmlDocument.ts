import { InputError } from '@domain/InputError';
import { forEachInSteps, scaleSteps, type Steps } from '@domain/steps';
import { findUnitSymbols, parseMeasurement } from '@domain/text/measurementText';
import { formatCount } from '@domain/text/numberText';
import { parseColorName, parseSymbolName } from '../plotterSymbols';
import { convertDescriptionToText } from './descriptionText';
import {
  addWaypoint,
  assertEntryCount,
  createParsedEntries,
  createValueError,
  joinNoteParts,
  normalizeDepthFt,
  normalizeTimeMs,
  readDegrees,
  type ParsedEntries,
  type WaypointDetails,
} from './entries';
import { getChildText, listDescendants, parseXml, type XmlElement } from './parseXml';

const KML_FORMAT = { rootName: 'kml', subtreeNames: ['Placemark', 'Style', 'StyleMap'] };
const PARSING_FRACTION = 0.8;
// KML writes alpha, blue, green, red. The color tints the icon, so white leaves it unchanged.
const KML_COLOR_PATTERN = /^#?..(?!ffffff)(..)(..)(..)$/i;
const DEPTH_VALUE_PATTERN = /^\d{1,3}(\.\d+)? ?[a-z']*$/i;

type IconStyle = Pick<WaypointDetails, 'symbol' | 'color'>;
type DataField = { title: string; value: string };

type Point = {
  name?: string;
  coordinates: string;
  styleUrl?: string;
  inlineStyle?: IconStyle;
  container?: XmlElement;
  details: Pick<WaypointDetails, 'note' | 'depthFt' | 'createdAt'>;
};

function readIconStyle(style: XmlElement): IconStyle {
  const iconName = getChildText(style, 'IconStyle', 'Icon', 'href')?.split(/[/.]/).at(-2);
  const [, blue, green, red] =
    KML_COLOR_PATTERN.exec(getChildText(style, 'IconStyle', 'color') ?? '') ?? [];
  return {
    symbol: parseSymbolName(iconName),
    color: parseColorName(red ? `#${red}${green}${blue}` : iconName),
  };
}

function readDataFields(descendants: XmlElement[]): DataField[] {
  return descendants.flatMap((element) => {
    const title = element.attributes.name;
    const value =
      element.name === 'SimpleData' ? getChildText(element) : getChildText(element, 'value');
    // Google's own fields, such as gx_media_links, are not the user's.
    return title && value && !title.startsWith('gx_') ? { title, value } : [];
  });
}

/** A depth whose field names no unit stays in the note. */
function readDepthFt(fields: DataField[]): number | undefined {
  const field = fields.find(
    ({ title, value }) => /depth/i.test(title) && DEPTH_VALUE_PATTERN.test(value),
  );
  if (!field) return undefined;
  const titleUnit = findUnitSymbols('depth', field.title).at(-1) ?? '';
  return normalizeDepthFt(parseMeasurement('depth', field.value, 'imperial', titleUnit) ?? 0);
}

function readPoints(placemark: XmlElement): Point[] {
  const descendants = listDescendants(placemark);
  const pointElements = descendants.filter(({ name }) => name === 'Point');
  if (pointElements.length === 0) return [];

  const fields = readDataFields(descendants);
  const description = convertDescriptionToText(getChildText(placemark, 'description')) ?? '';
  // My Maps repeats the fields as lines of the description.
  const descriptionLines = new Set(description.split('\n'));
  const fieldLines = fields
    .map(({ title, value }) => `${title}: ${convertDescriptionToText(value) ?? ''}`)
    .filter((line) => !descriptionLines.has(line));
  const style = placemark.children.find((child) => getChildText(child, 'IconStyle'));
  const commonFields = {
    name: getChildText(placemark, 'name'),
    styleUrl: getChildText(placemark, 'styleUrl'),
    inlineStyle: style && readIconStyle(style),
    container: placemark.parent,
    details: {
      note: joinNoteParts([description, ...fieldLines]),
      depthFt: readDepthFt(fields),
      createdAt: normalizeTimeMs(Date.parse(getChildText(placemark, 'TimeStamp', 'when') ?? '')),
    },
  };
  return pointElements.map((element) => ({
    ...commonFields,
    coordinates: getChildText(element, 'coordinates') ?? '',
  }));
}

function readPosition(coordinates: string) {
  const values = coordinates.split(',', 4).map((value) => value.trim());
  // Decimal commas would give more than longitude, latitude and altitude.
  if (values.length > 3) throw createValueError('position', coordinates);
  const [lon = '', lat = ''] = values;
  return { lat: readDegrees(lat, 'lat'), lon: readDegrees(lon, 'lon') };
}

/** Reads each point of a KML document as a waypoint, in the group of its innermost folder. */
export function* parseKmlDocument(text: string): Steps<ParsedEntries> {
  const points: Point[] = [];
  const stylesByUrl = new Map<string | undefined, IconStyle>();
  const normalUrlsByMapUrl = new Map<string | undefined, string | undefined>();
  const namesByFolder = new Map<XmlElement | undefined, string | undefined>();
  let shapeCount = 0;

  const parsingSteps = parseXml(text, KML_FORMAT, (element) => {
    const { name, parent, attributes, children } = element;
    if (name === 'Placemark') {
      const placemarkPoints = readPoints(element);
      if (placemarkPoints.length === 0) shapeCount += 1;
      for (const point of placemarkPoints) points.push(point);
      assertEntryCount(points.length);
    } else if (name === 'Style') {
      stylesByUrl.set(`#${attributes.id}`, readIconStyle(element));
    } else if (name === 'StyleMap') {
      const normalPair = children.find((pair) => getChildText(pair, 'key') === 'normal');
      normalUrlsByMapUrl.set(`#${attributes.id}`, getChildText(normalPair, 'styleUrl'));
    } else if (name === 'name' && parent?.name === 'Folder') {
      namesByFolder.set(parent, getChildText(element));
    }
  });
  yield* scaleSteps(parsingSteps, 0, PARSING_FRACTION);

  const shapesText = formatCount(shapeCount, 'line or shape', 'lines or shapes');
  if (points.length === 0) {
    const content = shapeCount > 0 ? `${shapesText} but no placemarks` : 'no placemarks';
    throw new InputError(`This file has ${content}. Export the folder that holds your pins.`);
  }

  // A style or a folder's name can follow the placemarks that use it.
  const result = createParsedEntries();
  const readingSteps = forEachInSteps(points, (point) =>
    addWaypoint(result, { name: point.name }, () => ({
      ...readPosition(point.coordinates),
      ...point.details,
      ...(point.inlineStyle ??
        stylesByUrl.get(normalUrlsByMapUrl.get(point.styleUrl) ?? point.styleUrl)),
      group: namesByFolder.get(point.container),
    })),
  );
  yield* scaleSteps(readingSteps, PARSING_FRACTION, 1);
  if (shapeCount > 0) result.warnings.push(`This file’s ${shapesText} can’t be imported.`);
  return result;
}
