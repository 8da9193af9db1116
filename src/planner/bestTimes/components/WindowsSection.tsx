import type { Position } from '@domain/geo';
import { joinText } from '@domain/text/joinText';
import { formatQuantity, type UnitSystem } from '@domain/units';
import { deleteRecord, saveRecord } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { useRecords } from '@/store/useRecords';
import { Badge } from '@/ui/Badge';
import { useAction } from '@/ui/hooks/useAction';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { useUnits } from '@/ui/hooks/useUnits';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { RankBadge, RankedRowButton } from '../../components/rankedRows';
import { CautionBadges } from '../../forecast/AssessmentViews';
import { formatWindAndWaves } from '../../forecast/forecastText';
import { openNewPlan, openPlan } from '../../planRoutes';
import { convertRangeToPlanTime } from '../../planTime';
import type { AssessedHour } from '../assessHours';
import type { FishingWindow } from '../rankWindows';
import type { BestTimes } from '../useBestTimes';
import { formatWindowTime, formatWindowReasons, listNoWindowReasons } from '../windowText';

type PointProps = { bestTimes: BestTimes; position: Position; spotId?: string };

/**
 * `planWindow` saves a plan for `window`, or opens the one that exists. Without a saved spot it
 * opens the editor, which asks for the spot's name.
 */
function useWindowPlan(window: FishingWindow, { bestTimes, position, spotId }: PointProps) {
  const store = useAppStore();
  const showToast = useToast();
  const playHaptic = useHaptics();
  const { timeZone } = bestTimes.time;
  const planTime = convertRangeToPlanTime(window, timeZone);
  const existingPlan = useRecords('plans').find(
    (plan) =>
      spotId !== undefined &&
      plan.spotId === spotId &&
      plan.date === planTime.date &&
      plan.windowStartMinute === planTime.windowStartMinute,
  );

  const removal = useAction('Couldn’t remove the plan', (id: string) =>
    deleteRecord(store, 'plans', id),
  );
  const creation = useAction('Couldn’t save the plan', async () => {
    const id = store.services.ids.createId();
    await saveRecord(store, 'plans', id, { ...planTime, spotId, outcome: 'pending' });
    playHaptic('success');
    showToast({
      message: `${formatWindowTime(window, timeZone)} planned`,
      actions: [
        { label: 'Undo', onPress: () => removal.runAction(id) },
        { label: 'Edit', onPress: () => openPlan(id) },
      ],
    });
  });

  function planWindow() {
    if (existingPlan) openPlan(existingPlan.id);
    else if (spotId) void creation.runAction();
    else openNewPlan({ ...position, ...planTime });
  }

  return { isPlanned: existingPlan !== undefined, planWindow };
}

function WindowRow({
  window,
  rank,
  ...pointProps
}: PointProps & { window: FishingWindow; rank: number }) {
  const { units } = useUnits();
  const { isPlanned, planWindow } = useWindowPlan(window, pointProps);
  const { time, zoneConditions } = pointProps.bestTimes;
  const { weather } = window;
  const timeText = formatWindowTime(window, time.timeZone);
  return (
    <Row
      leading={<RankBadge rank={rank} />}
      title={timeText}
      subtitle={formatWindAndWaves(weather, units)}
      trailing={
        <RankedRowButton
          label={isPlanned ? 'Open' : 'Plan'}
          accessibilityLabel={`${isPlanned ? 'Open the plan for' : 'Plan'} ${timeText}`}
          onPress={planWindow}
        />
      }
    >
      <Text variant="caption" color="text">
        {formatWindowReasons(window)}
      </Text>
      <CautionBadges weather={weather} areAdvisoriesKnown={zoneConditions.areAdvisoriesKnown} />
      {isPlanned && <Badge label="Planned" icon="calendar-check" color="plans" />}
    </Row>
  );
}

/** Says which of wind, waves and tide the ranking used. */
function formatBasis({ hours, marine, tide }: BestTimes, units: UnitSystem): string {
  const distanceNm = marine.point.waves?.distanceNm;
  const waveText = distanceNm
    ? `open-water waves ${formatQuantity('distance', distanceNm, units)} away`
    : 'waves';
  const weatherText = hours[0]?.weather.isSheltered
    ? 'Sheltered water: judged on wind and gusts, not on the waves outside. Wind can still raise a chop.'
    : `Judged on wind, gusts and ${waveText}, at the worst moment of each window.`;
  return joinText([weatherText, !tide && 'No tide station nearby.'], ' ');
}

/** `hours` are those among which `windows` were ranked. */
type Props = PointProps & { windows: FishingWindow[]; hours: AssessedHour[] };

export function WindowsSection({ windows, hours, ...pointProps }: Props) {
  const { units } = useUnits();
  const { bestTimes } = pointProps;
  return (
    <Section footer={formatBasis(bestTimes, units)}>
      {windows.length === 0 && (
        <Row icon="calendar-remove" iconColor="warning" title="No window">
          <Text variant="caption">{listNoWindowReasons(hours, bestTimes.limits).join('\n')}</Text>
        </Row>
      )}
      {windows.map((window, index) => (
        <WindowRow key={window.startMs} {...pointProps} window={window} rank={index + 1} />
      ))}
    </Section>
  );
}
