import { findNearbyStations, findStation } from '@domain/conditions/stations';
import { selectCurrentStation, selectTideStation } from '@/conditions/calculations/nearbyStations';

const KEYS_STATION = findStation('tide', '8724405');
const ORLANDO = { lat: 28.54, lon: -81.38 };

test.each([
  ['the ocean off Island Beach', 'Seaside Heights, Ocean', 39.85, -74.07],
  ['the sand of Island Beach', 'Seaside Heights, Ocean', 39.88, -74.0825],
  ['Barnegat Bay', 'Island Beach', 39.85, -74.11],
  ['the Gulf off Aransas Pass', 'Port Aransas (H. Caldwell Pier)', 27.9, -96.986],
  ['the Gulf off Sargent', 'Freeport Harbor', 28.7, -95.705],
  ['the Gulf off Cape Sable', 'Cape Sable, East Cape', 25.05, -81.2],
  ['Laguna Madre', 'Realitos Pennisula, Laguna Madre', 26.56, -97.33],
  ['Mosquito Lagoon, drawn as land,', 'Turtle Mound, Mosquito Lagoon', 28.931, -80.84],
  ['Morro Bay, which has no station,', 'Port San Luis', 35.35, -120.85],
  ['upper Laguna Madre', 'Packery Channel', 27.42, -97.35],
  ['the Banana River', 'Melbourne Causeway', 28.35, -80.64],
  ['the edge of the Banana River, drawn as land,', 'Melbourne Causeway', 28.34, -80.618],
  ['the basin of Port Canaveral', 'Port Canaveral (Trident Pier)', 28.41, -80.63],
  ['the Indian River', 'Vero Beach', 27.67, -80.378],
  ['the middle of Lake Pontchartrain', 'New Canal USCG Station, Lake Pontchartrain', 30.19, -90.11],
  ['the lower Neuse River', 'Oriental, Neuse River', 34.96, -76.79],
  ['Santa Rosa Sound', 'Woodlawn Beach, Santa Rosa Sound', 30.395, -86.86],
  ['the Hudson River', 'Peekskill', 41.3, -73.96],
  ['the middle of Chesapeake Bay', 'Rappahannock Light', 37.6, -76.1],
  ['Nantucket Sound', 'Hyannis Port', 41.5, -70.25],
  ['the Gulf side of Marathon', 'Vaca Key, USCG Station, Florida Bay', 24.74, -81.1],
  ['the ocean side of Marathon', 'Sombrero Key, Hawk Channel', 24.67, -81.1],
])('%s has the tide of %s', (_name, expectedName, lat, lon) => {
  expect(selectTideStation({ lat, lon }).name).toBe(expectedName);
});

test('a bay station drawn on the ocean side is selected at its own position', () => {
  expect(selectTideStation(findStation('tide', '8533345')).id).toBe('8533345');
});

test.each([
  ['Orlando', ORLANDO],
  ['Lake Okeechobee', { lat: 26.95, lon: -80.8 }],
  ['the Pamlico River, 49 nm from the station in its sound,', { lat: 35.45, lon: -76.89 }],
  ['Back Bay, behind the beach at Sandbridge,', { lat: 36.6, lon: -75.96 }],
  ['the canal at Coinjock, off Currituck Sound,', { lat: 36.34, lon: -75.95 }],
  ['the north end of the Banana River', { lat: 28.52, lon: -80.61 }],
  ['Baffin Bay, whose nearest station is on the Gulf beach,', { lat: 27.27, lon: -97.51 }],
])('%s has no tide station', (_name, position) => {
  expect(selectTideStation(position)).toBeUndefined();
});

test('a position outside the bundled coastline has a tide station', () => {
  expect(selectTideStation({ lat: -17.5, lon: -149.6 }).name).toMatch(/Papeete/);
});

test('a preferred tide station overrides the nearest one', () => {
  expect(selectTideStation(KEYS_STATION, '8724378').id).toBe('8724378');
});

test('a preferred tide station applies inland too', () => {
  expect(selectTideStation(ORLANDO, '8721604').id).toBe('8721604');
});

test('a preferred tide station more than 50 nm away is ignored', () => {
  expect(selectTideStation(KEYS_STATION, '8533941').id).toBe(KEYS_STATION.id);
});

test('a harbor has the current of its station', () => {
  expect(selectCurrentStation({ lat: 32.69, lon: -117.16 })).toBeDefined();
});

test('the ocean does not have the current of the harbor behind the beach', () => {
  const offSilverStrand = { lat: 32.61, lon: -117.145 };

  expect(findNearbyStations('current', offSilverStrand, 5)).not.toEqual([]);
  expect(selectCurrentStation(offSilverStrand)).toBeUndefined();
});
