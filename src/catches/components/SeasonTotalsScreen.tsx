import { useMemo } from 'react';
import type { Catch } from '@domain/records/collections';
import { joinText } from '@domain/text/joinText';
import { formatNumber } from '@domain/text/numberText';
import { useUnits } from '@/ui/hooks/useUnits';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { StatCell, StatGrid } from '@/ui/StatCell';
import { calculateCatchTotals, listSeasons } from '../catchLog';
import { formatCatchSize } from '../catchText';
import { CatchSummarySheet } from './CatchSummarySheet';

function Totals({ catches }: { catches: readonly Catch[] }) {
  const { units } = useUnits();
  const { dayCount, keptCount, releasedCount, species } = useMemo(
    () => calculateCatchTotals(catches),
    [catches],
  );
  return (
    <>
      <StatGrid>
        <StatCell label="Fish" value={formatNumber(catches.length)} />
        <StatCell label="Days with a catch" value={formatNumber(dayCount)} />
        <StatCell label="Kept" value={formatNumber(keptCount)} />
        <StatCell label="Released" value={formatNumber(releasedCount)} />
      </StatGrid>
      <Section title={`${formatNumber(species.length)} species`}>
        {species.map((total) => {
          const sizeText = formatCatchSize(total.bestSize, units, ', ');
          return (
            <Row
              key={total.name}
              title={total.name}
              subtitle={joinText([
                total.keptCount > 0 && `${formatNumber(total.keptCount)} kept`,
                sizeText && `Up to ${sizeText}`,
              ])}
              value={formatNumber(total.catchCount)}
            />
          );
        })}
      </Section>
    </>
  );
}

export function SeasonTotalsScreen() {
  return (
    <CatchSummarySheet
      title="Season Totals"
      Summary={Totals}
      createInitialFilter={(catches) => ({ dates: listSeasons(catches)[0]?.dates })}
    />
  );
}
