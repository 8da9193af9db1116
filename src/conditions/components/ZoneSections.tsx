import type { ReactNode } from 'react';
import type { Station } from '@domain/conditions/stations';
import type { Position } from '@domain/geo';
import type { LocationTime } from '../calculations/locationTime';
import type { MarinePointData } from '../hooks/useMarinePoint';
import { useZoneConditions } from '../hooks/useZoneConditions';
import { OfficialForecastSection } from './OfficialForecastSection';
import { ConditionsSummary } from './summary/ConditionsSummary';

type Props = {
  position: Position;
  pointData: MarinePointData;
  tideStation?: Station;
  time: LocationTime;
  /** Rendered between the two sections, and not again as the zone's data arrives. */
  children: ReactNode;
};

/** The summary and the official forecast, which both depend on the marine zone. */
export function ZoneSections({ position, pointData, tideStation, time, children }: Props) {
  const zoneConditions = useZoneConditions(position, time);
  const isInland = pointData.point.surface === 'land' && !zoneConditions.zone;
  return (
    <>
      <ConditionsSummary
        data={pointData}
        zoneConditions={isInland ? undefined : zoneConditions}
        tideStation={tideStation}
        time={time}
      />
      {children}
      {!isInland && <OfficialForecastSection zoneConditions={zoneConditions} time={time} />}
    </>
  );
}
