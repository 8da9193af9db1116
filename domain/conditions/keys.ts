import { z } from 'zod';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations';
import { DISTRICT_IDS } from '../notices/districts';
import { NOTICE_POLL_MINUTES } from '../notices/notice';

export const TILE_LAYERS = [
  'waves',
  'weather',
  'sst',
  'sstForecast',
  'chlorophyll',
  'clarity',
  'currents',
] as const;
export type TileLayer = (typeof TILE_LAYERS)[number];

/** These layers also have a dated tile for each of their last `HISTORY_DAY_COUNT` days. */
export const HISTORY_LAYERS: readonly TileLayer[] = ['sst', 'chlorophyll'];
export const HISTORY_DAY_COUNT = 7;

export const TILE_LEVELS = ['detail', 'overview'] as const;
export type TileLevel = (typeof TILE_LEVELS)[number];

export const TILE_SIZES_DEG: Record<TileLevel, number> = { detail: 2, overview: 10 };

export const DEPTH_LEVELS = ['fine', 'coarse', 'overview'] as const;
export type DepthLevel = (typeof DEPTH_LEVELS)[number];

/** A cell is about 90 m, 460 m or 1,850 m high. */
export const DEPTH_GRIDS: Record<DepthLevel, { sizeDeg: number; cellsPerSide: number }> = {
  fine: { sizeDeg: 0.25, cellsPerSide: 300 },
  coarse: { sizeDeg: 1, cellsPerSide: 240 },
  overview: { sizeDeg: 5, cellsPerSide: 300 },
};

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

function isAlignedToGrid(corner: { south: number; west: number }, sizeDeg: number): boolean {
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
    .refine((key) => isAlignedToGrid(key, TILE_SIZES_DEG.detail), ALIGNMENT_MESSAGE),
  z.object({ type: z.literal('marineZone'), latTenths, lonTenths }),
  z.object({ type: z.literal('zonePolygons'), south, west }),
  z.object({ type: z.literal('marineForecast'), zoneId }),
  z.object({ type: z.literal('advisories'), zoneId }),
  z.object({ type: z.literal('notices'), districtId: z.literal(DISTRICT_IDS) }),
  z
    .object({
      type: z.literal('tile'),
      layer: z.enum(TILE_LAYERS),
      level: z.enum(TILE_LEVELS),
      south,
      west,
      /** The UTC day of an image. Without it, the key is that of the newest tile. */
      date: z.iso.date().optional(),
    })
    .refine((key) => isAlignedToGrid(key, TILE_SIZES_DEG[key.level]), ALIGNMENT_MESSAGE),
  z
    .object({
      type: z.literal('depth'),
      level: z.enum(DEPTH_LEVELS),
      south: z.number().min(-90).lt(90),
      west: z.number().min(-180).lt(180),
    })
    .refine((key) => isAlignedToGrid(key, DEPTH_GRIDS[key.level].sizeDeg), ALIGNMENT_MESSAGE),
]);

export type ConditionsKey = z.infer<typeof conditionsKeySchema>;
export type ConditionsType = ConditionsKey['type'];
export type ConditionsKeyOf<Type extends ConditionsType> = Extract<ConditionsKey, { type: Type }>;
export type TileKey = ConditionsKeyOf<'tile'>;
export type DepthKey = ConditionsKeyOf<'depth'>;

type KeyDescriptor<Key> = {
  /** The time after which a copy is checked again. With `Infinity` it never expires. */
  refreshIntervalMs: number;
  /** Part of stored document ids and file names, so a change needs a migration. */
  listIdParts(key: Key): (string | number)[];
} & (
  | {
      /** The `refreshConditions` function fetches the key when an app requests it. */
      supply: 'onDemand';
    }
  | {
      /** A schedule stores the key, and the app only reads documents. */
      supply: 'scheduled';
      /** The keys of one product share a version index. */
      getProductId(key: Key): string;
    }
  | {
      /** The server no longer has the key. The app reads the files of an earlier release. */
      supply: 'retired';
    }
);

// Predictions change only when NOAA revises a station's constants.
const PREDICTION_REFRESH_INTERVAL_MS = 90 * DAY_MS;

