import { isInBounds, type Bounds, type Position } from '../geo';
import type { StateCode } from './states';

export type PlaceKind = 'inlet' | 'bay' | 'town' | 'fishingGround';

export type Place = Position & {
  id: string;
  name: string;
  kind: PlaceKind;
  /** From 1, a local name, to 4, a name that orients a view of several states. */
  importance: number;
  state?: StateCode;
  /** Other names that anglers use. */
  aliases?: string[];
};

/** A row of `assets/places/coastal.json`. */
export type CoastalPlaceRow = [
  name: string,
  kind: PlaceKind,
  state: StateCode,
  lat: number,
  lon: number,
  importance: number,
];

type FishingGroundFile = { fishingGrounds: Omit<Place, 'id' | 'kind'>[] };
type WaterFile = { waters: Omit<Place, 'id' | 'kind'>[] };

let loadedPlaces: readonly Place[] | undefined;

// `require` defers the evaluation of each file until its first use.
function readPlaces(): Place[] {
  const rows: CoastalPlaceRow[] = require('../../assets/places/coastal.json');
  const { fishingGrounds }: FishingGroundFile = require('../../assets/places/fishingGrounds.json');
  const { waters }: WaterFile = require('../../assets/places/waters.json');
  const grounds = fishingGrounds.map(({ name, aliases, lat, lon, importance }, index): Place => {
    return { id: `ground-${index}`, name, aliases, kind: 'fishingGround', lat, lon, importance };
  });
  const bays = waters.map(({ name, state, lat, lon, importance }, index): Place => {
    return { id: `water-${index}`, name, kind: 'bay', state, lat, lon, importance };
  });
  const coastalPlaces = rows.map(([name, kind, state, lat, lon, importance], index): Place => {
    return { id: `coastal-${index}`, name, kind, state, lat, lon, importance };
  });
  return [...grounds, ...bays, ...coastalPlaces].sort(
    (first, second) => second.importance - first.importance,
  );
}

/** Returns every bundled place, the most important first. */
export function listPlaces(): readonly Place[] {
  return (loadedPlaces ??= readPlaces());
}

/** Returns the places in `bounds`, the most important first. The order does not depend on `bounds`. */
export function listPlacesInBounds(bounds: Bounds): Place[] {
  return listPlaces().filter((place) => isInBounds(place, bounds));
}
