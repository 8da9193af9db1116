import { groupItems } from '@domain/arrays';
import type { CoastalRegion } from '@domain/coastalRegions';
import { isOnLand } from '@domain/coastline/land';
import { calculateDistanceNm, sortByDistance, type Position } from '@domain/geo';
import type { Place } from '@domain/places/places';
import type { StateCode } from '@domain/places/states';
import { createSearchKey } from '@domain/text/searchText';

export type Town = Position & { name: string; state: StateCode };

export type NamedStation = Position & {
  /** NOAA's name split at its commas, the most specific part first. */
  nameParts: string[];
  state: StateCode;
  /** The nearest populated place, of any size. */
  locality?: string;
  /** The number of stations that are predicted from this one. */
  subordinateCount: number;
};

type CoastalPlace = Town & Pick<Place, 'kind' | 'importance'>;

/** A station whose name includes the name of a body of water. */
type Mention = Town & {
  /** The station is named after the water, and not after a landmark in it or a distance from it. */
  isPrimary: boolean;
};

const SAME_WATER_RADIUS_NM = 40;
const SAME_TOWN_RADIUS_NM = 15;
const INLET_IMPORTANCE = 3;
const LARGE_WATER_IMPORTANCE = 4;

const ABBREVIATIONS: [pattern: RegExp, replacement: string][] = [
  [/\bHbr\b\.?/g, 'Harbor'],
  [/\bEnt\b\.?/g, 'Entrance'],
  [/\bChan\b\.?/g, 'Channel'],
  [/\bPt\b\.?/g, 'Point'],
  [/\bFt\b\.?/g, 'Fort'],
  [/\bIs?\./g, 'Island'],
  [/\bR\./g, 'River'],
  [/\bSW /g, 'Southwest '],
  [/\b(?:Saint|St\.?) /g, 'St. '],
];

const WATER_NAME_PATTERN =
  /^(?:Entrance to )?((?:(?:St\.|[A-Z][a-zA-Z'-]+) ){1,3}?(?:Inlet|Pass|Cut|Bay|Sound|Harbor|Strait|Lagoon))(?: (?:Entrance|Bridge|Channel|Marina|Jetty|Approach|Reach))*$/;
// These describe a station's position: "Off Johns Pass", "Inner Harbor".
const RELATIVE_NAME_PATTERN =
  /^(?:Above|Below|Between|Entrance|Inner|Inside|Near|Off|Outer|Outside|Upper|Lower|Yacht) /;
const DISTANCE_PATTERN = /\d ?(?:mile|n\.? ?m)/i;

/** Removes remarks in parentheses and spells each abbreviated word one way. */
function normalizePlaceName(name: string): string {
  return ABBREVIATIONS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    name.replace(/ ?\(.*?(?:\)|$)/g, ''),
  ).trim();
}

function listMentions({ nameParts, state, lat, lon }: NamedStation): Mention[] {
  const isOffset = nameParts.some((part) => DISTANCE_PATTERN.test(part));
  return nameParts.flatMap((part, index) => {
    const name = WATER_NAME_PATTERN.exec(normalizePlaceName(part))?.[1];
    if (!name || RELATIVE_NAME_PATTERN.test(name)) return [];
    return { name, state, lat, lon, isPrimary: index === 0 && !isOffset };
  });
}

/** Separates waters that share a name, by single-linkage clustering. */
function clusterMentions(mentions: Mention[]): Mention[][] {
  let clusters: Mention[][] = [];
  for (const mention of mentions) {
    const isLinked = (cluster: Mention[]) =>
      cluster.some((other) => calculateDistanceNm(mention, other) <= SAME_WATER_RADIUS_NM);
    const mergedCluster = [...clusters.filter(isLinked).flat(), mention];
    clusters = [...clusters.filter((cluster) => !isLinked(cluster)), mergedCluster];
  }
  return clusters;
}

function calculateCentroid(positions: Position[]): Position {
  const calculateMean = (axis: keyof Position) =>
    positions.reduce((sum, position) => sum + position[axis], 0) / positions.length;
  return { lat: calculateMean('lat'), lon: calculateMean('lon') };
}

/** Returns 1, plus 1 for each of `thresholds` that `value` reaches. */
function calculateImportance(value: number, thresholds: number[]): number {
  return 1 + thresholds.filter((threshold) => value >= threshold).length;
}

function createWater(mentions: Mention[]): CoastalPlace {
  const primaryMentions = mentions.filter(({ isPrimary }) => isPrimary);
  const candidates = primaryMentions.length > 0 ? primaryMentions : mentions;
  const { name, state, ...station } = sortByDistance(candidates, calculateCentroid(candidates))[0]!;
  const centroid = calculateCentroid(mentions);
  const radiusNm = Math.max(...mentions.map((mention) => calculateDistanceNm(centroid, mention)));
  // A station lies on the shore or at the entrance, so a large water is named at its middle.
  const { lat, lon } = radiusNm >= 3 && !isOnLand(centroid) ? centroid : station;
  const kind = /(?:Inlet|Pass|Cut)$/.test(name) ? 'inlet' : 'bay';
  const importance =
    kind === 'inlet' ? INLET_IMPORTANCE : calculateImportance(radiusNm, [0, 4, 15]);
  return { name, kind, state, lat, lon, importance };
}

/** Station names rarely mention the largest waters, because NOAA lists stations under them. */
export function buildLargeWaters(regions: readonly CoastalRegion[]): CoastalPlace[] {
  return regions.flatMap(({ name, states: [state], lat, lon }) =>
    state && WATER_NAME_PATTERN.test(name)
      ? { name, kind: 'bay', state, lat, lon, importance: LARGE_WATER_IMPORTANCE }
      : [],
  );
}

/** Returns one place for each inlet or bay that the names of `stations` mention. */
export function buildWaters(stations: NamedStation[]): CoastalPlace[] {
  const mentions = stations.flatMap(listMentions);
  const mentionsByName = groupItems(mentions, ({ name }) => createSearchKey(name));
  return [...mentionsByName.values()].flatMap(clusterMentions).map(createWater);
}

function isSameTown(first: Position, second: Position): boolean {
  return calculateDistanceNm(first, second) <= SAME_TOWN_RADIUS_NM;
}

/** The source has no populations, so ports rank by the stations that are named after them. */
function calculateTownImportance(town: Town, stations: NamedStation[]): number {
  const names = [town.name, `${town.name} Harbor`, town.name.replace(/ City$/, '')];
  const stationCount = stations
    .filter((station) => isSameTown(town, station))
    .filter(({ nameParts }) => nameParts.some((part) => names.includes(normalizePlaceName(part))))
    .reduce((count, { subordinateCount }) => count + 1 + subordinateCount, 0);
  return calculateImportance(stationCount, [1, 3, 30]);
}

/** Returns `towns`, plus the smaller localities that a station is named after. */
export function buildTowns(towns: Town[], stations: NamedStation[]): CoastalPlace[] {
  const localities = stations.flatMap(({ nameParts: [name = ''], locality = '', ...station }) =>
    normalizePlaceName(name) === normalizePlaceName(locality) ? { ...station, name } : [],
  );
  const townsByName = groupItems(
    [...towns, ...localities].map(({ name, state, lat, lon }) => {
      return { name: normalizePlaceName(name), state, lat, lon };
    }),
    ({ name }) => createSearchKey(name),
  );
  return [...townsByName.values()]
    .flatMap((group) =>
      group.filter((town) => town === group.find((other) => isSameTown(town, other))),
    )
    .map((town) => ({
      ...town,
      kind: 'town',
      importance: calculateTownImportance(town, stations),
    }));
}
