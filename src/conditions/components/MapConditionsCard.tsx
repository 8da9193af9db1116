import { StyleSheet, View } from 'react-native';
import { HOUR_MS } from '@domain/durations';
import type { Position } from '@domain/geo';
import { joinText } from '@domain/text/joinText';
import { getDayRange, getLocalDate } from '@domain/time/localDates';
import type { TimeRange } from '@domain/time/timeRange';
import { formatAge, formatHour, formatWeekday } from '@domain/time/timeText';
import { getZoneLabel } from '@domain/time/timeZones';
import { useProfile } from '@/store/profile';
import { useAppStore } from '@/store/StoreContext';
import { Button } from '@/ui/Button';
import { FloatingCard } from '@/ui/Floating';
import { useUnits } from '@/ui/hooks/useUnits';
import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import { MAX_FIXED_TEXT_SCALE, MIN_TARGET_SIZE, PRESSED_OPACITY, useTheme } from '@/ui/theme';
import { useCachedConditions } from '../cache/useConditions';
import { isAdvisoryInForce, listHazardsAt, sortHazards } from '../calculations/advisories';
import { formatGusts, formatWindReading } from '../calculations/conditionsText';
import { floorToStep, sampleForecast } from '../calculations/forecast';
import type { LocationTime } from '../calculations/locationTime';
import { listTideKeys } from '../calculations/requiredKeys';
import { calculateTideState, createTidePrediction } from '../calculations/tides';
import { useLocationTime } from '../hooks/useLocationTime';
import { usePointTile } from '../hooks/useMarinePoint';
import { useTideStation } from '../hooks/useTideStation';
import { useZoneConditions, type ZoneConditions } from '../hooks/useZoneConditions';
import { PRESENT_TIME, updateLayerState, useSelectedTimeMs } from '../layers/layerState';
import { getLimitColor, type StatusStyle } from './severityColors';
import { getNoHazardNotice } from './summary/AdvisoryLine';

const FITTED_TEXT_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  minimumFontScale: 0.75,
  maxFontSizeMultiplier: MAX_FIXED_TEXT_SCALE,
};

// Two runs of the weather model. An older forecast states its age.
const MAX_UNLABELED_AGE_MS = 12 * HOUR_MS;

/** Downloads nothing, because a pan along a coast passes a new station every few miles. */
function useLocalTidePrediction(position: Position, { startMs, endMs }: TimeRange) {
  const station = useTideStation(position);
  const getEntry = useCachedConditions(station ? listTideKeys(station, { startMs, endMs }) : []);
  return station && createTidePrediction(station, { startMs, endMs }, getEntry);
}

/** Names the most urgent hazard at `timeMs` and counts the others, or says why there is none. */
function getAdvisoryNotice(
  zoneConditions: ZoneConditions,
  time: LocationTime,
  timeMs: number,
): StatusStyle & { title: string } {
  const hazards = zoneConditions.reports.flatMap((report, zoneIndex) =>
    listHazardsAt(report, timeMs).map((hazard) => ({ ...hazard, isNeighbor: zoneIndex > 0 })),
  );
  const [hazard] = sortHazards(hazards, timeMs);
  if (!hazard) return getNoHazardNotice({ zoneConditions, time, timeMs });

  const onset = hazard.startMs > timeMs && `from ${formatHour(hazard.startMs, time.timeZone)}`;
  const otherCount = new Set(hazards.map(({ name }) => name)).size - 1;
  return {
    icon: 'alert',
    color: isAdvisoryInForce(hazard, timeMs) ? 'danger' : 'warning',
    title: joinText(
      [hazard.name, hazard.isNeighbor && 'nearby', onset, otherCount > 0 && `+${otherCount}`],
      ' ',
    ),
  };
}

/** Returns text such as "Today 4 pm" or "Sat 10 am EST". Today's weekday means next week. */
function formatForecastTime(timeMs: number, time: LocationTime): string {
  const { today, timeZone, phoneTimeZone } = time;
  const date = getLocalDate(timeMs, timeZone);
  const day = date === today ? 'Today' : formatWeekday(date);
  const zoneLabel = getZoneLabel(timeMs, timeZone, phoneTimeZone);
  return joinText([day, formatHour(timeMs, timeZone), zoneLabel], ' ');
}

type Props = {
  position: Position;
  /** Dims the readings, because the map has moved away from `position`. */
  isOutdated: boolean;
  /** Shows the present whatever the slider's time, and omits the gusts to fit a narrower space. */
  isUnderWay: boolean;
  onPress(): void;
};

