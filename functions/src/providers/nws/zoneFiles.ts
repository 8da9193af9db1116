import { unzipSync } from 'fflate';
import type { Feature } from 'geojson';
import { open as openShapefile } from 'shapefile';
import simplify from 'simplify-js';
import { z } from 'zod';
import type { Vertex } from '@domain/zones/zoneCells';
import type { ZoneOutline } from '../../zones/buildZoneCells';
import type { HttpClient } from '../httpClient';

const PAGE_URL = 'https://www.weather.gov/gis/MarineZones';

// Coastal zones are first, so that they apply where an offshore zone overlaps them. The files of
// April 2026 have 569 and 130 records; one with far fewer would erase zones from the map.
const FILE_KINDS = [
  { prefix: 'mz', minZoneCount: 300 },
  { prefix: 'oz', minZoneCount: 60 },
];

// The months in file names. NWS does not document them, so some have several spellings.
const MONTH_CODES = 'ja fe,fb mr ap my jn jl,jy au,ag se,sp oc no,nv de,dc'.split(' ');

/** New zones take effect at this UTC hour of the date in their file's name. */
const EFFECTIVE_HOUR = 18;

/** About 220 m. */
const SIMPLIFY_TOLERANCE_DEG = 0.002;

// The coastal file has a NAME column, and the offshore file a Name column.
const attributesSchema = z.object({
  ID: z.string().regex(/^[A-Z]{2}Z\d{3}$/),
  NAME: z.string().nullish(),
  Name: z.string().nullish(),
});

type ZoneFile = { url: string; effectiveAt: number; minZoneCount: number };

/** Lists links such as `/source/gis/Shapefiles/WSOM/mz16ap26.zip`, newest first. */
function listFileLinks(html: string, prefix: string): { url: string; effectiveAt: number }[] {
  const linkPattern = new RegExp(`href="([^"]*/${prefix}(\\d\\d)([a-z]{2})(\\d\\d)\\.zip)"`, 'g');
  return [...html.matchAll(linkPattern)]
    .map(([, href = '', day, monthCode = '', year]) => {
      const monthIndex = MONTH_CODES.findIndex((codes) => codes.includes(monthCode));
      if (monthIndex < 0) throw new Error(`The month code of ${href} is unknown: ${monthCode}`);
      return {
        url: new URL(new URL(href, PAGE_URL).pathname, PAGE_URL).href,
        effectiveAt: Date.UTC(2000 + Number(year), monthIndex, Number(day), EFFECTIVE_HOUR),
      };
    })
    .sort((first, second) => second.effectiveAt - first.effectiveAt);
}

/** Resolves to the coastal and the offshore file in effect. NWS posts the next ones weeks early. */
async function findZoneFiles(httpClient: HttpClient, nowMs: number): Promise<ZoneFile[]> {
  const html = await httpClient.getText(PAGE_URL);
  return FILE_KINDS.map(({ prefix, minZoneCount }) => {
    const link = listFileLinks(html, prefix).find(({ effectiveAt }) => effectiveAt <= nowMs);
    if (!link) throw new Error(`${PAGE_URL} links no ${prefix} file that is in effect`);
    return { ...link, minZoneCount };
  });
}

function extractFile(archive: Uint8Array, extension: string): Uint8Array {
  const files = unzipSync(archive, { filter: ({ name }) => name.endsWith(extension) });
  const [bytes] = Object.values(files);
  if (!bytes) throw new Error(`The zone archive has no ${extension} file`);
  return bytes;
}

function simplifyRing(ring: number[][]): Vertex[] {
  const points = ring.map(([x = 0, y = 0]) => ({ x, y }));
  const isExact = true;
  return simplify(points, SIMPLIFY_TOLERANCE_DEG, isExact).map(({ x, y }) => [x, y]);
}

function parseOutline({ properties, geometry }: Feature): ZoneOutline {
  const { ID: zoneId, NAME, Name } = attributesSchema.parse(properties);
  if (geometry?.type !== 'Polygon' && geometry?.type !== 'MultiPolygon') {
    throw new Error(`The geometry of zone ${zoneId} is ${geometry?.type}; expected a polygon`);
  }
  const rings = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
  return {
    zoneId,
    name: NAME ?? Name ?? undefined,
    // An islet smaller than the tolerance collapses to a ring with no area.
    rings: rings.map(simplifyRing).filter((ring) => ring.length > 3),
  };
}

/** Downloads a zipped shapefile. Simplifies each record before it reads the next, to save memory. */
async function fetchZoneFile(
  httpClient: HttpClient,
  { url, minZoneCount }: ZoneFile,
): Promise<ZoneOutline[]> {
  const archive = await httpClient.getBytes(url);
  const source = await openShapefile(extractFile(archive, '.shp'), extractFile(archive, '.dbf'));
  const outlines: ZoneOutline[] = [];
  for (let record = await source.read(); !record.done; record = await source.read()) {
    outlines.push(parseOutline(record.value));
  }
  if (outlines.length < minZoneCount) {
    throw new Error(`${url} has ${outlines.length} zones; expected at least ${minZoneCount}`);
  }
  return outlines;
}

/** Resolves to every zone in effect at `nowMs`, and the time since which it has been. */
export async function fetchZoneOutlines(httpClient: HttpClient, nowMs: number) {
  const files = await findZoneFiles(httpClient, nowMs);
  const outlines: ZoneOutline[] = [];
  for (const file of files) outlines.push(...(await fetchZoneFile(httpClient, file)));
  return { outlines, effectiveAt: Math.max(...files.map(({ effectiveAt }) => effectiveAt)) };
}
