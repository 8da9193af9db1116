import { suggestAreaName } from '@/offline-areas/areaActions';

const TAMPA_BAY = { south: 27.4, west: -83, north: 28, east: -82.3 };

test.each([
  ['contains a coastal region', TAMPA_BAY, 'Tampa Bay'],
  ['is beside one', { ...TAMPA_BAY, west: -83.6, east: -83 }, 'Near Tampa Bay'],
  [
    'is far from any',
    { south: -1, west: -31, north: 1, east: -29 },
    expect.stringMatching(/30° .* W$/),
  ],
])('names an area that %s', (_, bounds, expectedName) => {
  expect(suggestAreaName(bounds, [])).toEqual(expectedName);
});

test('an existing name gets the next number', () => {
  const areas = [{ name: 'Tampa Bay' }, { name: 'Tampa Bay 2' }];
  expect(suggestAreaName(TAMPA_BAY, areas)).toBe('Tampa Bay 3');
});
