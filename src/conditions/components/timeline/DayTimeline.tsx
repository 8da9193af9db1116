import { useMemo } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import { groupItems } from '@domain/arrays';
import { HOUR_MS, MINUTE_MS } from '@domain/durations';
import { clampNumber, floorToMultiple, interpolateLinear } from '@domain/numbers';
import type { TimeRange } from '@domain/time/timeRange';
import { formatDay, formatHour, formatTime } from '@domain/time/timeText';
import { useProfile } from '@/store/profile';
import {
  calculateRange,
  createScale,
  estimateLabelWidth,
  type Scale,
} from '@/ui/charts/chartGeometry';
import { useChartWidth, useScrubGesture } from '@/ui/charts/chartHooks';
import { getShadeColor, SeriesPath } from '@/ui/charts/PlotLayers';
import { useUnits } from '@/ui/hooks/useUnits';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { CARD_RADIUS, SCREEN_MARGIN, useTheme } from '@/ui/theme';
import { listStepTimesMs } from '../../calculations/forecast';
import type { LocationTime } from '../../calculations/locationTime';
import type { Almanac, PointDay } from '../../calculations/pointDay';
import { DirectionArrow } from '../DirectionArrow';
import {
  listTimelineRows,
  type TimelineBar,
  type TimelineLabel,
  type TimelineRow,
} from './timelineRows';

const SELECTION_STEP_MS = 30 * MINUTE_MS;
const LABEL_HEIGHT = 18;
const LABEL_BOX_WIDTH = 96;
/** A label can extend this far into the card's padding. */
const MAX_LABEL_OVERFLOW = 10;
const CURSOR_LABEL_WIDTH = 68;
/** From the center of the cursor's label to that of an hour's label beside it. */
const MIN_HOUR_LABEL_DISTANCE = 50;
const CURSOR_WIDTH = 2;
const CURSOR_OVERFLOW = 2;
const MIN_BAR_HEIGHT = 2;
const DIMMED_BAR_OPACITY = 0.3;

/** The time axis that all rows share. */
type Axis = { width: number; scaleX: Scale };

/** Rounds `timeMs` to a selectable time of `range`. Returns null, the present, if that is nearest. */
function snapTime(timeMs: number, { startMs, endMs }: TimeRange, nowMs: number): number | null {
  const roundedMs = floorToMultiple(timeMs + SELECTION_STEP_MS / 2, SELECTION_STEP_MS);
  const snappedMs = clampNumber(roundedMs, startMs, endMs - SELECTION_STEP_MS);
  return snappedMs === floorToMultiple(nowMs, SELECTION_STEP_MS) ? null : snappedMs;
}

function PlotLabel(props: TimelineLabel & { axis: Axis }) {
  const { timeMs, text, icon, towardDeg, color = 'secondaryText', isBelow, axis } = props;
  const inset = estimateLabelWidth(text ?? '') / 2 - MAX_LABEL_OVERFLOW;
  const left = clampNumber(axis.scaleX(timeMs), inset, axis.width - inset) - LABEL_BOX_WIDTH / 2;
  return (
    <View style={[styles.label, { left }, isBelow && styles.lowerLabel]}>
      {towardDeg !== undefined && <DirectionArrow towardDeg={towardDeg} size={11} color={color} />}
      {icon && <Icon name={icon} size={17} color={color} />}
      {!!text && (
        <Text variant="axis" color="text" allowFontScaling={false}>
          {text}
        </Text>
      )}
    </View>
  );
}

type PlotProps = { row: TimelineRow; nights: TimeRange[]; axis: Axis };

