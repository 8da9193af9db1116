import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Position } from '@domain/geo';
import { useAppStore } from '@/store/StoreContext';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { IconButton } from '@/ui/IconButton';
import { useTheme } from '@/ui/theme/useTheme';
import type { LocationTime } from '../../calculations/locationTime';
import { useLocationTime } from '../../hooks/useLocationTime';
import { useSelectedTimeMs } from '../hooks/useSelectedTimeMs';
import { updateLayerState } from '../layerState';
import {
  formatStep,
  getStepIndex,
  getStepTimeMs,
  LAST_STEP_INDEX,
  listSliderDays,
} from '../sliderSteps';
import { PanelText } from './PanelText';
import { StepSlider } from './StepSlider';

// A day with fewer steps on the slider is too narrow for its initial.
const MIN_LABELED_STEP_COUNT = 4;

function DayScale({ time }: { time: LocationTime }) {
  const { colors } = useTheme();
  const days = useMemo(() => listSliderDays(time), [time]);
  return (
    <View aria-hidden style={styles.days}>
      {days.map(({ date, initial, stepCount }, index) => (
        <View
          key={date}
          style={[{ flex: stepCount, borderColor: colors.divider }, index > 0 && styles.laterDay]}
        >
          <PanelText variant="axis" align="center" allowFontScaling={false}>
            {stepCount >= MIN_LABELED_STEP_COUNT && initial}
          </PanelText>
        </View>
      ))}
    </View>
  );
}

/** Shows times in the time zone of `position`. */
export function TimeSlider({ position }: { position: Position }) {
  const store = useAppStore();
  const playHaptic = useHaptics();
  const time = useLocationTime(position);
  const stepIndex = getStepIndex(useSelectedTimeMs(), time.nowMs);
  const stepText = formatStep(stepIndex, time);

  function selectStep(index: number) {
    playHaptic('selection');
    const selectedTimeMs = index === 0 ? null : getStepTimeMs(index, time.nowMs);
    updateLayerState(store, { selectedTimeMs });
  }

  return (
    <View>
      <View style={styles.stepper}>
        <IconButton
          icon="chevron-left"
          label="3 hours earlier"
          isDisabled={stepIndex === 0}
          onPress={() => selectStep(stepIndex - 1)}
        />
        <PanelText variant="label" align="center" style={styles.stepText}>
          {stepText}
        </PanelText>
        <IconButton
          icon="chevron-right"
          label="3 hours later"
          isDisabled={stepIndex === LAST_STEP_INDEX}
          onPress={() => selectStep(stepIndex + 1)}
        />
      </View>
      <StepSlider
        label="Forecast time"
        valueText={stepText}
        value={stepIndex}
        min={0}
        max={LAST_STEP_INDEX}
        step={1}
        onChange={selectStep}
      />
      <DayScale time={time} />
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
    marginBottom: -10,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  stepText: { flex: 1, marginHorizontal: -8, pointerEvents: 'none' },
  days: { flexDirection: 'row', marginTop: -12, marginHorizontal: 12, pointerEvents: 'none' },
  laterDay: { borderLeftWidth: 1 },
});
