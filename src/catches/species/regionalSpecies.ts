import { sortByDistance, type Position } from '@domain/geo';

const NEW_ENGLAND =
  'Striped Bass, Bluefish, Haddock, Atlantic Cod, Atlantic Mackerel, Winter Flounder, Pollock, Bluefin Tuna';
const MID_ATLANTIC =
  'Striped Bass, Summer Flounder, Black Sea Bass, Bluefish, Tautog, Scup, Weakfish, False Albacore';
const CHESAPEAKE =
  'Striped Bass, Redfish, Spotted Seatrout, Summer Flounder, Cobia, Atlantic Croaker, Spot, Bluefish';
const SOUTHEAST =
  'Redfish, Spotted Seatrout, Southern Flounder, Sheepshead, Black Drum, Spanish Mackerel, King Mackerel, Black Sea Bass';
const SOUTH_FLORIDA =
  'Yellowtail Snapper, Mahi-Mahi, Mangrove Snapper, Snook, Tarpon, Mutton Snapper, King Mackerel, Sailfish';
const CENTRAL_FLORIDA =
  'Redfish, Spotted Seatrout, Snook, Mangrove Snapper, Gag Grouper, Spanish Mackerel, Red Snapper, Tarpon';
const NORTHERN_GULF =
  'Redfish, Spotted Seatrout, Red Snapper, Southern Flounder, Black Drum, Sheepshead, King Mackerel, Cobia';
const SOUTHERN_CALIFORNIA =
  'Calico Bass, California Yellowtail, California Halibut, Barred Sand Bass, Bluefin Tuna, White Seabass, Vermilion Rockfish, California Sheephead';
const NORTHERN_CALIFORNIA =
  'Lingcod, California Halibut, Chinook Salmon, Striped Bass, Black Rockfish, Vermilion Rockfish, Cabezon, Barred Surfperch';
const NORTHWEST =
  'Chinook Salmon, Coho Salmon, Lingcod, Black Rockfish, Pacific Halibut, Albacore, Cabezon, Redtail Surfperch';
const ALASKA =
  'Pacific Halibut, Chinook Salmon, Coho Salmon, Black Rockfish, Lingcod, Pink Salmon, Yelloweye Rockfish, Pacific Cod';
const PACIFIC_ISLANDS =
  'Mahi-Mahi, Yellowfin Tuna, Wahoo, Skipjack Tuna, Bluefin Trevally, Giant Trevally, Blue Marlin, Bonefish';
const CARIBBEAN =
  'Mahi-Mahi, Tarpon, Yellowtail Snapper, Wahoo, Snook, Great Barracuda, Mutton Snapper, Blue Marlin';

const REGION_CENTERS = [
  { lat: 43.3, lon: -69.8, species: NEW_ENGLAND },
  { lat: 41.1, lon: -71.3, species: MID_ATLANTIC },
  { lat: 39.5, lon: -74, species: MID_ATLANTIC },
  { lat: 37.5, lon: -76.2, species: CHESAPEAKE },
  { lat: 34.5, lon: -76.8, species: SOUTHEAST },
  { lat: 31.3, lon: -81, species: SOUTHEAST },
  { lat: 28.2, lon: -80.5, species: CENTRAL_FLORIDA },
  { lat: 25, lon: -80.4, species: SOUTH_FLORIDA },
  { lat: 27.3, lon: -82.7, species: CENTRAL_FLORIDA },
  { lat: 30, lon: -86.5, species: NORTHERN_GULF },
  { lat: 28.5, lon: -95.5, species: NORTHERN_GULF },
  { lat: 33.2, lon: -118.3, species: SOUTHERN_CALIFORNIA },
  { lat: 37.5, lon: -122.7, species: NORTHERN_CALIFORNIA },
  { lat: 46, lon: -124, species: NORTHWEST },
  { lat: 57, lon: -136, species: ALASKA },
  { lat: 57, lon: -155, species: ALASKA },
  { lat: 21, lon: -157.5, species: PACIFIC_ISLANDS },
  { lat: 18.3, lon: -66, species: CARIBBEAN },
];

/** Lists common species of the US coast that is nearest to `position`. */
export function listRegionalSpecies(position: Position): string[] {
  return sortByDistance(REGION_CENTERS, position)[0]?.species.split(', ') ?? [];
}
