import { isInBounds, type Bounds, type Position } from '../geo';

export const DISTRICT_IDS = [1, 5, 7, 8, 9, 11, 13, 14, 17] as const;

/** The number of a Coast Guard district. */
export type DistrictId = (typeof DISTRICT_IDS)[number];

type District = {
  name: string;
  coast: string;
  /** Without the Heartland District's three river sectors. */
  sectors: string[];
  /** Rectangles that meet where the official boundaries cross the coast. Offshore they are rough. */
  areas: Bounds[];
};

export const DISTRICTS: Record<DistrictId, District> = {
  1: {
    name: 'Northeast District',
    coast: 'Maine to northern New Jersey',
    sectors: [
      'Northern New England',
      'Boston',
      'Southeastern New England',
      'Long Island Sound',
      'New York',
    ],
    areas: [
      { south: 40.3, west: -74.7, north: 47.5, east: -60 },
      { south: 39, west: -72.3, north: 40.3, east: -60 },
    ],
  },
  5: {
    name: 'East District',
    coast: 'Central New Jersey to North Carolina',
    sectors: ['Delaware Bay', 'Maryland-NCR', 'Virginia', 'North Carolina'],
    areas: [
      { south: 33.2, west: -78.54, north: 40.3, east: -72.3 },
      { south: 33.2, west: -72.3, north: 39, east: -60 },
    ],
  },
  7: {
    name: 'Southeast District',
    coast: 'South Carolina to the Florida peninsula, Puerto Rico, US Virgin Islands',
    sectors: ['Charleston', 'Jacksonville', 'Miami', 'Key West', 'St. Petersburg', 'San Juan'],
    areas: [
      { south: 33.2, west: -83.83, north: 35, east: -78.54 },
      { south: 15, west: -83.83, north: 33.2, east: -60 },
    ],
  },
  8: {
    name: 'Heartland District',
    coast: 'Florida Panhandle to Texas',
    sectors: ['Mobile', 'New Orleans', 'Houston-Galveston', 'Corpus Christi'],
    areas: [{ south: 24, west: -104, north: 41, east: -83.83 }],
  },
  9: {
    name: 'Great Lakes District',
    coast: 'The Great Lakes',
    sectors: ['Eastern Great Lakes', 'Detroit', 'Lake Michigan', 'Northern Great Lakes'],
    areas: [{ south: 41, west: -93, north: 49, east: -74.7 }],
  },
  11: {
    name: 'Southwest District',
    coast: 'California',
    sectors: ['San Diego', 'Los Angeles-Long Beach', 'San Francisco', 'Humboldt Bay'],
    areas: [{ south: 30, west: -135, north: 42, east: -114 }],
  },
  13: {
    name: 'Northwest District',
    coast: 'Oregon and Washington',
    sectors: ['Columbia River', 'Puget Sound'],
    areas: [{ south: 42, west: -135, north: 49.1, east: -114 }],
  },
  14: {
    name: 'Oceania District',
    coast: 'Hawaii, Guam, American Samoa',
    sectors: ['Honolulu', 'Guam'],
    areas: [
      { south: 15, west: -180, north: 30, east: -150 },
      { south: 11, west: 142, north: 22, east: 148 },
      { south: -16, west: -171.2, north: -10, east: -167 },
    ],
  },
  17: {
    name: 'Arctic District',
    coast: 'Alaska',
    sectors: ['Southeast Alaska', 'Western Alaska'],
    areas: [{ south: 50, west: 170, north: 75, east: 230.1 }],
  },
};

/** Lists the names of the district's office and sectors, each of which has its own broadcasts. */
export function listIssuers(districtId: DistrictId): string[] {
  const { name, sectors } = DISTRICTS[districtId];
  return [name, ...sectors];
}

/** Returns undefined for a position outside every district. */
export function findDistrictId(position: Position): DistrictId | undefined {
  return DISTRICT_IDS.find((id) => DISTRICTS[id].areas.some((area) => isInBounds(position, area)));
}

function hasOverlap(first: Bounds, second: Bounds): boolean {
  const hasLonOverlap = [-360, 0, 360].some(
    (shift) => first.west + shift <= second.east && first.east + shift >= second.west,
  );
  return hasLonOverlap && first.south <= second.north && first.north >= second.south;
}

export function listDistrictIdsInBounds(bounds: Bounds): DistrictId[] {
  return DISTRICT_IDS.filter((id) => DISTRICTS[id].areas.some((area) => hasOverlap(area, bounds)));
}

/** The page has the broadcasts of every sector of the district. */
export function getBroadcastSearchUrl(districtId: DistrictId): string {
  return `https://www.navcen.uscg.gov/broadcast-notice-to-mariners-search?district=${districtId}`;
}
