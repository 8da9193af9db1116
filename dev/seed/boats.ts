import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/durations';
import { calculateDistanceNm, type Position, type TimedPosition } from '@domain/geo';
import type { Catch } from '@domain/records/collections';
import { getLocalDate } from '@domain/time/localDates';
import type { AppStore } from '@/store/appStore';
import { getRecords, saveRecord } from '@/store/records';
import { POINT_INTERVAL_MS } from '@domain/tracks/fixTimes';
import { measureTrack, saveTrack } from '@/trips/trackRecords';
import { seedRecords as seedCatches } from './catches';

const BOAT_ID = 'boat-1';
const TIME_ZONE = 'America/New_York';
const TRIP_COUNT = 12;
const CURRENT_ENGINE_HOURS = 304;
// With unlogged running. It agrees with the readings of the sample service history.
const ENGINE_HOURS_PER_DAY = 0.53;
const CRUISING_SPEED_KT = 22;
const IDLING_HOURS = 1.2;
const FISHING_DURATION_MS = 3.5 * HOUR_MS;

const BOAT_DETAILS = {
  name: 'Slack Tide',
  make: 'Sea Hunt',
  model: 'Ultra 234',
  year: 2021,
  lengthFt: 23.5,
  hullId: 'ZZZ00234A121',
  registration: 'FL 0000 ZZ',
  engineMake: 'Yamaha',
  engineModel: 'F250',
  engineHp: 250,
  engineCount: 1,
  fuelCapacityGal: 85,
};

const ST_PETERSBURG_HARBOR = { lat: 27.7695, lon: -82.6205 };
const MID_BAY = { lat: 27.755, lon: -82.585 };
// Under the Skyway's main span and out through Egmont Channel, from east to west.
const SHIP_CHANNEL = [
  { lat: 27.65, lon: -82.623 },
  { lat: 27.6205, lon: -82.6555 },
  { lat: 27.603, lon: -82.72 },
  { lat: 27.609, lon: -82.765 },
  { lat: 27.607, lon: -82.805 },
];

/** Returns the points of a run along `waypoints`, with times relative to its start. */
function buildRun(waypoints: Position[]): TimedPosition[] {
  const positions = waypoints.flatMap((from, index) => {
    const to = waypoints[index + 1];
    if (!to) return [from];
    const durationMs = (calculateDistanceNm(from, to) / CRUISING_SPEED_KT) * HOUR_MS;
    const stepCount = Math.ceil(durationMs / POINT_INTERVAL_MS);
    return Array.from({ length: stepCount }, (_, step) => ({
      lat: from.lat + ((to.lat - from.lat) * step) / stepCount,
      lon: from.lon + ((to.lon - from.lon) * step) / stepCount,
    }));
  });
  return positions.map(({ lat, lon }, index) => ({ lat, lon, timeMs: index * POINT_INTERVAL_MS }));
}

/** Runs from the harbor to `firstCatch`, fishes there, and returns. */
function buildTrip(firstCatch: Catch) {
  const channel = SHIP_CHANNEL.filter(({ lon }) => lon > firstCatch.lon + 0.003);
  const run = buildRun([ST_PETERSBURG_HARBOR, MID_BAY, ...channel, firstCatch]);
  const runDurationMs = run.length * POINT_INTERVAL_MS;
  const startAt = firstCatch.caughtAt - 15 * MINUTE_MS - runDurationMs;
  const endAt = startAt + 2 * runDurationMs + FISHING_DURATION_MS;
  const anchoredPoints = Array.from(
    { length: FISHING_DURATION_MS / POINT_INTERVAL_MS },
    (_, index) => ({
      lat: firstCatch.lat,
      lon: firstCatch.lon,
      timeMs: startAt + runDurationMs + index * POINT_INTERVAL_MS,
    }),
  );
  const points = [
    ...run.map((point) => ({ ...point, timeMs: startAt + point.timeMs })),
    ...anchoredPoints,
    ...run.map((point) => ({ ...point, timeMs: endAt - point.timeMs })).reverse(),
  ];
  const hours = roundToTenth((2 * runDurationMs) / HOUR_MS + IDLING_HOURS);
  return { startAt, endAt, points, hours, distanceNm: measureTrack(points) ?? 0 };
}

function roundToTenth(value: number): number {
  return Number(value.toFixed(1));
}

/** Returns the first catch of each of the latest fishing days, oldest first. */
function findFirstCatches(store: AppStore): Catch[] {
  const newestCatches = [...getRecords(store, 'catches')].sort((a, b) => b.caughtAt - a.caughtAt);
  const catchesByDate = new Map(
    newestCatches.map((item) => [getLocalDate(item.caughtAt, TIME_ZONE), item]),
  );
  return [...catchesByDate.values()].slice(0, TRIP_COUNT).reverse();
}

/** Gives `trips`, which are oldest first, readings that end at `CURRENT_ENGINE_HOURS`. */
function addReadings(trips: ReturnType<typeof buildTrip>[], nowMs: number) {
  let nextStartHours = CURRENT_ENGINE_HOURS;
  const newestTrips = [...trips].reverse().map(({ hours, ...trip }, index) => {
    const ageDays = index === 0 ? 0 : (nowMs - trip.endAt) / DAY_MS;
    const endHours = roundToTenth(
      Math.min(nextStartHours, CURRENT_ENGINE_HOURS - ageDays * ENGINE_HOURS_PER_DAY),
    );
    nextStartHours = roundToTenth(endHours - hours);
    return { ...trip, startHours: nextStartHours, endHours };
  });
  return newestTrips.reverse();
}

export async function seedRecords(store: AppStore): Promise<void> {
  await seedCatches(store);
  const trips = addReadings(
    findFirstCatches(store).map(buildTrip),
    store.services.clock.getTimeMs(),
  );
  const engineHours = trips[0]?.startHours ?? CURRENT_ENGINE_HOURS;
  const engineHoursReadAt = Math.min(...trips.map(({ startAt }) => startAt));
  await saveRecord(store, 'boats', BOAT_ID, { ...BOAT_DETAILS, engineHours, engineHoursReadAt });

  let burnedGal = 0;
  for (const [index, { points, ...trip }] of trips.entries()) {
    const id = `trip-${index + 1}`;
    const nmPerGal = 2.4 + 0.3 * Math.sin(index * 2);
    burnedGal += trip.distanceNm / nmPerGal;
    const isFilled = index % 3 !== 0;
    await saveRecord(store, 'trips', id, {
      ...trip,
      ...(isFilled && {
        fuelGal: roundToTenth(burnedGal),
        fuelPrice: 4.89,
        fuelCoverage: 'sinceLastFill',
      }),
      boatId: BOAT_ID,
      state: 'ended',
      endLat: ST_PETERSBURG_HARBOR.lat,
      endLon: ST_PETERSBURG_HARBOR.lon,
      createdAt: trip.startAt,
    });
    await saveTrack(store, id, points);
    if (isFilled) burnedGal = 0;
  }
}
