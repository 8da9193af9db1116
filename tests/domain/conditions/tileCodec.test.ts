import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { unzipSync } from 'fflate';

import { decodeTile, encodeTile } from '@domain/conditions/tileCodec';
import { createBody, wrapBody } from '@tests/support/tileBytes';
import { createTile } from '@tests/support/tiles';

const FUZZ_OPTIONS = { seed: 1, numRuns: 500 };

const FORECAST_TILE = createTile(
  {
    waveHeightFt: [[[1.5, NaN, 0]], [[2.25, NaN, 0.5]]],
    waveFromDeg: [[[359, NaN, 0]], [[1, NaN, 180]]],
  },
  { originLat: 51.25, originLon: -180.75, cellSizeDeg: 0.25 },
);

function roundTripValues(variable, values) {
  return [...decodeTile(encodeTile(createTile({ [variable]: [[values]] }))).values[variable]];
}

test('a round trip preserves the grid, times, values and missing cells', () => {
  expect(decodeTile(encodeTile(FORECAST_TILE))).toEqual(FORECAST_TILE);
});

test('stored tiles of format version 1 stay readable', () => {
  const tile = decodeTile(wrapBody(createBody(2, [0xf1, 0x15, 0x29, 0, 0xf0, 0x15])));

  expect([...tile.values.sstF]).toEqual([70, 71, NaN, 72]);
});

test.each(['waves', 'weather', 'sst', 'chlorophyll', 'clarity', 'currents'])(
  'a %s tile that release 1.0 stored decodes without loss',
  (layer) => {
    const files = unzipSync(readFileSync(require.resolve('@tests/support/format1/files.zip')));
    const file = files[`documents/users/user-1/conditions/tile_${layer}_detail_26_-84`];
    // A line of metadata and the payload's version byte precede the tile.
    const bytes = file.subarray(file.indexOf(0x0a) + 2);

    expect([...encodeTile(decodeTile(bytes))]).toEqual([...bytes]);
  },
);

test('a tile decodes from a view into a larger buffer', () => {
  const prefixed = Uint8Array.from([7, ...encodeTile(FORECAST_TILE)]);

  expect(decodeTile(prefixed.subarray(1))).toEqual(FORECAST_TILE);
});

test('any SST grid is kept to 0.025 °F, with its gaps in place', () => {
  const value = fc.option(fc.float({ min: 28, max: 100, noNaN: true }), { nil: NaN });
  const rows = fc.array(fc.array(value, { minLength: 5, maxLength: 5 }), { minLength: 1 });
  fc.assert(
    fc.property(rows, (sstRows) => {
      const { sstF } = decodeTile(encodeTile(createTile({ sstF: [sstRows] }))).values;
      return sstRows
        .flat()
        .every((expected, index) =>
          isNaN(expected) ? isNaN(sstF[index]) : Math.abs(sstF[index] - expected) < 0.0251,
        );
    }),
    FUZZ_OPTIONS,
  );
});

test.each([0.01, 0.3, 95])('chlorophyll of %d mg/m³ is kept to 1%%', (expected) => {
  const [decoded] = roundTripValues('chlorophyllMgM3', [expected]);

  expect(Math.abs(decoded / expected - 1)).toBeLessThan(0.0101);
});

test('an unrepresentable value becomes missing without affecting the next', () => {
  expect(roundTripValues('sstF', [Infinity, -9.99e8, 70])).toEqual([NaN, NaN, 70]);
  expect(roundTripValues('chlorophyllMgM3', [0, -1, 1])).toEqual([NaN, NaN, 1]);
});

test('encoding rejects values that do not match the grid', () => {
  expect(() => encodeTile({ ...FORECAST_TILE, columnCount: 4 })).toThrow(
    'waveHeightFt has 6 values, expected 8',
  );
});

test.each([
  ['an unknown version', encodeTile(FORECAST_TILE).fill(2, 0, 1), 'format version is 2'],
  ['empty input', new Uint8Array(), 'length 0 is too short'],
  ['truncated input', encodeTile(FORECAST_TILE).slice(0, -1), 'checksum mismatch'],
  ['an excessive body length', wrapBody(createBody(1, [1, 1]), 2 ** 31), 'exceeds'],
  ['a grid larger than its body', wrapBody(createBody(1e9, [1, 1])), 'do not fit'],
  ['too few values', wrapBody(createBody(2, [1, 1])), 'values end at byte'],
])('decoding rejects %s', (_name, bytes, expectedMessage) => {
  expect(() => decodeTile(bytes)).toThrow(expectedMessage);
});

test('decoding detects a change to any byte', () => {
  const bytes = encodeTile(FORECAST_TILE);
  fc.assert(
    fc.property(fc.nat(bytes.length - 1), fc.integer({ min: 1, max: 255 }), (offset, mask) => {
      const corrupted = bytes.slice();
      corrupted[offset] ^= mask;
      expect(() => decodeTile(corrupted)).toThrow(/^Invalid tile/);
    }),
    FUZZ_OPTIONS,
  );
});
