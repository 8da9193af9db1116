import { findBoatLocation } from '@domain/boats/boatLocation';
import { calculateAverageEfficiency, isTrip, type FuelEntry } from '@domain/boats/fuelEfficiency';
import { DAY_MS, HOUR_MS } from '@domain/durations';
import type { Position, TimedPosition } from '@domain/geo';
import { roundToDigits } from '@domain/numbers';
import { runFields } from '@domain/records/runs';
import { addDays, getInstantMs, getLocalDate, type LocalDate } from '@domain/time/localDates';
import { formatDuration } from '@domain/time/timeText';
import { getLocationTimeZone } from '@domain/time/timeZones';
import { getFuelLog } from '@/boats/boatRecords';
import { findLocationSpot } from '@/catches/catchSpots';
import { formatRoundedQuantity } from '@/conditions/calculations/conditionsText';
import type { AppStore } from '@/store/appStore';
import { getProfile } from '@/store/profile';
import { getRecords } from '@/store/records';
import { loadTrimmedTrack } from '@/trips/trackRecords';
import { suggestSpotName } from '../suggestSpotName';
import {
  calculateRoundTripNm,
  calculateRunningTimeMs,
  getDock,
  listLegs,
  type RunValues,
} from './itinerary';

/** `lat` and `lon` are the destination. */
export type NewRunParams = Partial<Position & { spotId: string; date: LocalDate }>;

export type NamedPosition = Position & { name: string };

const MAX_DURATION_MS = 3 * DAY_MS;

/** Bounds the size of the run's offline area and the cost of its forecast. */
const MAX_ONE_WAY_NM = 300;

const DEFAULT_DEPARTURE_TIME_MS = 6 * HOUR_MS;
const DEFAULT_DURATION_MS = 10 * HOUR_MS;

const RECENT_TRIP_COUNT = 5;

export const runFormSchema = runFields.superRefine((run, context) => {
  const addIssue = (name: keyof RunValues, message: string) =>
    context.addIssue({ code: 'custom', path: [name], message });
  const durationMs = run.returnAt - run.departAt;
  const runningTimeMs = calculateRunningTimeMs(run);

  if (calculateRoundTripNm(run) > 2 * MAX_ONE_WAY_NM) {
    const metricText = formatRoundedQuantity('distance', MAX_ONE_WAY_NM, 'metric');
    addIssue('destinationLat', `A run can go up to ${MAX_ONE_WAY_NM} nm (${metricText}) out`);
  } else if (durationMs <= 0) {
    addIssue('returnAt', 'The run must end after it starts');
  } else if (durationMs > MAX_DURATION_MS) {
    addIssue('returnAt', 'A run can last up to three days');
  } else if (Number.isFinite(runningTimeMs) && durationMs < runningTimeMs) {
    addIssue('returnAt', `Getting there and back takes ${formatDuration(runningTimeMs)}`);
  }
});

/**
 * Returns the speed above which the boat covered half of its distance. Unlike an average, it
 * ignores the hours spent drifting or trolling.
 */
function calculateCruiseSpeedKt(tracks: readonly TimedPosition[][]): number | undefined {
  const samples = tracks
    .flatMap((points) =>
      listLegs(points).map(({ distanceNm }, index) => {
        const hours = (points[index + 1]!.timeMs - points[index]!.timeMs) / HOUR_MS;
        return { distanceNm, speedKt: distanceNm / hours };
      }),
    )
    .filter(({ speedKt }) => speedKt > 0 && speedKt <= runFields.shape.cruiseSpeedKt.maxValue!)
    .sort((first, second) => first.speedKt - second.speedKt);

  let remainingNm = samples.reduce((sum, { distanceNm }) => sum + distanceNm, 0) / 2;
  for (const { distanceNm, speedKt } of samples) {
    remainingNm -= distanceNm;
    if (remainingNm <= 0) return speedKt;
  }
  return undefined;
}

/** For trips with no track. The fastest average is the least affected by idling. */
function findFastestAverageKt(trips: readonly FuelEntry[]): number {
  const speedsKt = trips.map((trip) => (trip.distanceNm ?? NaN) / (trip.hours ?? NaN));
  return Math.max(...speedsKt.filter(Number.isFinite));
}

/** A value is absent if the boat's trips do not determine a plausible one. */
export async function loadBoatPerformance(store: AppStore, boatId: string) {
  const { trips, entries, fillUps } = getFuelLog(store, boatId);
  const recentTrips = trips.slice(-RECENT_TRIP_COUNT);
  const results = await Promise.allSettled(
    recentTrips.map((trip) => loadTrimmedTrack(store, trip)),
  );
  const tracks = results.map((result) => (result.status === 'fulfilled' ? result.value : []));
  const speedKt =
    calculateCruiseSpeedKt(tracks) ??
    findFastestAverageKt(entries.filter(isTrip).slice(-RECENT_TRIP_COUNT));
  const { nmPerGal } = calculateAverageEfficiency(fillUps);
  return {
    cruiseSpeedKt: runFields.shape.cruiseSpeedKt.safeParse(Math.round(speedKt)).data,
    nmPerGal: runFields.shape.nmPerGal.safeParse(nmPerGal && roundToDigits(nmPerGal, 2)).data,
  };
}

/** Names `position` after the saved spot there, or else after a landmark. */
export function createNamedPosition(
  store: AppStore,
  position: Position & { spotId?: string },
): NamedPosition {
  const { lat, lon } = position;
  const spot = findLocationSpot(getRecords(store, 'spots'), position);
  return { lat, lon, name: spot?.name ?? suggestSpotName(position, getProfile(store).units) };
}

/** Takes the boat and dock of the last run, or else the first boat and where it lies. */
export async function loadNewRunValues(
  store: AppStore,
  { lat, lon, spotId, date }: NewRunParams,
): Promise<Partial<RunValues>> {
  const { clock } = store.services;
  const lastRun = findLastEdited(getRecords(store, 'runs'));
  const boats = getRecords(store, 'boats');
  const boat = boats.find(({ id }) => id === lastRun?.boatId) ?? boats[0];
  const boatLocation = boat && findBoatLocation(boat, getRecords(store, 'trips'));
  const dock = lastRun
    ? { ...getDock(lastRun), name: lastRun.dockName }
    : boatLocation && createNamedPosition(store, boatLocation);
  const destination =
    lat === undefined || lon === undefined
      ? undefined
      : createNamedPosition(store, { lat, lon, spotId });

  const timeZone = dock ? getLocationTimeZone(dock) : clock.getTimeZone();
  const today = getLocalDate(clock.getTimeMs(), timeZone);
  const departureDate = date && date > today ? date : addDays(today, 1);
  const departAt = getInstantMs(departureDate, DEFAULT_DEPARTURE_TIME_MS, timeZone);
  return {
    boatId: boat?.id,
    dockName: dock?.name,
    dockLat: dock?.lat,
    dockLon: dock?.lon,
    waypoints: [],
    destinationName: destination?.name,
    destinationLat: destination?.lat,
    destinationLon: destination?.lon,
    departAt,
    returnAt: departAt + DEFAULT_DURATION_MS,
    ...(boat && (await loadBoatPerformance(store, boat.id))),
  };
}

export function findLastEdited<Item extends { updatedAt: number }>(records: readonly Item[]) {
  return [...records].sort((first, second) => first.updatedAt - second.updatedAt).at(-1);
}
