import { z } from 'zod';

export const TILE_LAYERS = [
  'waves',
  'weather',
  'sst',
  'chlorophyll',
  'clarity',
  'currents',
] as const;
export type TileLayer = (typeof TILE_LAYERS)[number];

export const TILE_LEVELS = ['detail', 'overview'] as const;
export type TileLevel = (typeof TILE_LEVELS)[number];

export const TILE_SIZES_DEG: Record<TileLevel, number> = { detail: 2, overview: 10 };

const stationId = z.string().regex(/^[A-Za-z0-9]{3,12}$/);
const zoneId = z.string().regex(/^[A-Z]{2}Z[0-9]{3}$/);

// UTC calendar periods.
const year = z.int().min(1970).max(2100);
const month = z.int().min(1).max(12);

// The south-west corner of a tile, in degrees.
const south = z.int().min(-90).max(88);
const west = z.int().min(-180).max(178);

// A position in tenths of a degree.
const latTenths = z.int().min(-900).max(900);
const lonTenths = z.int().min(-1800).max(1800);

function isAlignedToGrid(corner: { south: number; west: number }, level: TileLevel): boolean {
  const sizeDeg = TILE_SIZES_DEG[level];
  return corner.south % sizeDeg === 0 && corner.west % sizeDeg === 0;
}

const ALIGNMENT_MESSAGE = 'south and west must be multiples of the tile size';

export const conditionsKeySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('tideExtremes'), stationId, year }),
  z.object({ type: z.literal('tideCurve'), stationId, year, month }),
  z.object({ type: z.literal('currentEvents'), stationId, year, month }),
  z.object({ type: z.literal('waterLevel'), stationId }),
  z
    .object({ type: z.literal('buoys'), south, west })
    .refine((key) => isAlignedToGrid(key, 'detail'), ALIGNMENT_MESSAGE),
  z.object({ type: z.literal('marineZone'), latTenths, lonTenths }),
  z.object({ type: z.literal('marineForecast'), zoneId }),
  z.object({ type: z.literal('advisories'), zoneId }),
  z
    .object({
      type: z.literal('tile'),
      layer: z.enum(TILE_LAYERS),
      level: z.enum(TILE_LEVELS),
      south,
      west,
    })
    .refine((key) => isAlignedToGrid(key, key.level), ALIGNMENT_MESSAGE),
]);

export type ConditionsKey = z.infer<typeof conditionsKeySchema>;
export type ConditionsType = ConditionsKey['type'];
export type ConditionsKeyOf<Type extends ConditionsType> = Extract<ConditionsKey, { type: Type }>;
export type TileKey = ConditionsKeyOf<'tile'>;

function getKeyParts(key: ConditionsKey): (string | number)[] {
  switch (key.type) {
    case 'tideExtremes':
      return [key.stationId, key.year];
    case 'tideCurve':
    case 'currentEvents':
      return [key.stationId, key.year, key.month];
    case 'waterLevel':
      return [key.stationId];
    case 'buoys':
      return [key.south, key.west];
    case 'marineZone':
      return [key.latTenths, key.lonTenths];
    case 'marineForecast':
    case 'advisories':
      return [key.zoneId];
    case 'tile':
      return [key.layer, key.level, key.south, key.west];
  }
}

/** Returns the Firestore document id and local file name of `key`. */
export function getCacheId(key: ConditionsKey): string {
  return [key.type, ...getKeyParts(key)].join('_');
}
