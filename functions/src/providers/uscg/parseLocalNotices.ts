import { z } from 'zod';
import { groupItems } from '@domain/arrays';
import type { Position } from '@domain/geo';
import { DISTRICT_IDS, findDistrictId } from '@domain/notices/districts';
import type { Notice, NoticeKind } from '@domain/notices/notice';
import { roundToDigits } from '@domain/numbers';
import { joinText } from '@domain/text/joinText';
import { formatAidStatus, hasHazardCode } from './aidStatusText';
import { calculateLocation, parseValidItems } from './noticeParsing';

const optionalText = z
  .string()
  .trim()
  .nullish()
  .transform((text) => text || undefined);
const optionalNumber = z
  .number()
  .nullish()
  .transform((value) => value ?? undefined);

const sharedPropertiesSchema = z.object({
  // The district. With any other value, the feature's position decides.
  ATU: z.literal(DISTRICT_IDS).optional().catch(undefined),
  WATERWAY_NAME: optionalText,
  CREATE_DATE: optionalNumber,
  DECIMAL_LATITUDE: optionalNumber,
  DECIMAL_LONGITUDE: optionalNumber,
});

const textPropertiesSchema = sharedPropertiesSchema.extend({
  MSI_UID: z.number(),
  STATUS: optionalText,
  MSI_GROUP: optionalText,
  SUB_CATEGORY: optionalText,
  TYPE: optionalText,
  TITLE: optionalText,
  DESCRIPTION: optionalText,
  MODIFIED_DATE: optionalNumber,
  END_DATE: optionalNumber,
});

const aidPropertiesSchema = sharedPropertiesSchema.extend({
  LNM_UID: z.number(),
  NAME: optionalText,
  LLNR: optionalNumber,
  DISCREP_STATUS: optionalText,
  TC_STATUS: optionalText,
});

const geometry = z.object({ coordinates: z.unknown().optional() }).nullish();
const textFeatureSchema = z.object({ geometry, properties: textPropertiesSchema });
const aidFeatureSchema = z.object({ geometry, properties: aidPropertiesSchema });
const pageSchema = z.object({ features: z.array(z.unknown()) });

type Feature = {
  geometry?: z.infer<typeof geometry>;
  properties: z.infer<typeof sharedPropertiesSchema>;
};
type TextProperties = z.infer<typeof textPropertiesSchema>;
type AidProperties = z.infer<typeof aidPropertiesSchema>;
type NoticeContent = Omit<Notice, 'source' | 'districtId'>;

/** Flattens the `coordinates` of any GeoJSON geometry. */
function flattenCoordinates(coordinates: unknown): Position[] {
  if (!Array.isArray(coordinates)) return [];
  const [lon, lat] = coordinates;
  const isVertex = typeof lon === 'number' && typeof lat === 'number';
  return isVertex ? [{ lat, lon }] : coordinates.flatMap(flattenCoordinates);
}

function listVertices({ geometry, properties }: Feature): Position[] {
  const vertices = flattenCoordinates(geometry?.coordinates);
  if (vertices.length > 0) return vertices;
  return flattenCoordinates([properties.DECIMAL_LONGITUDE, properties.DECIMAL_LATITUDE]);
}

/** Returns no notice if `features` have neither a district nor a position inside one. */
function locateNotice(content: NoticeContent, features: [Feature, ...Feature[]]): Notice[] {
  const location = calculateLocation(features.flatMap(listVertices));
  const districtId =
    features[0].properties.ATU ?? (location.position && findDistrictId(location.position));
  return districtId ? [{ ...content, ...location, source: 'local', districtId }] : [];
}

function formatTitle({ TYPE, SUB_CATEGORY, WATERWAY_NAME }: TextProperties): string {
  return joinText([WATERWAY_NAME, TYPE ?? SUB_CATEGORY], ': ') || 'Local notice';
}

/** Some descriptions start with their category path, which repeats the title. */
function formatText({ DESCRIPTION, TITLE, MSI_GROUP, SUB_CATEGORY, TYPE }: TextProperties): string {
  const categoryLine = `${MSI_GROUP}/${SUB_CATEGORY}/${TYPE}\n`;
  return DESCRIPTION?.replace(categoryLine, '').trim() ?? TITLE ?? '';
}

function formatAidText({ DISCREP_STATUS, TC_STATUS, WATERWAY_NAME, LLNR }: AidProperties): string {
  const lines = [
    TC_STATUS ? `Temporary change: ${formatAidStatus(TC_STATUS)}` : formatAidStatus(DISCREP_STATUS),
    WATERWAY_NAME && `Waterway: ${WATERWAY_NAME}.`,
    // The files write 36826.7 as 36826.700000000004.
    LLNR !== undefined && `Light List number: ${roundToDigits(LLNR, 3)}.`,
  ];
  return joinText(lines, '\n');
}

/** Returns the features of one GeoJSON page. Throws on any other body. */
export function extractFeatures(body: unknown): unknown[] {
  return pageSchema.parse(body).features;
}

/** Parses a text layer of the Local Notice to Mariners. Several features can share one notice. */
export function parseTextNotices(features: unknown[], kind: NoticeKind): Notice[] {
  const activeFeatures = parseValidItems(textFeatureSchema, features).filter(
    ({ properties }) => !/^cancel/i.test(properties.STATUS ?? ''),
  );
  const featureGroups = groupItems(activeFeatures, ({ properties }) => properties.MSI_UID);
  return [...featureGroups.values()].flatMap((group) => {
    const [{ properties }] = group;
    const content = {
      id: `local-${properties.MSI_UID}`,
      kind,
      title: formatTitle(properties),
      text: formatText(properties),
      publishedAt: properties.MODIFIED_DATE ?? properties.CREATE_DATE,
      expiresAt: properties.END_DATE,
    };
    return locateNotice(content, group);
  });
}

/** Parses the discrepancies or the temporary changes of aids, which have codes instead of text. */
export function parseAidNotices(features: unknown[]): Notice[] {
  return parseValidItems(aidFeatureSchema, features).flatMap((feature) => {
    const { LNM_UID, NAME, DISCREP_STATUS, TC_STATUS, CREATE_DATE } = feature.properties;
    const content: NoticeContent = {
      id: `${TC_STATUS ? 'change' : 'discrepancy'}-${LNM_UID}`,
      kind: 'aid',
      title: NAME ?? 'Aid to navigation',
      text: formatAidText(feature.properties),
      isHazard: hasHazardCode(DISCREP_STATUS),
      publishedAt: CREATE_DATE,
    };
    return locateNotice(content, [feature]);
  });
}
