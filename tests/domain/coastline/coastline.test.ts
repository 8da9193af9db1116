import { doesLineCrossLand, findNearestCoast, listCoastCrossings } from '@domain/coastline/coast';
import { isCoastlineCovered } from '@domain/coastline/coastlineTiles';
import { isOnLand, listCoastLines, listLandRings, rasterizeLand } from '@domain/coastline/land';
import { calculateDistanceNm } from '@domain/geo';

const OFF_ISLAND_BEACH = { lat: 39.85, lon: -74.07 };
const BARNEGAT_BAY = { lat: 39.85, lon: -74.11 };
const KANSAS_TILE = { south: 38, west: -99, north: 39, east: -98 };

function listCoordinates(startDeg, stepDeg, count) {
  return Array.from({ length: count }, (_, index) => startDeg + index * stepDeg);
}

test.each([
  ['Orlando', 28.54, -81.38],
  ['a tile corner in Kansas', 38, -99],
  ['Padre Island', 27.15, -97.3725],
  ['Vancouver Island', 49.6, -125.5],
  ['Baja California', 27.5, -113.3],
  ['Andros', 24.8, -78.1],
  ['Cuba', 22, -79.5],
  ['Puerto Rico', 18.2, -66.5],
  ['St. Croix', 17.73, -64.8],
  ['Martinique', 14.7, -61.05],
  ['Curaçao', 12.15, -68.93],
  ['Oahu', 21.48, -158],
  ['Guam', 13.35, 144.72],
  ['Saipan', 15.19, 145.75],
  ['Tutuila', -14.32, -170.76],
  ['Attu, west of the antimeridian', 52.9, 172.9],
])('%s is land', (_name, lat, lon) => {
  expect(isOnLand({ lat, lon })).toBe(true);
});

test.each([
  ['New Castle, New Hampshire', 43.064, -70.72],
  ['Seavey Island, Maine', 43.08, -70.735],
  ['Gerrish Island, Maine', 43.075, -70.685],
  ['Verona Island, Maine', 44.54, -68.78],
  ['Gunpowder Neck, Maryland', 39.33, -76.29],
  ['Weems, Virginia', 37.665, -76.45],
  ['Daniel Island, South Carolina', 32.83, -79.915],
  ['Barbour Island, Georgia', 31.58, -81.24],
  ['Creighton Island, Georgia', 31.52, -81.32],
  ['Mandeville, Louisiana', 30.36, -90.065],
])('%s is land, although Natural Earth draws it as sea', (_name, lat, lon) => {
  expect(isOnLand({ lat, lon })).toBe(true);
});

test.each([
  ['Tampa Bay', 27.7, -82.58],
  ['Barnegat Bay', 39.85, -74.11],
  ['Lake Pontchartrain', 30.19, -90.11],
  ['Laguna Madre', 26.55, -97.37],
  ['the Rappahannock', 37.62, -76.48],
  ['the Choptank', 38.65, -76.23],
  ['Eastern Bay', 38.86, -76.28],
  ['the Tappan Zee', 41.1, -73.89],
  ['the Pamlico River', 35.37, -76.65],
  ['the Neuse River', 35, -76.65],
  ['the Banana River', 28.35, -80.64],
  ['Sabine Lake', 29.88, -93.84],
  ['Corpus Christi Bay', 27.77, -97.3],
  ['Puget Sound', 47.73, -122.44],
  ['the middle of the Gulf', 25.5, -90.5],
])('%s is water', (_name, lat, lon) => {
  expect(isOnLand({ lat, lon })).toBe(false);
});

test('open water is covered and Europe is not', () => {
  expect(isCoastlineCovered({ lat: 25.5, lon: -90.5 })).toBe(true);
  expect(isCoastlineCovered({ lat: 48.9, lon: 2.3 })).toBe(false);
});

