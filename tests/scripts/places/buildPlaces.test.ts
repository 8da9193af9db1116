import { buildTowns, buildWaters } from '../../../scripts/places/buildPlaces';

function buildStation(name, overrides = {}) {
  const defaults = { state: 'FL', lat: 27.78, lon: -82.78, subordinateCount: 0 };
  return { ...defaults, nameParts: name.split(', '), ...overrides };
}

test('the stations at one inlet give one place', () => {
  const stations = [
    'Johns Pass',
    'Johns Pass Ent.',
    'Johns Pass Bridge, North Span',
    "John's Pass (Inside)",
  ].map((name) => buildStation(name));
  expect(buildWaters(stations)).toMatchObject([{ name: 'Johns Pass', kind: 'inlet' }]);
});

test.each(['Long Bay Point', 'Pass Christian', 'Off Johns Pass', 'Inner Harbor'])(
  '"%s" is not the name of an inlet or a bay',
  (name) => {
    expect(buildWaters([buildStation(name)])).toEqual([]);
  },
);

test('distant inlets with one name stay separate', () => {
  const stations = [-86.5, -84.6].map((lon) => buildStation('East Pass', { lat: 30, lon }));
  expect(buildWaters(stations)).toHaveLength(2);
});

test('an inlet takes the position of its own station, not of one at a distance from it', () => {
  const stations = [
    buildStation('Johns Pass, 1.5 Miles West of', { lon: -82.81 }),
    buildStation('Johns Pass, 1 Mile West of', { lon: -82.8 }),
    buildStation('Johns Pass'),
  ];
  expect(buildWaters(stations)).toMatchObject([{ lon: -82.78 }]);
});

test('a village that a station is named after becomes a town', () => {
  const stations = ['Cedar Key', 'Shell Mound'].map((name) =>
    buildStation(name, { locality: 'Cedar Key' }),
  );
  expect(buildTowns([], stations)).toMatchObject([{ name: 'Cedar Key', kind: 'town' }]);
});

test('a town in both sources is listed once, at its own position', () => {
  const town = { name: 'Saint Petersburg', state: 'FL', lat: 27.77, lon: -82.68 };
  const station = buildStation('St. Petersburg', { locality: 'St. Petersburg' });
  expect(buildTowns([town], [station])).toMatchObject([{ name: 'St. Petersburg', lon: -82.68 }]);
});