/** Has no cursor, so that a drag does not redraw it. */
function RowPlot({ row, nights, axis }: PlotProps) {
  const theme = useTheme();
  const { width, scaleX } = axis;
  const { bars = [], curve, labels, referenceValue, minFullScale } = row;
  const bottom = LABEL_HEIGHT + row.plotHeight;
  const height = bottom + (labels.some(({ isBelow }) => isBelow) ? LABEL_HEIGHT : CURSOR_OVERFLOW);
  const values = curve ? curve.map(({ y }) => y) : [0, ...bars.map(({ value }) => value)];
  const valueRange = calculateRange([...values, referenceValue ?? NaN, minFullScale ?? NaN]);
  const scaleY = createScale(valueRange ?? { min: 0, max: 1 }, bottom, LABEL_HEIGHT + 1);
  const referenceY = referenceValue === undefined ? undefined : scaleY(referenceValue);
  // Each SVG element is a native view, so the bars of one style share a path.
  const barsByStyle = groupItems(bars, ({ color, isDimmed }) => `${color} ${isDimmed}`);

  function formatBarPath({ startMs, endMs, value }: TimelineBar): string {
    const top = Math.min(scaleY(value), bottom - MIN_BAR_HEIGHT);
    return `M${scaleX(startMs) + 1},${bottom}V${top}H${scaleX(endMs) - 1}V${bottom}Z`;
  }

  return (
    <>
      <Svg width={width} height={height}>
        {nights.map(({ startMs, endMs }) => (
          <Rect
            key={startMs}
            x={scaleX(startMs)}
            width={scaleX(endMs) - scaleX(startMs)}
            height={height}
            fill={getShadeColor(theme)}
          />
        ))}
        {[...barsByStyle].map(([key, sameBars]) => (
          <Path
            key={key}
            d={sameBars.map(formatBarPath).join('')}
            fill={theme.colors[sameBars[0].color]}
            fillOpacity={sameBars[0].isDimmed ? DIMMED_BAR_OPACITY : 1}
          />
        ))}
        {curve && (
          <SeriesPath
            series={{ points: curve, isFilled: true }}
            plot={{ scaleX, scaleY, bottom: referenceY ?? bottom }}
          />
        )}
        {referenceY !== undefined && (
          <Line
            x2={width}
            y1={referenceY}
            y2={referenceY}
            stroke={theme.colors.secondaryText}
            strokeDasharray="3 3"
          />
        )}
      </Svg>
      {labels.map((label) => (
        <PlotLabel key={label.timeMs} {...label} axis={axis} />
      ))}
    </>
  );
}

type CursorProps = { cursorMs: number; axis: Axis };

function RowView({ row, nights, axis, cursorMs }: PlotProps & CursorProps) {
  const { colors } = useTheme();
  const reading = row.formatReading(cursorMs);
  const cursorAppearance = {
    left: axis.scaleX(cursorMs),
    height: row.plotHeight + 2 * CURSOR_OVERFLOW,
    backgroundColor: colors.text,
  };
  return (
    <View accessible aria-label={`${row.title}: ${reading}`}>
      <View style={styles.rowHeader}>
        <Text variant="caption" numberOfLines={1} style={styles.rowTitle}>
          {row.title}
        </Text>
        <Text
          variant="label"
          numberOfLines={1}
          adjustsFontSizeToFit
          align="right"
          style={styles.reading}
        >
          {reading}
        </Text>
      </View>
      <View>
        <RowPlot row={row} nights={nights} axis={axis} />
        <View style={[styles.cursor, cursorAppearance]} />
      </View>
    </View>
  );
}

/** The hours, with the cursor's label in place of those that it would cover. */
function TimeAxis({
  day,
  axis,
  cursorMs,
  cursorText,
}: CursorProps & { day: PointDay; cursorText: string }) {
  const { colors } = useTheme();
  const halfWidth = CURSOR_LABEL_WIDTH / 2;
  const inset = halfWidth - MAX_LABEL_OVERFLOW;
  const labelX = clampNumber(axis.scaleX(cursorMs), inset, axis.width - inset);
  // A label for midnight would be moved inside the card, onto the next one.
  const hoursMs = listStepTimesMs(day.range)
    .filter((timeMs) => timeMs > day.range.startMs)
    .filter((timeMs) => Math.abs(axis.scaleX(timeMs) - labelX) >= MIN_HOUR_LABEL_DISTANCE);
  return (
    <>
      {hoursMs.map((timeMs) => (
        <PlotLabel
          key={timeMs}
          timeMs={timeMs}
          text={formatHour(timeMs, day.timeZone).replace(' ', '')}
          axis={axis}
        />
      ))}
      <View
        style={[styles.cursorLabel, { left: labelX - halfWidth, backgroundColor: colors.text }]}
      >
        <Text variant="axis" color="grouped" allowFontScaling={false} style={styles.cursorText}>
          {cursorText}
        </Text>
      </View>
    </>
  );
}

