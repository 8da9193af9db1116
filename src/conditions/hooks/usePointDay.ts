import { useMemo } from 'react';
import type { Station } from '@domain/conditions/stations';
import type { Position } from '@domain/geo';
import { getDayRange, type LocalDate } from '@domain/time/localDates';
import type { TimeRange } from '@domain/time/timeRange';
import { combineRequests } from '../cache/conditionsState';
import { useConditionsSet } from '../cache/useConditions';
import { createCurrentPrediction } from '../calculations/currents';
import type { LocationTime } from '../calculations/locationTime';
import { selectCurrentStation } from '../calculations/nearbyStations';
import { calculateAlmanac, getTideCurveRange, type PointDay } from '../calculations/pointDay';
import { listCurrentKeys, listTideKeys } from '../calculations/requiredKeys';
import { createTidePrediction } from '../calculations/tides';
import { useMarinePoint, usePointTile } from './useMarinePoint';
import { useTideStation } from './useTideStation';

function useTide(station: Station | undefined, { startMs, endMs }: TimeRange) {
  const request = useConditionsSet(station ? listTideKeys(station, { startMs, endMs }) : []);
  const { getEntry } = request;
  const tide = useMemo(
    () => station && createTidePrediction(station, { startMs, endMs }, getEntry),
    [station, startMs, endMs, getEntry],
  );
  return { tide, request };
}

function useTidalCurrent(position: Position, range: TimeRange) {
  const currentStation = useMemo(() => selectCurrentStation(position), [position]);
  const request = useConditionsSet(currentStation ? listCurrentKeys(currentStation, range) : []);
  const { getEntry } = request;
  const tidalCurrent = useMemo(
    () => currentStation && createCurrentPrediction(currentStation, range, getEntry),
    [currentStation, range, getEntry],
  );
  return { currentStation, tidalCurrent, request };
}

/** `day` keeps its identity until its data changes. `requests` is keyed by the name that users see. */
export function usePointDay(
  { lat, lon }: Position,
  date: LocalDate,
  time: LocationTime,
  tideStationId?: string,
) {
  const { timeZone } = time;
  const position = useMemo(() => ({ lat, lon }), [lat, lon]);
  const range = useMemo(() => getDayRange(date, timeZone), [date, timeZone]);
  const almanac = useMemo(() => calculateAlmanac({ ...position, ...range }), [position, range]);

  const { point, forecast, sst } = useMarinePoint(position);
  const tideStation = useTideStation(position, tideStationId);
  const curveRange = getTideCurveRange(date, time);
  const { tide, request: tideRequest } = useTide(tideStation, {
    startMs: Math.min(range.startMs, curveRange.startMs),
    endMs: curveRange.endMs,
  });
  const {
    currentStation,
    tidalCurrent,
    request: stationRequest,
  } = useTidalCurrent(position, range);
  const surfaceCurrents = usePointTile('currents', position);
  const currentsTile = surfaceCurrents.entry?.payload;

  const day = useMemo(
    (): PointDay => ({
      position,
      date,
      range,
      timeZone,
      point,
      almanac,
      tideStation,
      tide,
      currentStation,
      tidalCurrent,
      currentsTile,
    }),
    [
      position,
      date,
      range,
      timeZone,
      point,
      almanac,
      tideStation,
      tide,
      currentStation,
      tidalCurrent,
      currentsTile,
    ],
  );
  const currents = combineRequests(stationRequest, surfaceCurrents);
  return { day, sst, surfaceCurrents, requests: { forecast, tides: tideRequest, currents } };
}
