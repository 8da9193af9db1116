import { formatCount, formatNumber } from '@domain/text/numberText';
import { Banner } from '@/ui/Banner';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { formatCatchCount } from '../../catchLog';
import type { Insight } from '../calculateInsights';
import { countDays } from '../catchSamples';
import type { Category } from '../categories';
import { MIN_CATCH_COUNT, MIN_DAY_COUNT } from '../findPattern';

/** Returns text such as "14 of 20 catches, on 8 days". */
function formatShare({ samples }: Category, catchCount: number): string {
  const dayText = formatCount(countDays(samples), 'day');
  return `${formatNumber(samples.length)} of ${formatCatchCount(catchCount)}, on ${dayText}`;
}

export function PatternSummary({ insights }: { insights: Insight[] }) {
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
