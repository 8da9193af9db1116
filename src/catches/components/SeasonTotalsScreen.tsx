import { useMemo } from 'react';
import { joinText } from '@domain/text/joinText';
import { formatNumber } from '@domain/text/numberText';
import { useUnits } from '@/ui/hooks/useUnits';
import { Row } from '@/ui/Row';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { StatCell, StatGrid } from '@/ui/StatCell';
import { calculateCatchTotals, findLatestSeason } from '../catchLog';
import { formatCatchSize } from '../catchText';
import { FilteredCatchSheet, type FilteredCatches } from './CatchFilters';

function Totals({ catches }: FilteredCatches) {
  const { units } = useUnits();
  const { dayCount, keptCount, releasedCount, species } = useMemo(
    () => calculateCatchTotals(catches),
    [catches],
  );
  const unmarkedCount = catches.length - keptCount - releasedCount;
  return (
    <ScrollBody>
      <StatGrid>
        <StatCell label="Fish" value={formatNumber(catches.length)} />
        <StatCell label="Days with a catch" value={formatNumber(dayCount)} />
        <StatCell label="Kept" value={formatNumber(keptCount)} />
        <StatCell
          label="Released"
          value={formatNumber(releasedCount)}
          detail={unmarkedCount > 0 ? `${formatNumber(unmarkedCount)} not marked` : undefined}
        />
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
    </ScrollBody>
  );
}

export function SeasonTotalsScreen() {
  return (
    <FilteredCatchSheet
      title="Season Totals"
      Body={Totals}
      createInitialFilter={(catches) => ({ dates: findLatestSeason(catches) })}
    />
  );
}
