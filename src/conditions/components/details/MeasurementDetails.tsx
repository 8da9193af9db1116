import type { BuoyReading, WaterLevel } from '@domain/conditions/payloads';
import { joinText } from '@domain/text/joinText';
import { formatAge } from '@domain/time/timeText';
import { useUnits } from '@/ui/hooks/useUnits';
import { Row } from '@/ui/Row';
import type { ConditionsState } from '../../cache/conditionsState';
import {
  BUOY_RADIUS_NM,
  findNearestMeasurement,
  MAX_MEASUREMENT_AGE_MS,
  type NearbyMeasurement,
} from '../../calculations/buoys';
import { formatWaveDetail, formatWindReading } from '../../calculations/conditionsText';
import type { PointDay } from '../../calculations/pointDay';
import { DetailsNotes, formatMissingReason } from './DetailsTabs';

type Props = {
  day: PointDay;
  nowMs: number;
  buoys: ConditionsState<BuoyReading[]>;
  /** The reading of the tide station's gauge. */
  waterLevel?: WaterLevel | null;
};

const MIN_REPORTED_DIFFERENCE_FT = 0.1;

function BuoyRows({ day: { position }, nowMs, buoys: { entry, status } }: Props) {
  const { units, formatQuantity } = useUnits();
  const readings = entry?.payload ?? [];
  const waves = findNearestMeasurement(readings, 'waves', position, nowMs);
  const wind = findNearestMeasurement(readings, 'wind', position, nowMs);
  const water = findNearestMeasurement(readings, 'water', position, nowMs);

  function formatOrigin({ buoy, distanceNm, measurement, isInOtherWater }: NearbyMeasurement) {
    const name = buoy.name ?? `Station ${buoy.stationId}`;
    const distance = `${formatQuantity('distance', distanceNm)} away`;
    const location = joinText([distance, isInOtherWater && 'across land'], ', ');
    return `${name}\n${location} · ${formatAge(measurement.timeMs, nowMs)}`;
  }

  function formatMeasuredWind({ measurement }: NearbyMeasurement<'wind'>) {
    const { speedKt: windKt, fromDeg: windFromDeg, gustKt } = measurement;
    return formatWindReading({ windKt, windFromDeg, gustKt }, units);
  }

  if (!waves && !wind && !water) {
    const emptyText = `No recent readings within ${formatQuantity('distance', BUOY_RADIUS_NM)}`;
    return <Row title="Buoys" subtitle={formatMissingReason(status, emptyText)} />;
  }
  return (
    <>
      {wind && <Row title={`Wind ${formatMeasuredWind(wind)}`} subtitle={formatOrigin(wind)} />}
      {waves && (
        <Row
          title={joinText(
            [
              `Waves ${formatQuantity('height', waves.measurement.heightFt)}`,
              formatWaveDetail(waves.measurement.fromDeg, waves.measurement.periodS),
            ],
            ', ',
          )}
          subtitle={formatOrigin(waves)}
        />
      )}
      {water && (
        <Row
          title={`Water ${formatQuantity('temperature', water.measurement.temperatureF)}`}
          subtitle={formatOrigin(water)}
        />
      )}
    </>
  );
}

function GaugeRow({ day: { tide, tideStation }, nowMs, waterLevel }: Props) {
  const { formatQuantity } = useUnits();
  if (!waterLevel || nowMs - waterLevel.timeMs > MAX_MEASUREMENT_AGE_MS) return null;

  function formatDifference({ timeMs, heightFt }: WaterLevel) {
    const predictedFt = tide?.getHeightFt(timeMs);
    if (predictedFt === undefined) return undefined;
    const differenceFt = Math.abs(heightFt - predictedFt);
    if (differenceFt < MIN_REPORTED_DIFFERENCE_FT) return 'As predicted';
    const side = heightFt > predictedFt ? 'above' : 'below';
    return `${formatQuantity('tideHeight', differenceFt)} ${side} predicted`;
  }

  const detail = joinText([formatDifference(waterLevel), formatAge(waterLevel.timeMs, nowMs)]);
  return (
    <Row
      title={`Tide ${formatQuantity('tideHeight', waterLevel.heightFt)}`}
      subtitle={joinText([tideStation?.name, detail], '\n')}
    />
  );
}

/** The latest readings of the nearest buoys and of the tide station's gauge. */
export function MeasurementDetails(props: Props) {
  return (
    <>
      <BuoyRows {...props} />
      <GaugeRow {...props} />
      <DetailsNotes notes={[props.buoys.entry?.source]} />
    </>
  );
}
