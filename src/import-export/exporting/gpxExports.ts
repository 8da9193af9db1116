import type { Trip } from '@domain/records/collections';
import type { Steps } from '@domain/steps';
import { getLocalDate } from '@domain/time/localDates';
import { decodeTrack } from '@domain/tracks/trackCodec';
import { removeOutliers } from '@domain/tracks/trackOutliers';
import { sortSpotsByName } from '@/spots/spotList';
import type { AppStore } from '@/store/appStore';
import { loadLargeField } from '@/store/loadLargeField';
import { getRecord, getRecords } from '@/store/records';
import { getTripTimeZone } from '@/trips/tripText';
import { formatGpx, formatGpxTrack, formatGpxWaypoint } from './gpxText';

const TRACKS_PER_STEP = 1;
const UNREADABLE_TRACK_NOTE = 'This track couldn’t be read. Export again when you’re online.';

export function buildSpotsGpx(store: AppStore, spots = getRecords(store, 'spots')): Steps<string> {
  return formatGpx(sortSpotsByName(spots), formatGpxWaypoint);
}

/** Returns the trips whose track has points, oldest first. */
function getTrackedTrips(store: AppStore): Trip[] {
  return getRecords(store, 'tracks')
    .filter(({ pointCount }) => pointCount > 0)
    .flatMap(({ tripId }) => getRecord(store, 'trips', tripId) ?? [])
    .sort((first, second) => first.startAt - second.startAt);
}

/** Resolves to undefined if the track is corrupt and cannot be fetched again. */
function loadEncodedPoints(store: AppStore, tripId: string): Promise<string | undefined> {
  function validatePoints(encodedPoints: string): string {
    decodeTrack(encodedPoints);
    return encodedPoints;
  }

  return loadLargeField(store, 'tracks', tripId, validatePoints).catch(() => undefined);
}

function formatTripTrack(store: AppStore, trip: Trip, encodedPoints: string | undefined): string {
  const date = getLocalDate(trip.startAt, getTripTimeZone(trip, store.services.clock));
  const boat = getRecord(store, 'boats', trip.boatId);
  const points = removeOutliers(decodeTrack(encodedPoints ?? ''));
  const notes = encodedPoints === undefined ? UNREADABLE_TRACK_NOTE : trip.notes;
  return formatGpxTrack(boat ? `${date} ${boat.name}` : date, notes, points);
}

export async function buildTracksGpx(store: AppStore): Promise<Steps<string>> {
  const tracks = await Promise.all(
    getTrackedTrips(store).map(async (trip) => ({
      trip,
      encodedPoints: await loadEncodedPoints(store, trip.id),
    })),
  );
  return formatGpx(
    tracks,
    ({ trip, encodedPoints }) => formatTripTrack(store, trip, encodedPoints),
    TRACKS_PER_STEP,
  );
}
