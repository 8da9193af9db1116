import { MAX_SOLUNAR_RATING } from '@domain/astronomy/solunar';
import { joinText } from '@domain/text/joinText';
import { MISSING_VALUE } from '@domain/text/numberText';
import { useUnits } from '@/ui/hooks/useUnits';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { StatCell, StatGrid } from '@/ui/StatCell';
import { useCatchConditions } from '../../hooks/useCatchConditions';
import type { SnapshotSubject } from '../../snapshots/snapshotLookup';

const TIDE_STAGE_LABELS = { rising: 'Rising', falling: 'Falling', high: 'High', low: 'Low' };

const STATUS_TEXTS = {
  loading: 'Loading conditions. You can save without waiting.',
  offline: 'Offline. Blanks are filled in when you reconnect, if data for that time exists.',
  failed: 'Some conditions couldn’t be loaded. Saltmark keeps trying after you save.',
  ready: 'From predictions, forecasts and satellite images for this time and location.',
};

const COMPUTED_TIDE_TEXT = 'The tide is computed from NOAA data.';

type Props = { subject: SnapshotSubject; spotId?: string };

export function CatchConditionsSection({ subject, spotId }: Props) {
  const { formatQuantity, formatQuantityParts } = useUnits();
  const { conditions, status, retry } = useCatchConditions(subject, spotId);
  const { tideStage, tideHeightFt, sstF, waveHeightFt, windKt, moonPhase, solunarRating } =
    conditions;

  return (
    <Section
      title="Conditions"
      variant="plain"
      footer={joinText(
        [STATUS_TEXTS[status], conditions.isTideComputed && COMPUTED_TIDE_TEXT],
        ' ',
      )}
      action={status === 'failed' ? { label: 'Try Again', onPress: retry } : undefined}
    >
      <StatGrid>
        <StatCell
          label="Tide"
          icon="waves-arrow-up"
          value={tideStage ? TIDE_STAGE_LABELS[tideStage] : MISSING_VALUE}
          unit={tideHeightFt === undefined ? undefined : formatQuantity('tideHeight', tideHeightFt)}
        />
        <StatCell
          label="Water"
          icon="thermometer-water"
          {...formatQuantityParts('temperature', sstF)}
        />
        <StatCell label="Waves" icon="waves" {...formatQuantityParts('height', waveHeightFt)} />
        <StatCell label="Wind" icon="weather-windy" {...formatQuantityParts('windSpeed', windKt)} />
      </StatGrid>
      <Section>
        <Row
          title={moonPhase}
          subtitle={`Fish activity ${solunarRating} of ${MAX_SOLUNAR_RATING}, as a guide only`}
        />
      </Section>
    </Section>
  );
}
