import { gunzipSync } from 'node:zlib';
import { HOUR_MS, MINUTE_MS } from '@domain/durations';
import { calculateCurrentEvents } from '@domain/tides/currentEvents';
import { calculateTideExtremes } from '@domain/tides/tideExtremes';
import { METERS_PER_FOOT } from '@domain/units';
import { parseCurrentEvents, parseTideExtremes } from '@functions/providers/coops/coopsParsers';
import { readSampleBytes, readSampleJson } from './readSample';

const TIDES = { calculateEvents: calculateTideExtremes, field: 'heightFt', tolerance: 0.3 };
const CURRENTS = { calculateEvents: calculateCurrentEvents, field: 'speedKt', tolerance: 0.3 };
const CURRENT_KINDS = { slack: 'slack', maxFlood: 'flood', maxEbb: 'ebb' };

/** Returns the share of official events that a computed one matches within 15 minutes. */
function calculateMatchedFraction(stations, { calculateEvents, field, tolerance }) {
  const results = stations.flatMap(({ stationId, events }) => {
    if (events.length === 0) return [];
    const range = { startMs: events[0].timeMs - HOUR_MS, endMs: events.at(-1).timeMs + HOUR_MS };
    const computedEvents = calculateEvents({ stationId, ...range });
    return events.map((expected) =>
      computedEvents.some(
        (event) =>
          event.kind === expected.kind &&
          Math.abs(event.timeMs - expected.timeMs) <= 15 * MINUTE_MS &&
          Math.abs(event[field] - expected[field]) <= tolerance,
      ),
    );
  });
  return results.filter(Boolean).length / results.length;
}

function readCurrentStations(name) {
  return readSampleJson(`tides/current-events-${name}-2026-06.json`).stations.map(
    ({ id, events }) => ({
      stationId: id,
      events: events.map(({ kind, time, speed }) => ({
        kind: CURRENT_KINDS[kind],
        timeMs: Date.parse(time),
        speedKt: Math.abs(speed),
      })),
    }),
  );
}

test('97% of the highs and lows of every station are within 15 minutes and 0.3 ft', () => {
  const bytes = gunzipSync(readSampleBytes('tides/hilo-all-stations-2026-11-28-to-30.json.gz'));
  const stations = Object.entries(JSON.parse(bytes.toString())).map(([key, rows]) => ({
    stationId: key.replace('-MLLW', ''),
    events: rows.map(({ type, t, v }) => ({
      kind: type === 'H' ? 'high' : 'low',
      timeMs: Date.parse(`${t}Z`),
      heightFt: v / METERS_PER_FOOT,
    })),
  }));

  expect(calculateMatchedFraction(stations, TIDES)).toBeGreaterThanOrEqual(0.97);
});

test('13 months of highs and lows at Boston are all within 15 minutes and 0.15 ft', () => {
  const events = parseTideExtremes(
    readSampleJson('coops/predictions-hilo-8443970-13-months-english.json'),
  );

  expect(
    calculateMatchedFraction([{ stationId: '8443970', events }], { ...TIDES, tolerance: 0.15 }),
  ).toBe(1);
});

test('97% of 12 months of slacks and peaks at Eastport are within 15 minutes and 0.3 kt', () => {
  const events = parseCurrentEvents(
    readSampleJson('coops/currents-maxslack-ACT0091-12-months-english.json'),
  );

  expect(
    calculateMatchedFraction([{ stationId: 'ACT0091', events }], CURRENTS),
  ).toBeGreaterThanOrEqual(0.97);
});

test.each([
  [97, 'subordinate'],
  // The flat peaks of a mixed tide have no sharp time.
  [90, 'puget-sound'],
])('%d%% of the %s slacks and peaks are within 15 minutes and 0.3 kt', (minPercent, name) => {
  expect(calculateMatchedFraction(readCurrentStations(name), CURRENTS)).toBeGreaterThanOrEqual(
    minPercent / 100,
  );
});