/** The wind, tide and advisories at `position`, at the time of the map's slider. */
export function MapConditionsCard({ position, isOutdated, isUnderWay, onPress }: Props) {
  const store = useAppStore();
  const { colors } = useTheme();
  const { units, formatQuantity } = useUnits();
  const { maxWindKt } = useProfile();
  const time = useLocationTime(position);
  const sliderStepMs = floorToStep(useSelectedTimeMs());
  const timeMs = isUnderWay ? time.nowMs : Math.max(sliderStepMs, time.nowMs);
  const isNow = timeMs === time.nowMs;
  const date = getLocalDate(timeMs, time.timeZone);
  const timeText = isNow ? 'Now' : formatForecastTime(timeMs, time);

  const { entry } = usePointTile('weather', position);
  const isStale = entry && time.nowMs - entry.fetchedAt > MAX_UNLABELED_AGE_MS;
  const age = isStale && formatAge(entry.fetchedAt, time.nowMs);
  const caption = joinText([!isNow && timeText, age]) || (!isUnderWay && 'Map center, now');
  const tile = entry?.payload;
  const step = sampleForecast({ weather: tile && { tile, position, distanceNm: 0 } }, timeMs);
  const prediction = useLocalTidePrediction(position, getDayRange(date, time.timeZone));
  const tide = prediction && calculateTideState(prediction, timeMs);
  const isTideComputed = tide && prediction.isComputed;
  const tideHeight = formatQuantity('tideHeight', tide?.heightFt);
  const notice = getAdvisoryNotice(useZoneConditions(position, time), time, timeMs);
  const hasTideArrow = isUnderWay || !isNow;
  const spokenParts = [
    'Conditions at the map’s center',
    timeText,
    `wind ${formatWindReading(step, units)}`,
    joinText([isTideComputed && 'computed', 'tide', tideHeight, tide?.direction], ' '),
    notice.title,
    age && `forecast updated ${age}`,
  ];

  return (
    <FloatingCard isOpaque style={styles.card}>
      <Pressable
        role="button"
        aria-label={joinText(spokenParts, ', ')}
        aria-busy={isOutdated}
        onPress={onPress}
        style={({ pressed }) => [
          styles.readings,
          (pressed || isOutdated) && { opacity: PRESSED_OPACITY },
        ]}
      >
        <View style={styles.line}>
          <Text
            {...FITTED_TEXT_PROPS}
            variant="label"
            color={getLimitColor(step.windKt, maxWindKt)}
            style={styles.flexibleText}
          >
            {formatWindReading({ ...step, gustKt: undefined }, units)}
            {!isUnderWay && (
              <Text variant="caption" style={styles.gusts}>
                {' '}
                {formatGusts(step.gustKt, units)}
              </Text>
            )}
          </Text>
          <Text {...FITTED_TEXT_PROPS} variant="axis">
            Tide <Text variant="label">{isTideComputed ? `≈${tideHeight}` : tideHeight}</Text>
            {!hasTideArrow && tide && ` ${tide.direction}`}
          </Text>
          {hasTideArrow && tide && (
            <Icon name={tide.direction === 'rising' ? 'arrow-up' : 'arrow-down'} size={14} />
          )}
        </View>
        <View style={styles.line}>
          <Icon name={notice.icon} size={15} color={notice.color} />
          <Text
            {...FITTED_TEXT_PROPS}
            variant="axis"
            color={notice.color}
            style={[styles.flexibleText, styles.notice]}
          >
            {notice.title}
          </Text>
          {caption && (
            <Text
              {...FITTED_TEXT_PROPS}
              variant="axis"
              color={isNow && !isStale ? undefined : 'text'}
            >
              {caption}
            </Text>
          )}
        </View>
      </Pressable>
      {!isNow && (
        <Button
          variant="plain"
          label="Now"
          accessibilityLabel="Back to Now"
          maxTextScale={MAX_FIXED_TEXT_SCALE}
          style={[styles.nowButton, { borderColor: colors.divider }]}
          onPress={() => updateLayerState(store, PRESENT_TIME)}
        />
      )}
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0, borderRadius: 18 },
  readings: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 9,
    paddingVertical: 5,
    justifyContent: 'center',
    gap: 1,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  flexibleText: { flex: 1 },
  gusts: { fontWeight: '400' },
  notice: { fontWeight: '600' },
  nowButton: { borderRadius: 0, borderLeftWidth: StyleSheet.hairlineWidth },
});
