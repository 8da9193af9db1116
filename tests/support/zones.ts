import { strToU8, zipSync } from 'fflate';
import { buildZoneCells } from '@functions/zones/buildZoneCells';

const POLYGON_SHAPE_TYPE = 5;
const COLUMN_WIDTH = 254;

/** Returns a closed, clockwise ring. */
export function buildRectangle({ south, west, north, east }) {
  return [
    [west, south],
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
}

export function buildOutline(zoneId, bounds, name = `Waters of ${zoneId}`) {
  return { zoneId, name, rings: [buildRectangle(bounds)] };
}

/** Returns the `getCell` parameter of the zone lookups. */
export function createCellLookup(outlines) {
  const cells = new Map(
    buildZoneCells(outlines).map(({ key, payload }) => [`${key.south},${key.west}`, payload]),
  );
  return ({ south, west }) => cells.get(`${south},${west}`);
}

function encodeShape({ rings }, index) {
  const coordinates = rings.flat(2);
  const header = Buffer.alloc(52 + 4 * rings.length);
  header.writeInt32BE(index + 1, 0);
  header.writeInt32BE((header.length - 8 + 8 * coordinates.length) / 2, 4);
  header.writeInt32LE(POLYGON_SHAPE_TYPE, 8);
  header.writeInt32LE(rings.length, 44);
  header.writeInt32LE(coordinates.length / 2, 48);
  let vertexIndex = 0;
  rings.forEach((ring, ringIndex) => {
    header.writeInt32LE(vertexIndex, 52 + 4 * ringIndex);
    vertexIndex += ring.length;
  });
  return Buffer.concat([header, new Uint8Array(Float64Array.from(coordinates).buffer)]);
}

function encodeTable(columnNames, rows) {
  const header = Buffer.alloc(32 * (columnNames.length + 1) + 1);
  header.writeUInt32LE(rows.length, 4);
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(1 + COLUMN_WIDTH * columnNames.length, 10);
  columnNames.forEach((name, index) => {
    const offset = 32 * (index + 1);
    header.write(name, offset);
    header.write('C', offset + 11);
    header.writeUInt8(COLUMN_WIDTH, offset + 16);
  });
  header.write('\r', header.length - 1);
  const lines = rows.map((row) => ` ${row.map((value) => value.padEnd(COLUMN_WIDTH)).join('')}`);
  return Buffer.concat([header, strToU8(`${lines.join('')}\x1a`)]);
}

/** Encodes a zipped shapefile, without the bounding boxes and the index that no reader needs. */
export function encodeZoneArchive(outlines, nameColumn) {
  const rows = outlines.map(({ zoneId, name = '' }) => [zoneId, name]);
  const header = Buffer.alloc(100);
  header.writeInt32LE(POLYGON_SHAPE_TYPE, 32);
  const files = {
    'zones.shp': Buffer.concat([header, ...outlines.map(encodeShape)]),
    'zones.dbf': encodeTable(['ID', nameColumn], rows),
  };
  return zipSync(files, { level: 0 });
}

/** Makes a loopback server respond as www.weather.gov does, with the files of 16 April 2026. */
export function serveZoneFiles(server, { coastal, offshore }) {
  const links = ['mz18mr25', 'mz16ap26', 'oz18mr25', 'oz16ap26', 'hz17fe26'].map(
    (name) => `<a href="/source/gis/Shapefiles/WSOM/${name}.zip">${name}.zip</a>`,
  );
  server.setResponse('/gis/MarineZones', { body: links.join('\n') });
  server.setResponse('/mz16ap26.zip', { body: encodeZoneArchive(coastal, 'NAME') });
  server.setResponse('/oz16ap26.zip', { body: encodeZoneArchive(offshore, 'Name') });
}

/** Returns files of a plausible size: the given zones, and hundreds more in the open Pacific. */
export function buildZoneFiles(coastal, offshore) {
  const buildFillers = (prefix, south) =>
    Array.from({ length: 300 }, (_, index) => {
      const west = -170 + index / 10;
      return buildOutline(prefix + (100 + index), {
        south,
        west,
        north: south + 1,
        east: west + 0.1,
      });
    });
  return {
    coastal: [...coastal, ...buildFillers('PHZ', 1)],
    offshore: [...offshore, ...buildFillers('PMZ', 2)],
  };
}
