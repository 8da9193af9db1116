import type { Station } from '@domain/conditions/stations';
import type { Position } from '@domain/geo';
import { getDayRange, type LocalDate } from '@domain/time/localDates';
import type { TimeRange } from '@domain/time/timeRange';
import { combineRequests } from '../cache/conditionsState';
import { useConditionsSet } from '../cache/useConditions';
import { createCurrentPrediction } from '../calculations/currents';
import type { LocationTime } from '../calculations/locationTime';
import { selectCurrentStation } from '../calculations/nearbyStations';
import { getTideCurveRange, needsSurfaceCurrent, type PointDay } from '../calculations/pointDay';
import { listCurrentKeys, listTideKeys } from '../calculations/requiredKeys';
import { createTidePrediction } from '../calculations/tides';
import { useMarinePoint, usePointTile } from './useMarinePoint';
import { useTideStation } from './useTideStation';

function useTide(station: Station | undefined, { startMs, endMs }: TimeRange) {
  const request = useConditionsSet(station ? listTideKeys(station, { startMs, endMs }) : []);
  const { getEntry } = request;
  return { tide: station && createTidePrediction(station, { startMs, endMs }, getEntry), request };
}

function useTidalCurrent(station: Station | undefined, range: TimeRange) {
  const request = useConditionsSet(station ? listCurrentKeys(station, range) : []);
  const { getEntry } = request;
  return { tidalCurrent: station && createCurrentPrediction(station, range, getEntry), request };
}

/** `requests` is keyed by the name that users see. */
export function usePointDay(
  { lat, lon }: Position,
  date: LocalDate,
  time: LocationTime,
  tideStationId?: string,
) {
  const { timeZone } = time;
  const position = { lat, lon };
  const range = getDayRange(date, timeZone);
  const { point, forecast, sst } = useMarinePoint(position);

  const tideStation = useTideStation(position, tideStationId);
  const curveRange = getTideCurveRange(date, time);
  const { tide, request: tides } = useTide(tideStation, {
    startMs: Math.min(range.startMs, curveRange.startMs),
    endMs: curveRange.endMs,
  });

  const currentStation = selectCurrentStation(position);
  const { tidalCurrent, request: tidalCurrents } = useTidalCurrent(currentStation, range);
  const surfaceCurrents = usePointTile(
    'currents',
    needsSurfaceCurrent(position, currentStation) ? position : undefined,
  );

  const day: PointDay = {
    position,
    date,
    range,
    timeZone,
    point,
    tideStation,
    tide,
    currentStation,
    tidalCurrent,
    currentsTile: surfaceCurrents.entry?.payload,
  };
  const currents = combineRequests(tidalCurrents, surfaceCurrents);
  return { day, sst, requests: { forecast, tides, currents } };
}
