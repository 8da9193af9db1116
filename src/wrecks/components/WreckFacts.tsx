import { MISSING_VALUE } from '@domain/text/numberText';
import type { PositionQuality, Wreck } from '@domain/wrecks';
import { CoordinatesRow } from '@/map/components/CoordinatesRow';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';

const POSITION_QUALITY_LABELS: Record<PositionQuality, string> = {
  high: 'High',
  medium: 'Medium',
  reported: 'Published, not rated',
  approximate: 'Approximate',
};

const CAUTION_MESSAGE =
  'Not for navigation. Wrecks shift and break up, so confirm with your sounder.';

export function WreckFacts({ wreck }: { wreck: Wreck }) {
  const { positionQuality, yearSunk, type, source } = wreck;
  return (
    <Section footer={CAUTION_MESSAGE}>
      <CoordinatesRow position={wreck} />
      <Row
        title="Position quality"
        value={positionQuality ? POSITION_QUALITY_LABELS[positionQuality] : 'Not rated'}
      />
      <Row title="Year sunk" value={yearSunk?.toString() ?? MISSING_VALUE} />
      <Row title="Type" value={type ?? MISSING_VALUE} />
      <Row title="Source" subtitle={source} />
    </Section>
  );
}
