import { z } from 'zod';
import { DISTRICT_IDS } from '@domain/notices/districts';
import type { Notice, NoticeKind } from '@domain/notices/notice';
import { parseValidItems } from './parseValidItems';

const optionalText = z
  .string()
  .trim()
  .nullish()
  .transform((text) => text || undefined);
const optionalNumber = z
  .number()
  .nullish()
  .transform((value) => value ?? undefined);

const propertiesSchema = z.object({
  MSI_UID: z.number(),
  ATU: z.literal(DISTRICT_IDS),
  STATUS: optionalText,
  MSI_GROUP: optionalText,
  SUB_CATEGORY: optionalText,
  TYPE: optionalText,
  TITLE: optionalText,
  WATERWAY_NAME: optionalText,
  DESCRIPTION: optionalText,
  CREATE_DATE: optionalNumber,
  MODIFIED_DATE: optionalNumber,
  END_DATE: optionalNumber,
  DECIMAL_LATITUDE: optionalNumber,
  DECIMAL_LONGITUDE: optionalNumber,
});

const featureSchema = z.object({ properties: propertiesSchema });
const pageSchema = z.object({ features: z.array(z.unknown()) });

type Properties = z.infer<typeof propertiesSchema>;

function formatTitle({ TYPE, SUB_CATEGORY, WATERWAY_NAME }: Properties): string {
  return [WATERWAY_NAME, TYPE ?? SUB_CATEGORY].filter(Boolean).join(': ') || 'Local notice';
}

/** Some descriptions start with their category path, which repeats the title. */
function formatText({ DESCRIPTION, TITLE, MSI_GROUP, SUB_CATEGORY, TYPE }: Properties): string {
  const categoryLine = `${MSI_GROUP}/${SUB_CATEGORY}/${TYPE}\n`;
  return DESCRIPTION?.replace(categoryLine, '').trim() ?? TITLE ?? '';
}

function buildNotice(properties: Properties, kind: NoticeKind): Notice {
  const { DECIMAL_LATITUDE: lat, DECIMAL_LONGITUDE: lon } = properties;
  return {
    id: `local-${properties.MSI_UID}`,
    districtId: properties.ATU,
    source: 'local',
    kind,
    title: formatTitle(properties),
    text: formatText(properties),
    publishedAt: properties.MODIFIED_DATE ?? properties.CREATE_DATE,
    expiresAt: properties.END_DATE,
    position: lat === undefined || lon === undefined ? undefined : { lat, lon },
  };
}

/** Parses one GeoJSON page of Local Notices to Mariners. Throws on any other body. */
export function parseLocalNotices(body: unknown, kind: NoticeKind): Notice[] {
  return parseValidItems(featureSchema, pageSchema.parse(body).features)
    .filter(({ properties }) => !/^cancel/i.test(properties.STATUS ?? ''))
    .map(({ properties }) => buildNotice(properties, kind));
}
