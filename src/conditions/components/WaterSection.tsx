import { getTileKey } from '@domain/conditions/tileGrid';
import type { Position } from '@domain/geo';
import { joinText, type OptionalText } from '@domain/text/joinText';
import { formatNumber, MISSING_VALUE } from '@domain/text/numberText';
import { useUnits } from '@/ui/hooks/useUnits';
import type { IconName } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import {
  INITIAL_STATE,
  type ConditionsState,
  type ConditionsStatus,
} from '../cache/conditionsState';
import { useConditionsSet } from '../cache/useConditions';
import { describeSource, formatRoundedQuantity } from '../calculations/conditionsText';
import { sampleSstF, type MarinePoint } from '../calculations/marinePoint';
import { getWaterColorName, sampleOceanColor } from '../calculations/waterColor';
import { ConditionsSection, MissingDataRow } from './ConditionsSection';

type Props = { position: Position; point: MarinePoint; nowMs: number };

type RowProps = {
  icon: IconName;
  label: string;
  reading: OptionalText;
  detail?: OptionalText;
  state?: ConditionsState;
  nowMs: number;
};

const LAYERS = ['sst', 'chlorophyll', 'clarity'] as const;

const MISSING_READING_REASONS: Record<ConditionsStatus, string> = {
  loading: 'Loading the image…',
  offline: 'Not available offline',
  failed: 'Couldn’t load the image',
  ready: 'Under clouds or too close to land',
};

/** A gap in a saved image is not caused by the connection. */
function describeMissingReading({ entry, status }: ConditionsState): string {
  return MISSING_READING_REASONS[entry && status !== 'loading' ? 'ready' : status];
}

function SatelliteRow({ icon, label, reading, detail, state = INITIAL_STATE, nowMs }: RowProps) {
  const subtitle = reading
    ? joinText([detail, describeSource(state.entry, 'imaged', nowMs)], '\n')
    : describeMissingReading(state);
  return <Row icon={icon} title={`${label} · ${reading || MISSING_VALUE}`} subtitle={subtitle} />;
}

export function WaterSection({ position, point, nowMs }: Props) {
  const { units, formatQuantity } = useUnits();
  const data = useConditionsSet(LAYERS.map((layer) => getTileKey(layer, 'detail', position)));
  const [sst, chlorophyll, clarity] = data.states;
  const hasImage = data.states.some(({ entry }) => entry);
  const sstF = sampleSstF(point);
  const mgPerM3 = sampleOceanColor(chlorophyll?.entry?.payload, 'chlorophyllMgM3', position);
  const visibilityFt = sampleOceanColor(clarity?.entry?.payload, 'visibilityFt', position);

  const rows: Omit<RowProps, 'nowMs'>[] = [
    {
      icon: 'thermometer-water',
      label: 'Surface',
      reading: sstF !== undefined && formatQuantity('temperature', sstF),
      state: sst,
    },
    {
      icon: 'water',
      label: 'Color',
      reading: mgPerM3 !== undefined && getWaterColorName(mgPerM3),
      detail: `Chlorophyll ${formatNumber(mgPerM3, 2)} mg/m³`,
      state: chlorophyll,
    },
    {
      icon: 'eye',
      label: 'Clarity',
      reading:
        visibilityFt !== undefined &&
        `About ${formatRoundedQuantity('depth', visibilityFt, units)}`,
      state: clarity,
    },
  ];

  return (
    <ConditionsSection title="Water by satellite" data={data} nowMs={nowMs} sources={[]}>
      {hasImage ? (
        rows.map((row) => <SatelliteRow key={row.label} {...row} nowMs={nowMs} />)
      ) : (
        <MissingDataRow subject="satellite images" data={data} emptyText="No recent images" />
      )}
    </ConditionsSection>
  );
}
