import { useCallback } from 'react';
import type { Catch, CatchConditions } from '@domain/records/collections';
import { joinText } from '@domain/text/joinText';
import { formatCount, formatNumber } from '@domain/text/numberText';
import type { UnitSystem } from '@domain/units';
import { useRecords } from '@/store/useRecords';
import { Banner } from '@/ui/Banner';
import { BarChart, type ChartBar } from '@/ui/charts/BarChart';
import { useSteps } from '@/ui/hooks/useSteps';
import { useUnits } from '@/ui/hooks/useUnits';
import { Row } from '@/ui/Row';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { LoadingState } from '@/ui/States';
import { Text } from '@/ui/Text';
import { formatCatchCount } from '../../catchLog';
import { FilteredCatchSheet, type FilteredCatches } from '../../components/CatchFilters';
import { indexCatchConditions } from '../../snapshots/snapshotLookup';
import {
  calculateInsights,
  MIN_CATCH_COUNT,
  MIN_DAY_COUNT,
  type Insight,
} from '../calculateInsights';
import { countDays, type Category } from '../categories';

/** Only the list of baits can be longer. */
const MAX_BAR_COUNT = 20;

function formatPattern({ categories, dominantCategory, isSampleSufficient }: Insight): string {
  if (dominantCategory) return `${dominantCategory.label} stands out`;
  if (!isSampleSufficient) return 'Too few to tell';
  const barCount = categories.filter(({ samples }) => samples.length > 0).length;
  return barCount > 1 ? 'No single favorite' : 'Nothing to compare it with yet';
}

type ChartProps = { insight: Insight; totalCatchCount: number };

function InsightChart({ insight, totalCatchCount }: ChartProps) {
  const { title, categories, dominantCategory, catchCount, dayCount } = insight;
  if (catchCount === 0) {
    return (
      <Section title={title} variant="padded">
        <Text variant="caption">Not recorded for any of these catches.</Text>
      </Section>
    );
  }

  const bars = categories.slice(0, MAX_BAR_COUNT).map((category): ChartBar => ({
    label: category.label,
    value: category.samples.length,
    color: category === dominantCategory ? 'catches' : 'tertiaryText',
  }));
  const sampleText = joinText([
    `${formatCatchCount(catchCount)} on ${formatCount(dayCount, 'day')}`,
    catchCount < totalCatchCount &&
      `not recorded for ${formatNumber(totalCatchCount - catchCount)}`,
    bars.length < categories.length && `top ${bars.length} shown`,
  ]);
  return (
    <Section title={title} variant="padded" footer={sampleText}>
      <Text variant="rowTitle" color={dominantCategory ? 'catches' : 'secondaryText'}>
        {formatPattern(insight)}
      </Text>
      <BarChart accessibilityLabel={`Catches by ${title.toLowerCase()}`} bars={bars} />
    </Section>
  );
}

/** Returns text such as "14 of 20 catches, on 8 days". */
function formatShare({ samples }: Category, catchCount: number): string {
  const dayText = formatCount(countDays(samples), 'day');
  return `${formatNumber(samples.length)} of ${formatCatchCount(catchCount)}, on ${dayText}`;
}

function PatternSummary({ insights }: { insights: Insight[] }) {
  if (!insights.some(({ isSampleSufficient }) => isSampleSufficient)) {
    return (
      <Banner
        title="Too early to see a pattern"
        message={`It takes at least ${MIN_CATCH_COUNT} catches on ${MIN_DAY_COUNT} different days. Keep logging; the counts so far are below.`}
      />
    );
  }
  if (!insights.some(({ dominantCategory }) => dominantCategory)) {
    return (
      <Banner
        title="Nothing stands out yet"
        message="No tide, time or bait is clearly ahead from one day to the next."
      />
    );
  }
  return (
    <Section
      title="What stands out"
      footer="These count fish, not hours fished, so they also reflect when and how you tend to go."
    >
      {insights.map(
        ({ title, icon, dominantCategory, catchCount }) =>
          dominantCategory && (
            <Row
              key={title}
              icon={icon}
              iconColor="catches"
              title={dominantCategory.label}
              subtitle={formatShare(dominantCategory, catchCount)}
            />
          ),
      )}
    </Section>
  );
}

/** The count is part of the result, because the charts outlast a change of `catches` briefly. */
function* summarizeCatches(
  catches: readonly Catch[],
  snapshots: readonly CatchConditions[],
  units: UnitSystem,
) {
  const snapshotsByCatchId = indexCatchConditions(catches, snapshots);
  const insights = yield* calculateInsights(catches, snapshotsByCatchId, units);
  return { insights, totalCatchCount: catches.length };
}

function Insights({ catches }: FilteredCatches) {
  const { units } = useUnits();
  const snapshots = useRecords('catchConditions');
  const result = useSteps(
    useCallback(() => summarizeCatches(catches, snapshots, units), [catches, snapshots, units]),
  );
  if (!result) return <LoadingState />;

  const { insights, totalCatchCount } = result;
  return (
    <ScrollBody>
      <PatternSummary insights={insights} />
      {insights.map((insight) => (
        <InsightChart key={insight.title} insight={insight} totalCatchCount={totalCatchCount} />
      ))}
    </ScrollBody>
  );
}

export function InsightsScreen() {
  return <FilteredCatchSheet title="What Works" Body={Insights} />;
}
