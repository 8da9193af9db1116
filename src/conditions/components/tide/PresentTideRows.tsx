import { isReferenceStation, type Station } from '@domain/conditions/stations';
import { HOUR_MS } from '@domain/durations';
import { joinText } from '@domain/text/joinText';
import { formatAge } from '@domain/time/timeText';
import { useUnits } from '@/ui/hooks/useUnits';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Separator } from '@/ui/Section';
import { useConditions } from '../../cache/useConditions';
import { calculateTideState, type TidePrediction } from '../../calculations/tides';

type Props = { station: Station; prediction: TidePrediction; nowMs: number };

const MAX_OBSERVATION_AGE_MS = 3 * HOUR_MS;
const MIN_NOTABLE_DIFFERENCE_FT = 0.1;

/** The predicted height now and, at a station with a gauge, the observed one. */
export function PresentTideRows({ station, prediction, nowMs }: Props) {
  const { formatQuantity } = useUnits();
  const tide = calculateTideState(prediction, nowMs);
  const level = useConditions(
    isReferenceStation(station) ? { type: 'waterLevel', stationId: station.id } : undefined,
  ).entry?.payload;

  function formatDifference(observedFt: number, predictedFt: number | undefined) {
    if (predictedFt === undefined) return undefined;
    const differenceFt = Math.abs(observedFt - predictedFt);
    if (differenceFt < MIN_NOTABLE_DIFFERENCE_FT) return 'As predicted';
    const side = observedFt > predictedFt ? 'above' : 'below';
    return `${formatQuantity('tideHeight', differenceFt)} ${side} predicted`;
  }

  return (
    <>
      <Row
        leading={<Icon name="clock-outline" color="danger" />}
        title={joinText(['Now', tide?.direction])}
        value={formatQuantity('tideHeight', tide?.heightFt)}
      />
      {level && nowMs - level.timeMs <= MAX_OBSERVATION_AGE_MS && (
        <>
          <Separator />
          <Row
            leading={<Icon name="ruler" color="secondaryText" />}
            title={`Observed · ${formatAge(level.timeMs, nowMs)}`}
            subtitle={formatDifference(level.heightFt, prediction.getHeightFt(level.timeMs))}
            value={formatQuantity('tideHeight', level.heightFt)}
          />
        </>
      )}
    </>
  );
}
