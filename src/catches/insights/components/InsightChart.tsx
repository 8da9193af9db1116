import { joinText } from '@domain/text/joinText';
import { formatCount, formatNumber } from '@domain/text/numberText';
import { BarChart, type ChartBar } from '@/ui/charts/BarChart';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { formatCatchCount } from '../../catchLog';
import type { Insight } from '../calculateInsights';

/** Only the list of baits can be longer. */
const MAX_BAR_COUNT = 20;

function formatPattern({ categories, dominantCategory, isSampleSufficient }: Insight): string {
  if (dominantCategory) return `${dominantCategory.label} stands out`;
  if (!isSampleSufficient) return 'Too few to tell';
  const barCount = categories.filter(({ samples }) => samples.length > 0).length;
  return barCount > 1 ? 'No single favorite' : 'Nothing to compare it with yet';
}

type Props = { insight: Insight; totalCatchCount: number };

export function InsightChart({ insight, totalCatchCount }: Props) {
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
