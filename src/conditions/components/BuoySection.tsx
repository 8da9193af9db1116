import { useMemo } from 'react';
import type { Position } from '@domain/geo';
import { joinText } from '@domain/text/joinText';
import { formatAge } from '@domain/time/timeText';
import { useUnits } from '@/ui/hooks/useUnits';
import { Row } from '@/ui/Row';
import { useConditions } from '../cache/useConditions';
import {
  BUOY_RADIUS_NM,
  findNearestMeasurement,
  type NearbyMeasurement,
} from '../calculations/buoys';
import { describeWaves, describeWind } from '../calculations/conditionsText';
import { getBuoysKey } from '../calculations/requiredKeys';
import { ConditionsSection, MissingDataRow } from './ConditionsSection';

export function BuoySection({
  position: { lat, lon },
  nowMs,
}: {
  position: Position;
  nowMs: number;
}) {
  const { units, formatQuantity } = useUnits();
  const data = useConditions(getBuoysKey({ lat, lon }));
  const { entry } = data;
  const { waves, wind, water } = useMemo(() => {
    const buoys = entry?.payload ?? [];
    return {
      waves: findNearestMeasurement(buoys, 'waves', { lat, lon }, nowMs),
      wind: findNearestMeasurement(buoys, 'wind', { lat, lon }, nowMs),
      water: findNearestMeasurement(buoys, 'water', { lat, lon }, nowMs),
    };
  }, [entry, lat, lon, nowMs]);

  function formatOrigin({ buoy, distanceNm, measurement, isInOtherWater }: NearbyMeasurement) {
    const name = buoy.name ?? `Station ${buoy.stationId}`;
    const distance = `${formatQuantity('distance', distanceNm)} away`;
    const location = joinText([distance, isInOtherWater && 'across land'], ', ');
    return `${name}\n${location} · ${formatAge(measurement.timeMs, nowMs)}`;
  }

  return (
    <ConditionsSection title="Measured at buoys" data={data} nowMs={nowMs}>
      {waves && (
        <Row
          icon="waves"
          title={joinText([
            `Waves ${formatQuantity('height', waves.measurement.heightFt)}`,
            describeWaves(waves.measurement.fromDeg, waves.measurement.periodS),
          ])}
          subtitle={formatOrigin(waves)}
        />
      )}
      {wind && (
        <Row
          icon="weather-windy"
          title={joinText([
            `Wind ${formatQuantity('windSpeed', wind.measurement.speedKt)}`,
            describeWind(wind.measurement.fromDeg, wind.measurement.gustKt, units),
          ])}
          subtitle={formatOrigin(wind)}
        />
      )}
      {water && (
        <Row
          icon="thermometer-water"
          title={`Water ${formatQuantity('temperature', water.measurement.temperatureF)}`}
          subtitle={formatOrigin(water)}
        />
      )}
      {!waves && !wind && !water && (
        <MissingDataRow
          subject="buoy readings"
          data={data}
          emptyText={`No recent readings within ${formatQuantity('distance', BUOY_RADIUS_NM)}`}
        />
      )}
    </ConditionsSection>
  );
}
