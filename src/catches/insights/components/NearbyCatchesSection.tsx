import { useMemo, useState } from 'react';
import type { Position } from '@domain/geo';
import type { Catch } from '@domain/records/collections';
import { formatNumber } from '@domain/text/numberText';
import { useRecords } from '@/store/useRecords';
import { useUnits } from '@/ui/hooks/useUnits';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { findNearbyCatches, formatCatchCount, NEARBY_RADIUS_NM } from '../../catchLog';
import { CatchRow } from '../../components/CatchRow';
import { groupBySpecies } from '../../species/speciesNames';

const INITIAL_ROW_COUNT = 3;
const ADDITIONAL_ROW_COUNT = 10;

/** Returns text such as "8 Redfish, 3 Snook". */
function formatSpeciesCounts(catches: readonly Catch[]): string {
  return groupBySpecies(catches)
    .map(({ name, items }) => `${formatNumber(items.length)} ${name}`)
    .join(', ');
}

/** Renders nothing where the user has no catches. */
export function NearbyCatchesSection({ position: { lat, lon } }: { position: Position }) {
  const { formatQuantity } = useUnits();
  const allCatches = useRecords('catches');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const catches = useMemo(
    () => findNearbyCatches(allCatches, { lat, lon }),
    [allCatches, lat, lon],
  );
  if (catches.length === 0) return null;

  const radiusText = formatQuantity('distance', NEARBY_RADIUS_NM);
  return (
    <Section title="Your catches nearby">
      <Row
        title={`${formatCatchCount(catches.length)} within ${radiusText}`}
        subtitle={formatSpeciesCounts(catches)}
      />
      {catches.slice(0, rowCount).map((catchRecord) => (
        <CatchRow key={catchRecord.id} catchRecord={catchRecord} hasDate />
      ))}
      {catches.length > rowCount && (
        <Row
          title="Show more catches"
          titleColor="action"
          onPress={() => setRowCount(rowCount + ADDITIONAL_ROW_COUNT)}
        />
      )}
    </Section>
  );
}
