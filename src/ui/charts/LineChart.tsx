import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { formatNumber } from '@domain/numberText';
import { Text } from '../Text';
import type { ThemeColor } from '../theme/themes';
import { useTheme } from '../theme/useTheme';
import {
  calculateRange,
  calculateTicks,
  createScale,
  findNearestIndex,
  type ChartPoint,
} from './chartGeometry';
import { ChartLabel, estimateLabelWidth, LABEL_HEIGHT } from './ChartLabel';
import { SeriesPath, type ChartSeries } from './SeriesPath';
import { useChartWidth } from './useChartWidth';
import { useScrubGesture } from './useScrubGesture';

const PLOT_TOP = 24;
const AXIS_HEIGHT = LABEL_HEIGHT + 6;
const MARKER_LABEL_GAP = 6;

type Props = {
  /** A summary of the data, which replaces the drawing for screen readers. */
  accessibilityLabel: string;
  /** Values are in display units, so that the axis has round numbers. */
  series: readonly ChartSeries[];
  xTicks: readonly { x: number; label: string }[];
  formatYTick?(y: number): string;
  includesZero?: boolean;
  bands?: readonly { startX: number; endX: number; color?: ThemeColor }[];
  markers?: readonly (ChartPoint & { label?: string; isLabelBelow?: boolean })[];
  nowX?: number;
  /** Enables scrubbing along the first series, and returns the readout for one of its points. */
  describePoint?(point: ChartPoint, index: number): string;
  height?: number;
};

export function LineChart({
  accessibilityLabel,
  series,
  xTicks,
  formatYTick = (y) => formatNumber(y, 2),
  includesZero = false,
  bands = [],
  markers = [],
  nowX,
  describePoint,
  height = 200,
}: Props) {
  const { colors, isDark } = useTheme();
  const { width, onLayout } = useChartWidth();
  const { gesture, touchX } = useScrubGesture(describePoint !== undefined);

  const allPoints = series.flatMap(({ points }) => points);
  const xRange = calculateRange(allPoints.map(({ x }) => x));
  const yRange = calculateRange(allPoints.map(({ y }) => y));
  if (!xRange || !yRange) return null;

  const yTicks = calculateTicks(
    includesZero ? { min: Math.min(yRange.min, 0), max: Math.max(yRange.max, 0) } : yRange,
  );
  const left = Math.max(...yTicks.map((y) => estimateLabelWidth(formatYTick(y)))) + 2;
  const right = width - 5;
  const bottom = height - AXIS_HEIGHT;
  const labelInset = markers.some(({ label }) => label) ? LABEL_HEIGHT + MARKER_LABEL_GAP : 0;
  const scaleX = createScale(xRange, left, right);
  const scaleY = createScale(
    calculateRange(yTicks) ?? yRange,
    bottom - labelInset,
    PLOT_TOP + labelInset,
  );
  const isInRange = ({ x }: { x: number }) => x >= xRange.min && x <= xRange.max;
  const visibleMarkers = markers.filter(isInRange);
  const nowOffset = nowX !== undefined && isInRange({ x: nowX }) ? scaleX(nowX) : null;

  const scrubPoints = series[0]?.points ?? [];
  const scrubIndex =
    touchX === null
      ? -1
      : findNearestIndex(
          scrubPoints.map(({ x }) => scaleX(x)),
          touchX,
        );
  const scrubPoint = scrubPoints[scrubIndex];

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        onLayout={onLayout}
        style={{ height }}
      >
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {bands.map(({ startX, endX, color }, index) => {
            const bandLeft = Math.max(scaleX(startX), left);
            const bandWidth = Math.max(Math.min(scaleX(endX), right) - bandLeft, 0);
            // A band without a color is a shade, so it is darker than the card in every theme.
            const isDarkShade = !color && isDark;
            return (
              <Rect
                key={index}
                x={bandLeft}
                y={PLOT_TOP}
                width={bandWidth}
                height={bottom - PLOT_TOP}
                fill={isDarkShade ? colors.page : colors[color ?? 'tertiaryText']}
                fillOpacity={isDarkShade ? 0.9 : 0.14}
              />
            );
          })}
          {yTicks.map((y) => (
            <Line
              key={y}
              x1={left}
              x2={right}
              y1={scaleY(y)}
              y2={scaleY(y)}
              stroke={colors.divider}
              strokeWidth={y === 0 ? 1.25 : 0.5}
            />
          ))}
          {xTicks.filter(isInRange).map(({ x }, index) => (
            <Line
              key={index}
              x1={scaleX(x)}
              x2={scaleX(x)}
              y1={bottom}
              y2={bottom + 4}
              stroke={colors.tertiaryText}
            />
          ))}
          {series.map((entry, index) => (
            <SeriesPath
              key={index}
              series={entry}
              scaleX={scaleX}
              scaleY={scaleY}
              baselineY={bottom}
            />
          ))}
          {nowOffset !== null && (
            <Line
              x1={nowOffset}
              x2={nowOffset}
              y1={PLOT_TOP}
              y2={bottom}
              stroke={colors.danger}
              strokeWidth={1.5}
            />
          )}
          {visibleMarkers.map(({ x, y }, index) => (
            <Circle key={index} cx={scaleX(x)} cy={scaleY(y)} r={3.5} fill={colors.text} />
          ))}
          {scrubPoint && (
            <Line
              x1={scaleX(scrubPoint.x)}
              x2={scaleX(scrubPoint.x)}
              y1={PLOT_TOP}
              y2={bottom}
              stroke={colors.text}
            />
          )}
          {scrubPoint && Number.isFinite(scrubPoint.y) && (
            <Circle
              cx={scaleX(scrubPoint.x)}
              cy={scaleY(scrubPoint.y)}
              r={5}
              fill={colors.grouped}
              stroke={colors.text}
              strokeWidth={2.5}
            />
          )}
        </Svg>
        {yTicks.map((y) => (
          <ChartLabel
            key={y}
            text={formatYTick(y)}
            centerX={left}
            chartWidth={left - 2}
            top={scaleY(y) - LABEL_HEIGHT / 2}
          />
        ))}
        {xTicks.filter(isInRange).map(({ x, label }, index) => (
          <ChartLabel
            key={index}
            text={label}
            centerX={scaleX(x)}
            chartWidth={width}
            top={height - LABEL_HEIGHT}
          />
        ))}
        {visibleMarkers.map(
          ({ x, y, label, isLabelBelow }, index) =>
            !!label && (
              <ChartLabel
                key={index}
                text={label}
                color="text"
                centerX={scaleX(x)}
                chartWidth={width}
                top={scaleY(y) + (isLabelBelow ? MARKER_LABEL_GAP : -labelInset)}
              />
            ),
        )}
        {nowOffset !== null && !scrubPoint && (
          <ChartLabel
            text="Now"
            color="danger"
            centerX={nowOffset}
            chartWidth={width}
            top={PLOT_TOP - LABEL_HEIGHT - 2}
          />
        )}
        {scrubPoint && (
          <Text variant="label" align="center" numberOfLines={1} allowFontScaling={false}>
            {describePoint?.(scrubPoint, scrubIndex)}
          </Text>
        )}
      </View>
    </GestureDetector>
  );
}
