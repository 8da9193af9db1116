import { getTileBoundsWithMargin, getTileKey } from '@domain/conditions/tileGrid';
import { isInBounds } from '@domain/geo';
import { listRegionTileKeys, US_WATERS } from '@functions/forecasts/usWaters';
import { FORECAST_MODELS } from '@functions/providers/nomads/models';

test.each([
  ['Eastport', 44.9, -66.98],
  ['Hudson Canyon', 39.5, -72.3],
  ['Key West', 24.5, -81.8],
  ['Port Aransas', 27.8, -97],
  ['St. Thomas', 18.3, -64.9],
  ['San Diego', 32.6, -117.3],
  ['Puget Sound', 47.7, -122.45],
  ['Adak', 51.9, -176.6],
  ['Kona', 19.6, -156.1],
])('includes %s at both levels', (_name, lat, lon) => {
  const keys = listRegionTileKeys(US_WATERS, 'waves');

  expect(keys).toContainEqual(getTileKey('waves', 'detail', { lat, lon }));
  expect(keys).toContainEqual(getTileKey('waves', 'overview', { lat, lon }));
});

test.each(FORECAST_MODELS)('the request covers every $layer tile with its margin', (model) => {
  const corners = listRegionTileKeys(US_WATERS, model.layer)
    .map((key) => getTileBoundsWithMargin(key, model.cellSizesDeg[key.level]))
    .flatMap(({ south, west, north, east }) => [
      { lat: south, lon: west },
      { lat: north, lon: east },
    ]);

  expect(corners.filter((corner) => !isInBounds(corner, US_WATERS.requestBounds))).toEqual([]);
});
