import Papa from 'papaparse';
import { z } from 'zod';
import { METERS_PER_FOOT } from '@domain/units';
import type { PositionQuality, Wreck } from '@domain/wrecks';
import type { ArcGisClient } from './arcGisClient';
import {
  createPosition,
  numberCell,
  parseChartCategory,
  parseDepthFt,
  parseName,
  parseYear,
  textCell,
} from './fields';

// NOAA retired AWOIS. New York State hosts this copy.
const MIRROR_LAYER_URL =
  'https://services5.arcgis.com/HDRa0B57OVrv2E1q/arcgis/rest/services/Wrecks_and_Obstructions/FeatureServer/0';
const NON_WRECK_PATTERN = /^(obstruction|sounding)/i;
const FEET_PER_FATHOM = 6;

const POSITION_QUALITIES: Record<string, PositionQuality> = {
  High: 'high',
  Med: 'medium',
  Low: 'approximate',
  Poor: 'approximate',
};

const recordSchema = z.object({
  RECRD: textCell,
  VESSLTERMS: textCell,
  FEATURE_TYPE: textCell,
  LATDEC: numberCell,
  LONDEC: numberCell,
  GP_QUALITY: textCell,
  DEPTH: numberCell,
  SOUNDING_TYPE: textCell,
  YEARSUNK: numberCell,
});

type AwoisRecord = z.infer<typeof recordSchema>;

const mirrorRecordSchema = z
  .object({
    record: textCell,
    vesselTerm: textCell,
    lat: numberCell,
    lon: numberCell,
    positionQu: textCell,
    depth: numberCell,
    soundingTy: textCell,
    yearSunk: numberCell,
  })
  .transform((row): AwoisRecord => ({
    RECRD: row.record,
    VESSLTERMS: row.vesselTerm,
    FEATURE_TYPE: '',
    LATDEC: row.lat,
    LONDEC: row.lon,
    GP_QUALITY: row.positionQu,
    DEPTH: row.depth,
    SOUNDING_TYPE: row.soundingTy,
    YEARSUNK: row.yearSunk,
  }));

/** A depth with no unit is unknown. */
function convertDepthToFt(depth: number, soundingType: string): number | undefined {
  if (/feet/i.test(soundingType)) return parseDepthFt(depth);
  if (/meters/i.test(soundingType)) return parseDepthFt(depth / METERS_PER_FOOT);
  if (/fathoms/i.test(soundingType)) return parseDepthFt(depth * FEET_PER_FATHOM);
  return undefined;
}

function createWreck(record: AwoisRecord): Wreck {
  return {
    id: `awois-${record.RECRD}`,
    name: parseName(record.VESSLTERMS),
    ...createPosition(record.LATDEC, record.LONDEC),
    type: parseChartCategory(record.FEATURE_TYPE),
    yearSunk: parseYear(record.YEARSUNK),
    leastDepthFt: convertDepthToFt(record.DEPTH, record.SOUNDING_TYPE),
    positionQuality: POSITION_QUALITIES[record.GP_QUALITY],
    source: 'NOAA AWOIS',
  };
}

export function parseAwoisCsv(bytes: Uint8Array): Wreck[] {
  const text = new TextDecoder('windows-1252').decode(bytes);
  const { data } = Papa.parse(text, { header: true, skipEmptyLines: true });
  return recordSchema.array().parse(data).map(createWreck);
}

export async function downloadAwoisWrecks(client: ArcGisClient): Promise<Wreck[]> {
  const records = mirrorRecordSchema.array().parse(await client.queryPoints(MIRROR_LAYER_URL));
  return records.filter((record) => !NON_WRECK_PATTERN.test(record.VESSLTERMS)).map(createWreck);
}