type Props = {
  day: PointDay;
  almanac: Almanac;
  timeMs: number;
  time: LocationTime;
  /** Called after a tap or a drag. Null is the present. */
  onChange(timeMs: number | null): void;
};

/** Aligns the day's quantities on one axis, and reads them all at the cursor. */
export function DayTimeline({ day, almanac, timeMs, time: { nowMs, today }, onChange }: Props) {
  const { colors } = useTheme();
  const { units } = useUnits();
  const limits = useProfile();
  const { width, onLayout } = useChartWidth();
  const { range } = day;

  const findTimeAt = (x: number) =>
    snapTime(interpolateLinear(range.startMs, range.endMs, x / width), range, nowMs);
  // The rest of the screen follows on release, or its changing height would move the timeline.
  const { gesture, touchX } = useScrubGesture({
    testId: 'timeline-scrub',
    onSelect: (x) => onChange(findTimeAt(x)),
  });
  const cursorMs = touchX === null ? timeMs : (findTimeAt(touchX) ?? nowMs);
  const cursorText = cursorMs === nowMs ? 'Now' : formatTime(cursorMs, day.timeZone);
  const rows = useMemo(
    () => listTimelineRows({ day, almanac, limits, units }),
    [day, almanac, limits, units],
  );
  const axis = { width, scaleX: createScale({ min: range.startMs, max: range.endMs }, 0, width) };

  function stepCursor({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    onChange(snapTime(timeMs + (actionName === 'increment' ? HOUR_MS : -HOUR_MS), range, nowMs));
  }

  return (
    <View style={[styles.card, { backgroundColor: colors.grouped }]}>
      <GestureDetector gesture={gesture}>
        <View onLayout={onLayout} style={styles.rows}>
          <View
            accessible
            role="slider"
            aria-label={`Timeline for ${formatDay(day.date, today)}`}
            aria-valuetext={cursorText}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={stepCursor}
            style={styles.timeAxis}
          >
            <TimeAxis day={day} axis={axis} cursorMs={cursorMs} cursorText={cursorText} />
          </View>
          {rows.map((row) => (
            <RowView
              key={row.title}
              row={row}
              nights={almanac.nights}
              axis={axis}
              cursorMs={cursorMs}
            />
          ))}
        </View>
      </GestureDetector>
      <Text variant="axis">Drag to read any time. Red is over your limits.</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: CARD_RADIUS,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
    gap: 4,
  },
  rows: { gap: 5 },
  timeAxis: { justifyContent: 'center' },
  rowHeader: { flexDirection: 'row', alignItems: 'baseline', gap: 8, paddingBottom: 1 },
  rowTitle: { maxWidth: '50%' },
  reading: { flex: 1 },
  label: {
    position: 'absolute',
    width: LABEL_BOX_WIDTH,
    height: LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
  },
  lowerLabel: { bottom: 0 },
  cursor: {
    position: 'absolute',
    top: LABEL_HEIGHT - CURSOR_OVERFLOW,
    width: CURSOR_WIDTH,
    marginLeft: -CURSOR_WIDTH / 2,
  },
  cursorLabel: {
    width: CURSOR_LABEL_WIDTH,
    height: 22,
    borderRadius: 11,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cursorText: { fontWeight: '600' },
});
