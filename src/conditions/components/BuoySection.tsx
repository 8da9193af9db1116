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

export function BuoySection({ position, nowMs }: { position: Position; nowMs: number }) {
  const { units, formatQuantity } = useUnits();
  const data = useConditions(getBuoysKey(position));
  const buoys = data.entry?.payload ?? [];
  const waves = findNearestMeasurement(buoys, 'waves', position, nowMs);
  const wind = findNearestMeasurement(buoys, 'wind', position, nowMs);
  const water = findNearestMeasurement(buoys, 'water', position, nowMs);

  function describeOrigin({ buoy, distanceNm, measurement }: NearbyMeasurement): string {
    const name = buoy.name ?? `Station ${buoy.stationId}`;
    const distance = formatQuantity('distance', distanceNm);
    return `${name}\n${distance} away · ${formatAge(measurement.timeMs, nowMs)}`;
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
          subtitle={describeOrigin(waves)}
        />
      )}
      {wind && (
        <Row
          icon="weather-windy"
          title={joinText([
            `Wind ${formatQuantity('windSpeed', wind.measurement.speedKt)}`,
            describeWind(wind.measurement.fromDeg, wind.measurement.gustKt, units),
          ])}
          subtitle={describeOrigin(wind)}
        />
      )}
      {water && (
        <Row
          icon="thermometer-water"
          title={`Water ${formatQuantity('temperature', water.measurement.temperatureF)}`}
          subtitle={describeOrigin(water)}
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