test.each([
  ['over a barrier island', OFF_ISLAND_BEACH, BARNEGAT_BAY],
  ['between two shores of Cape Cod', { lat: 42.03, lon: -70.093 }, { lat: 42.03, lon: -70.051 }],
  ['from far up a river straight to the sea', { lat: 33.6, lon: -79.1 }, { lat: 33.5, lon: -78.8 }],
  ['from one river to another', { lat: 33.6, lon: -79.1 }, { lat: 33.2, lon: -79.45 }],
  ['from the sea over Gerrish Island', { lat: 43.07, lon: -70.65 }, { lat: 43.079, lon: -70.705 }],
  [
    'over New Castle, in a harbor that is drawn as land,',
    { lat: 43.075, lon: -70.72 },
    { lat: 43.056, lon: -70.72 },
  ],
  [
    'over the marsh between two sounds that are drawn as land',
    { lat: 31.54, lon: -81.24 },
    { lat: 31.615, lon: -81.2 },
  ],
])('a line %s crosses land', (_name, from, to) => {
  expect([doesLineCrossLand(from, to), doesLineCrossLand(to, from)]).toEqual([true, true]);
});

test.each([
  ['along the beach and into the next tile', OFF_ISLAND_BEACH, { lat: 40.2, lon: -73.9 }],
  [
    'from a dock that is drawn on the shore',
    { lat: 39.88, lon: -74.0825 },
    { lat: 39.88, lon: -74 },
  ],
  ['across Lake Pontchartrain', { lat: 30.06, lon: -90.11 }, { lat: 30.33, lon: -90.1 }],
  [
    'from the Rappahannock into Chesapeake Bay',
    { lat: 37.6, lon: -76.38 },
    { lat: 37.57, lon: -76.2 },
  ],
  ['along a river that is drawn as land', { lat: 41.7, lon: -73.945 }, { lat: 41.65, lon: -73.95 }],
])('a line %s crosses no land', (_name, from, to) => {
  expect([doesLineCrossLand(from, to), doesLineCrossLand(to, from)]).toEqual([false, false]);
});

test.each([
  ['Chesapeake Bay', { lat: 37.5123, lon: -76.1234 }],
  ['the antimeridian', { lat: 51.7123, lon: 179.9234 }],
])('lines from %s cross the coast an odd number of times to reach land', (_name, from) => {
  const ends = listCoordinates(from.lat - 1, 0.0913, 22).flatMap((lat) =>
    listCoordinates(from.lon - 2, 0.1831, 22).map((lon) => ({ lat, lon })),
  );
  expect(ends.map((end) => listCoastCrossings(from, end).length % 2 === 1)).toEqual(
    ends.map(isOnLand),
  );
});

test('the nearest coast off Island Beach is the beach, under a mile west', () => {
  const coast = findNearestCoast(OFF_ISLAND_BEACH, 20);
  expect(coast.lon).toBeCloseTo(-74.086, 2);
  expect(coast.distanceNm).toBeCloseTo(calculateDistanceNm(OFF_ISLAND_BEACH, coast), 2);
});

test.each([
  ['El Paso', 31.76, -106.49],
  ['Sault Ste. Marie', 46.5, -84.35],
])('the land border at %s is no coast', (_name, lat, lon) => {
  expect(findNearestCoast({ lat, lon }, 60)).toBeUndefined();
});

test.each([
  ['Tampa Bay', 28.5, -83],
  ['the antimeridian', 52.5, 179],
])('a raster of %s agrees with isOnLand', (_name, north, west) => {
  const lats = listCoordinates(north, -0.025, 60);
  const lons = listCoordinates(west, 0.05, 60);
  const raster = [...rasterizeLand(lats, lons)];
  expect(raster).toContain(1);
  expect(raster).toEqual(lats.flatMap((lat) => lons.map((lon) => Number(isOnLand({ lat, lon })))));
});

test('an inland tile is one ring of land with no coast line', () => {
  expect(listLandRings(KANSAS_TILE)).toHaveLength(1);
  expect(listCoastLines(KANSAS_TILE)).toEqual([]);
});

test('the coast line of an island is closed', () => {
  const [line] = listCoastLines({ south: 13, west: 144, north: 14, east: 145 });
  expect(line.at(-1)).toEqual(line[0]);
});
