import { StyleSheet, View } from 'react-native';
import { groupItems } from '@domain/arrays';
import type { Position } from '@domain/geo';
import { formatWeekday } from '@domain/time/timeText';
import { useAppStore } from '@/store/StoreContext';
import { Button, IconButton } from '@/ui/Button';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { MAX_FIXED_TEXT_SCALE, useTheme } from '@/ui/theme';
import { useLocationTime } from '../../hooks/useLocationTime';
import { PRESENT_TIME, updateLayerState } from '../layerState';
import {
  formatStep,
  getStepDate,
  getStepSelection,
  isPresentStep,
  type TimelineStep,
} from '../timeline';
import { PanelText } from './PanelText';
import { StepSlider } from './StepSlider';

type Props = { timeline: TimelineStep[]; step: TimelineStep; position: Position };

type DayScaleProps = { timeline: TimelineStep[]; timeZone: string; isHourly: boolean };

// A day with less of the slider is too narrow for its initial.
const MIN_LABELED_FRACTION = 0.06;

function DayScale({ timeline, timeZone, isHourly }: DayScaleProps) {
  const { colors } = useTheme();
  const days = [...groupItems(timeline, (step) => getStepDate(step, timeZone))];
  return (
    <View aria-hidden style={styles.days}>
      {days.map(([date, steps], index) => {
        const isLatestImage = steps[0].kind === 'latestImage';
        return (
          <View
            key={date}
            style={[
              { flex: steps.length, borderColor: colors.divider },
              isHourly && index > 0 && styles.laterDay,
            ]}
          >
            <PanelText
              variant="axis"
              align="center"
              allowFontScaling={false}
              color={isLatestImage ? 'action' : undefined}
              style={isLatestImage && styles.latestDay}
            >
              {steps.length / timeline.length >= MIN_LABELED_FRACTION && formatWeekday(date)[0]}
            </PanelText>
          </View>
        );
      })}
    </View>
  );
}

/** Shows times in the time zone of `position`. */
export function TimeSlider({ timeline, step, position }: Props) {
  const store = useAppStore();
  const playHaptic = useHaptics();
  const time = useLocationTime(position);
  const stepIndex = timeline.indexOf(step);
  const stepText = formatStep(step, time);
  const isHourly = timeline[0]?.kind === 'now';
  const intervalText = isHourly ? '3 hours' : '1 day';

  function selectStep(index: number) {
    playHaptic('selection');
    updateLayerState(store, getStepSelection(timeline[index] ?? step));
  }

  return (
    <View>
      <View style={styles.stepper}>
        <IconButton
          icon="chevron-left"
          label={`${intervalText} earlier`}
          isDisabled={stepIndex === 0}
          onPress={() => selectStep(stepIndex - 1)}
        />
        <PanelText
          variant="label"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.stepText}
        >
          {stepText}
        </PanelText>
        <IconButton
          icon="chevron-right"
          label={`${intervalText} later`}
          isDisabled={stepIndex === timeline.length - 1}
          onPress={() => selectStep(stepIndex + 1)}
        />
      </View>
      <StepSlider
        label={isHourly ? 'Forecast time' : 'Day'}
        valueText={stepText}
        index={stepIndex}
        stepCount={timeline.length}
        onChange={selectStep}
      />
      <DayScale timeline={timeline} timeZone={time.timeZone} isHourly={isHourly} />
    </View>
  );
}

/** Replaces a hidden slider, so that the picture of another time is not read as the present. */
export function StepLabel({ step, position }: Omit<Props, 'timeline'>) {
  const store = useAppStore();
  const time = useLocationTime(position);
  if (isPresentStep(step)) return null;
  return (
    <View style={styles.stepLabel}>
      <PanelText variant="label" color="warning" style={styles.stepLabelText}>
        {formatStep(step, time)}
      </PanelText>
      <Button
        variant="plain"
        label="Now"
        accessibilityLabel="Show the layer for now"
        maxTextScale={MAX_FIXED_TEXT_SCALE}
        onPress={() => updateLayerState(store, PRESENT_TIME)}
      />
    </View>
  );
}

// Negative margins let the 44-point targets overlap the empty space around them.
const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -12,
    marginTop: -10,
    marginBottom: -14,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  stepText: { flex: 1, marginHorizontal: -12, pointerEvents: 'none' },
  stepLabel: { flexDirection: 'row', alignItems: 'center', marginVertical: -10, marginRight: -12 },
  stepLabelText: { flex: 1 },
  days: { flexDirection: 'row', marginTop: -12, marginHorizontal: 6, pointerEvents: 'none' },
  laterDay: { borderLeftWidth: 1 },
  latestDay: { fontWeight: '700' },
});
