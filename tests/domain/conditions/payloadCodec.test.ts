import { decodePayload, encodePayload } from '@domain/conditions/payloadCodec';

const CURVE_KEY = { type: 'tideCurve', stationId: '8726520', year: 2027, month: 1 };
const EXTREMES_KEY = { type: 'tideExtremes', stationId: '8726520', year: 2027 };
const ZONE_KEY = { type: 'marineZone', latTenths: 184, lonTenths: -672 };

function encodeAndDecode(key, payload) {
  return decodePayload(key, encodePayload(key, payload));
}

test('text outside ASCII is preserved', () => {
  const zone = { zoneId: 'AMZ742', name: 'Coastal waters off Rincón' };
  expect(encodeAndDecode(ZONE_KEY, zone)).toEqual(zone);
});

test('a null payload is preserved', () => {
  expect(encodeAndDecode(ZONE_KEY, null)).toBeNull();
});

test('curve heights are rounded to hundredths of a foot', () => {
  const curve = { startMs: 1000, stepMs: 360_000, heightsFt: [1.234, -0.456, 0, 31.999] };
  expect(encodeAndDecode(CURVE_KEY, curve)).toEqual({ ...curve, heightsFt: [1.23, -0.46, 0, 32] });
});

test('a month of 6-minute heights takes under 5 kB', () => {
  const heightsFt = Array.from(
    { length: 31 * 240 },
    (_, index) => 4 * Math.sin(index / 19.77) + Math.sin(index / 38.09),
  );
  const bytes = encodePayload(CURVE_KEY, { startMs: 0, stepMs: 360_000, heightsFt });
  expect(bytes.length).toBeLessThan(5000);
});

describe('a year of highs and lows', () => {
  const extremes = Array.from({ length: 1411 }, (_, index) => ({
    kind: index % 2 === 0 ? 'high' : 'low',
    timeMs: Date.UTC(2027, 0, 1, 0, Math.round(372.6 * index + 25 * Math.sin(index * 1.7))),
    heightFt: Number(((index % 2 === 0 ? 5 : 0.1) + Math.sin(index / 9.1)).toFixed(3)),
  }));

  test('is preserved exactly', () => {
    expect(encodeAndDecode(EXTREMES_KEY, extremes)).toEqual(extremes);
  });

  test('takes under 6 kB', () => {
    expect(encodePayload(EXTREMES_KEY, extremes).length).toBeLessThan(6000);
  });
});

test('a missing tile cell stays missing', () => {
  const key = { type: 'tile', layer: 'sst', level: 'detail', south: 26, west: -84 };
  const grid = { originLat: 26, originLon: -84, cellSizeDeg: 1, rowCount: 1, columnCount: 2 };
  const tile = { ...grid, timesMs: [0], values: { sstF: Float32Array.of(70, NaN) } };
  expect([...encodeAndDecode(key, tile).values.sstF]).toEqual([expect.closeTo(70), NaN]);
});

test('another format version is rejected', () => {
  const bytes = encodePayload(ZONE_KEY, null);
  bytes[0] = 2;
  expect(() => decodePayload(ZONE_KEY, bytes)).toThrow('Payload format version is 2');
});

test('truncated bytes are rejected', () => {
  const bytes = encodePayload(ZONE_KEY, { zoneId: 'AMZ742' });
  expect(() => decodePayload(ZONE_KEY, bytes.subarray(0, 12))).toThrow();
});
