import { read, utils } from '@e965/xlsx';
import { z } from 'zod';
import { METERS_PER_FOOT } from '@domain/units';
import type { Wreck } from '@domain/wrecks';
import type { ArcGisClient } from './arcGisClient';
import {
  createPosition,
  numberCell,
  parseChartCategory,
  parseDepthFt,
  parseName,
  textCell,
} from './fields';
import { findNearbyWrecks, SAME_WRECK_RADIUS_NM } from './matchWrecks';

const SERVICES_URL = 'https://encdirect.noaa.gov/arcgis/rest/services/encdirect';
// Most detailed first.
const SCALE_BANDS = ['berthing', 'harbour', 'approach', 'coastal', 'general', 'overview'];
const WRECK_LAYER_SUFFIX = '.Wreck_point';

const recordSchema = z.object({
  lat: numberCell,
  lon: numberCell,
  OBJNAM: textCell,
  CATWRK: textCell,
  /** Meters over the wreck. */
  VALSOU: numberCell,
});

type EncRecord = z.infer<typeof recordSchema>;

// `depth` is in meters regardless of the extract's `sounding_type` column.
const extractRecordSchema = z
  .object({
    latdec: numberCell,
    londec: numberCell,
    vesslterms: textCell,
    feature_type: textCell,
    depth: numberCell,
  })
  .transform((row): EncRecord => ({
    lat: row.latdec,
    lon: row.londec,
    OBJNAM: row.vesslterms,
    CATWRK: row.feature_type,
    VALSOU: row.depth,
  }));

function createWreck(record: EncRecord): Wreck {
  const position = createPosition(record.lat, record.lon);
  return {
    // The extract has no record numbers, and the service's object ids are not permanent.
    id: `enc-${position.lat}_${position.lon}`,
    name: parseName(record.OBJNAM),
    ...position,
    type: parseChartCategory(record.CATWRK),
    leastDepthFt: parseDepthFt(record.VALSOU / METERS_PER_FOOT),
    source: 'NOAA nautical charts',
  };
}

export function parseEncWorkbook(bytes: Uint8Array): Wreck[] {
  const sheets = Object.values(read(bytes, { type: 'array' }).Sheets);
  const rows = sheets.flatMap((sheet) => utils.sheet_to_json(sheet, { defval: null }));
  return extractRecordSchema.array().parse(rows).map(createWreck);
}

async function downloadScaleBand(client: ArcGisClient, band: string): Promise<Wreck[]> {
  const serviceUrl = `${SERVICES_URL}/enc_${band}/MapServer`;
  // Layer ids change when NOAA publishes a service again.
  const layers = await client.listLayers(serviceUrl);
  const layer = layers.find(({ name }) => name.endsWith(WRECK_LAYER_SUFFIX));
  if (!layer) throw new Error(`Service ${serviceUrl} has no layer named *${WRECK_LAYER_SUFFIX}`);
  const rows = await client.queryPoints(`${serviceUrl}/${layer.id}`);
  return recordSchema.array().parse(rows).map(createWreck);
}

/** A wreck that is charted at several scales is taken from the most detailed one. */
export async function downloadEncWrecks(client: ArcGisClient): Promise<Wreck[]> {
  const wrecks: Wreck[] = [];
  for (const band of SCALE_BANDS) {
    const bandWrecks = await downloadScaleBand(client, band);
    const newWrecks = bandWrecks.filter(
      (wreck) => findNearbyWrecks(wrecks, wreck, SAME_WRECK_RADIUS_NM).length === 0,
    );
    wrecks.push(...newWrecks);
  }
  return wrecks;
}