const KEY_DESCRIPTORS = {
  tideExtremes: {
    supply: 'onDemand',
    refreshIntervalMs: PREDICTION_REFRESH_INTERVAL_MS,
    listIdParts: (key) => [key.stationId, key.year],
  },
  tideCurve: {
    supply: 'onDemand',
    refreshIntervalMs: PREDICTION_REFRESH_INTERVAL_MS,
    listIdParts: (key) => [key.stationId, key.year, key.month],
  },
  currentEvents: {
    supply: 'onDemand',
    refreshIntervalMs: PREDICTION_REFRESH_INTERVAL_MS,
    listIdParts: (key) => [key.stationId, key.year, key.month],
  },
  waterLevel: {
    supply: 'onDemand',
    refreshIntervalMs: 15 * MINUTE_MS,
    listIdParts: (key) => [key.stationId],
  },
  buoys: {
    supply: 'onDemand',
    refreshIntervalMs: 30 * MINUTE_MS,
    listIdParts: (key) => [key.south, key.west],
  },
  marineZone: {
    supply: 'retired',
    refreshIntervalMs: Infinity,
    listIdParts: (key) => [key.latTenths, key.lonTenths],
  },
  zonePolygons: {
    supply: 'scheduled',
    refreshIntervalMs: DAY_MS,
    listIdParts: (key) => [key.south, key.west],
    getProductId: (key) => key.type,
  },
  marineForecast: {
    supply: 'onDemand',
    refreshIntervalMs: HOUR_MS,
    listIdParts: (key) => [key.zoneId],
  },
  advisories: {
    supply: 'onDemand',
    refreshIntervalMs: 10 * MINUTE_MS,
    listIdParts: (key) => [key.zoneId],
  },
  notices: {
    supply: 'scheduled',
    refreshIntervalMs: NOTICE_POLL_MINUTES * MINUTE_MS,
    listIdParts: (key) => [key.districtId],
    getProductId: (key) => key.type,
  },
  tile: {
    supply: 'scheduled',
    refreshIntervalMs: HOUR_MS,
    listIdParts: ({ layer, level, south, west, date }) =>
      date ? [layer, level, south, west, date] : [layer, level, south, west],
    getProductId: ({ layer, date }) => (date ? `${layer}_${date}` : layer),
  },
  depth: {
    supply: 'onDemand',
    refreshIntervalMs: Infinity,
    listIdParts: (key) => [key.level, key.south, key.west],
  },
} satisfies { [Type in ConditionsType]: KeyDescriptor<ConditionsKeyOf<Type>> };

type TypeWithSupply<Supply> = {
  [Type in ConditionsType]: (typeof KEY_DESCRIPTORS)[Type]['supply'] extends Supply ? Type : never;
}[ConditionsType];

export type OnDemandType = TypeWithSupply<'onDemand'>;
export type OnDemandKey = ConditionsKeyOf<OnDemandType>;
export type ScheduledKey = ConditionsKeyOf<TypeWithSupply<'scheduled'>>;

function getDescriptor(key: ConditionsKey): KeyDescriptor<ConditionsKey> {
  return KEY_DESCRIPTORS[key.type];
}

export function isScheduledKey(key: ConditionsKey): key is ScheduledKey {
  return getDescriptor(key).supply === 'scheduled';
}

export function isOnDemandKey(key: ConditionsKey): key is OnDemandKey {
  return getDescriptor(key).supply === 'onDemand';
}

/** Returns the Firestore document id and local file name of `key`. */
export function getCacheId(key: ConditionsKey): string {
  return [key.type, ...getDescriptor(key).listIdParts(key)].join('_');
}

export function getProductId(key: ScheduledKey): string {
  const descriptor: { getProductId(key: ScheduledKey): string } = KEY_DESCRIPTORS[key.type];
  return descriptor.getProductId(key);
}

export function getRefreshIntervalMs(key: ConditionsKey): number {
  return getDescriptor(key).refreshIntervalMs;
}

/** Returns whether a copy of `key` that was current at `checkedAt` is due for a check. */
export function isOutdated(key: ConditionsKey, checkedAt: number, nowMs: number): boolean {
  // A `checkedAt` in the future means that a clock was wrong, so the age is unknown.
  return Math.abs(nowMs - checkedAt) >= getRefreshIntervalMs(key);
}

/** Returns the key of the same tile in the image of the UTC day that contains `timeMs`. */
export function getDatedTileKey(key: TileKey, timeMs: number): TileKey {
  return { ...key, date: new Date(timeMs).toISOString().slice(0, 10) };
}
