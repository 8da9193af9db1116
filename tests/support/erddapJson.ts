import { getTileAxes } from '@functions/providers/tiles/tileBuilder';

/**
 * Returns the length of the rows of `tile` in griddap JSON. It is a lower bound: real responses
 * have more digits, and some have a depth or altitude column.
 */
export function calculateErddapJsonLength(tile) {
  const { lats, lons } = getTileAxes(tile);
  const positions = lats.flatMap((lat) => lons.map((lon) => [lat, lon]));
  const formatNumber = (value) => JSON.stringify(Number(value.toPrecision(6)));
  const rows = tile.timesMs.flatMap((timeMs, timeIndex) => {
    const time = new Date(timeMs).toISOString().replace('.000', '');
    return positions.map((position, cellIndex) => {
      const values = Object.values(tile.values).map(
        (cells) => cells[timeIndex * positions.length + cellIndex],
      );
      return `      ["${time}", ${[...position, ...values].map(formatNumber).join(', ')}]`;
    });
  });
  return rows.join(',\n').length;
}
