import type { Trip } from '@domain/records/collections';
import { forEachInSteps, type Steps } from '@domain/steps';
import { getLocalDate } from '@domain/time/localDates';
import { removeOutliers } from '@domain/tracks/trackOutliers';
import { sortSpotsByName } from '@/spots/spotList';
import type { AppStore } from '@/store/appStore';
import { getRecord, getRecords } from '@/store/records';
import { loadTrimmedTrack } from '@/trips/trackRecords';
import { getTripTimeZone } from '@/trips/tripText';
import { visitItems } from '../stages';
import { addOmission, waitUnlessCancelled, type ExportJob, type TextWriter } from './exportJob';
import { formatGpxTrack, formatGpxWaypoint, GPX_END, GPX_START } from './gpxText';

const ESTIMATED_TRACK_MS = 60;

export function* buildSpotsGpx(store: AppStore, spots = getRecords(store, 'spots')): Steps<string> {
  const elements: string[] = [];
  yield* forEachInSteps(sortSpotsByName(spots), (spot) => elements.push(formatGpxWaypoint(spot)));
  return GPX_START + elements.join('') + GPX_END;
}

/** Returns the trips whose track has points, oldest first. */
function getTrackedTrips(store: AppStore): Trip[] {
  return getRecords(store, 'tracks')
    .filter(({ pointCount }) => pointCount > 0)
    .flatMap(({ tripId }) => getRecord(store, 'trips', tripId) ?? [])
    .sort((first, second) => first.startAt - second.startAt);
}

/** Rejects if the track is corrupt and cannot be fetched again. */
async function buildTrackElement(store: AppStore, trip: Trip): Promise<string> {
  const date = getLocalDate(
    trip.startAt,
    getTripTimeZone(trip, store.services.clock.getTimeZone()),
  );
  const boat = getRecord(store, 'boats', trip.boatId);
  const points = removeOutliers(await loadTrimmedTrack(store, trip));
  return formatGpxTrack(boat ? `${date} ${boat.name}` : date, trip.notes, points);
}

export function createTracksGpxWriter(job: ExportJob): TextWriter {
  const trips = getTrackedTrips(job.store);
  return {
    estimatedMs: trips.length * ESTIMATED_TRACK_MS,
    async writeText(appendText, options) {
      async function appendTrack(trip: Trip): Promise<void> {
        const element = await waitUnlessCancelled(job, buildTrackElement(job.store, trip)).catch(
          () => addOmission(job, 'corruptTrack', trip.id, { collection: 'trips', id: trip.id }),
        );
        if (element) appendText(element);
      }

      appendText(GPX_START);
      await visitItems(trips, appendTrack, options);
      appendText(GPX_END);
    },
  };
}
