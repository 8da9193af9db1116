import { formatCount, formatNumber } from '@domain/numberText';
import { joinText } from '@/conditions/calculations/conditionsText';
import { BarChart, type ChartBar } from '@/ui/charts/BarChart';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { formatCatchCount } from '../../catchLog';
import type { Insight } from '../calculateInsights';

/** Only the list of baits can be longer. */
const MAX_BAR_COUNT = 20;

function describePattern({ leader, isSampleSufficient }: Insight): string {
  if (leader) return `${leader.label} stands out`;
  return isSampleSufficient ? 'No single favorite' : 'Too few to tell';
}

type Props = { insight: Insight; totalCatchCount: number };

export function InsightChart({ insight, totalCatchCount }: Props) {
  const { title, categories, leader, catchCount, dayCount } = insight;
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
    color: category === leader ? 'catches' : 'tertiaryText',
  }));
  const sampleText = joinText([
    `${formatCatchCount(catchCount)} on ${formatCount(dayCount, 'day')}`,
    catchCount < totalCatchCount &&
      `not recorded for ${formatNumber(totalCatchCount - catchCount)}`,
    bars.length < categories.length && `top ${bars.length} shown`,
  ]);
  return (
    <Section title={title} variant="padded" footer={sampleText}>
      <Text variant="rowTitle" color={leader ? 'catches' : 'secondaryText'}>
        {describePattern(insight)}
      </Text>
      <BarChart accessibilityLabel={`Catches by ${title.toLowerCase()}`} bars={bars} />
    </Section>
  );
}
