import { OCEAN_MODEL_SOURCE, type Tile } from '@domain/conditions/payloads';
import { joinText, type OptionalText } from '@domain/text/joinText';
import { formatNumber, MISSING_VALUE } from '@domain/text/numberText';
import { formatAge } from '@domain/time/timeText';
import { useUnits } from '@/ui/hooks/useUnits';
import { Row } from '@/ui/Row';
import type { ConditionsState } from '../../cache/conditionsState';
import type { ConditionsResult } from '../../cache/useConditions';
import { formatSource, formatRoundedQuantity } from '../../calculations/conditionsText';
import type { LocationTime } from '../../calculations/locationTime';
import { sampleSstF } from '../../calculations/marinePoint';
import type { PointDay } from '../../calculations/pointDay';
import { sampleSstForecastF } from '../../calculations/sstForecast';
import {
  findImageTimeMs,
  getWaterColorName,
  sampleOceanColor,
} from '../../calculations/waterColor';
import { formatMissingReason, formatModelGap } from './DetailsTabs';

export type WaterTiles = Record<
  'sst' | 'sstForecast' | 'chlorophyll' | 'clarity',
  ConditionsResult<Tile>
>;

type Props = { day: PointDay; timeMs: number; time: LocationTime; water: WaterTiles };

type ImageRowProps = {
  label: string;
  reading: OptionalText;
  detail?: string;
  state: ConditionsState;
  /** The time of a composite's cell. Defaults to that of the whole image. */
  imageTimeMs?: number;
  nowMs: number;
};

/** A gap in a saved image is not caused by the connection. */
function formatImageGap({ entry, status }: ConditionsState): string {
  return entry
    ? 'Under clouds or too close to land'
    : formatMissingReason(status, 'No recent image');
}

function ImageRow({ label, reading, detail, state, imageTimeMs, nowMs }: ImageRowProps) {
  if (!reading || !state.entry) {
    return <Row title={`${label} · ${MISSING_VALUE}`} subtitle={formatImageGap(state)} />;
  }
  const { source, issuedAt } = state.entry;
  const verb = source === OCEAN_MODEL_SOURCE ? 'issued' : 'imaged';
  const origin = `${source}, ${verb} ${formatAge(imageTimeMs ?? issuedAt, nowMs)}`;
  return <Row title={`${label} · ${reading}`} subtitle={joinText([detail, origin], '\n')} />;
}

function SstForecastRow({ day, timeMs, time, water: { sstForecast } }: Props) {
  const { formatQuantity } = useUnits();
  const forecastF = sampleSstForecastF(day.point, sstForecast.entry?.payload, timeMs);
  return (
    <Row
      title={`Surface forecast · ${formatQuantity('temperature', forecastF)}`}
      subtitle={
        forecastF === undefined
          ? formatModelGap(sstForecast, timeMs, time)
          : formatSource(sstForecast.entry, 'issued', time.nowMs)
      }
    />
  );
}

/** The latest satellite values and, for a later time, the temperature forecast. */
export function WaterDetails(props: Props) {
  const {
    day: { position, point },
    timeMs,
    time: { nowMs },
  } = props;
  const { sst, chlorophyll, clarity } = props.water;
  const { units, formatQuantity } = useUnits();
  const sstF = sampleSstF(point);
  const mgPerM3 = sampleOceanColor(chlorophyll.entry?.payload, 'chlorophyllMgM3', position);
  const visibilityFt = sampleOceanColor(clarity.entry?.payload, 'visibilityFt', position);

  const temperature = sstF !== undefined && formatQuantity('temperature', sstF);
  const color = mgPerM3 !== undefined && getWaterColorName(mgPerM3);
  const visibility =
    visibilityFt !== undefined && formatRoundedQuantity('depth', visibilityFt, units);

  return (
    <>
      {timeMs > nowMs && <SstForecastRow {...props} />}
      <ImageRow label="Surface" reading={temperature} state={sst} nowMs={nowMs} />
      <ImageRow
        label="Color"
        reading={color}
        detail={`Chlorophyll ${formatNumber(mgPerM3, 2)} mg/m³`}
        state={chlorophyll}
        imageTimeMs={findImageTimeMs(chlorophyll.entry?.payload, 'chlorophyllMgM3', position)}
        nowMs={nowMs}
      />
      <ImageRow
        label="Clarity"
        reading={visibility && `About ${visibility}`}
        state={clarity}
        imageTimeMs={findImageTimeMs(clarity.entry?.payload, 'visibilityFt', position)}
        nowMs={nowMs}
      />
    </>
  );
}
