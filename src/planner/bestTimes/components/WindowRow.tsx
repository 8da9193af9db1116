import { StyleSheet } from 'react-native';
import { joinText } from '@domain/text/joinText';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { useUnits } from '@/ui/hooks/useUnits';
import { Row } from '@/ui/Row';
import { MIN_TARGET_SIZE } from '@/ui/theme/metrics';
import { useWindowPlan, type WindowContext } from '../hooks/useWindowPlan';
import type { FishingWindow } from '../rankWindows';
import {
  describeActivity,
  describeWeather,
  formatWindowTime,
  UNCHECKED_ADVISORIES_TEXT,
} from '../windowText';
import { RankBadge } from './RankBadge';

type Props = { window: FishingWindow; rank: number; context: WindowContext };

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function WindowRow({ window, rank, context }: Props) {
  const { units } = useUnits();
  const { isPlanned, planWindow } = useWindowPlan(window, context);
  const timeText = formatWindowTime(window, context.timeZone);
  return (
    <Row
      leading={<RankBadge rank={rank} style={styles.rank} />}
      title={timeText}
      subtitle={joinText(
        [capitalizeText(describeActivity(window)), describeWeather(window, units)],
        '\n',
      )}
      trailing={
        <Button
          variant="secondary"
          label={isPlanned ? 'Open' : 'Plan'}
          accessibilityLabel={`${isPlanned ? 'Open the plan for' : 'Plan'} ${timeText}`}
          style={styles.button}
          onPress={planWindow}
        />
      }
    >
      {!context.areAdvisoriesKnown && <Badge label={UNCHECKED_ADVISORIES_TEXT} color="warning" />}
      {isPlanned && <Badge label="Planned" icon="calendar-check" color="plans" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  rank: { width: 32, height: 32 },
  // `minWidth` fits both labels, so that planning a window does not rewrap its text.
  button: { minWidth: 60, minHeight: MIN_TARGET_SIZE, paddingHorizontal: 8, marginLeft: -8 },
});
