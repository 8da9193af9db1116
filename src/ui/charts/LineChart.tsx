import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line } from 'react-native-svg';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { calculatePlot, findNearestIndex, type ChartPoint, type Plot } from './chartGeometry';
import { useChartWidth, useScrubGesture } from './chartHooks';
import {
  PlotBackground,
  PlotLabels,
  SeriesPath,
  type ChartBand,
  type ChartMarker,
  type ChartSeries,
  type ChartTick,
} from './PlotLayers';

type Props = {
  /** A summary of the data, which replaces the drawing for screen readers. */
  accessibilityLabel: string;
  /** Values are in display units, so that the axis has round numbers. */
  series: readonly ChartSeries[];
  xTicks: readonly ChartTick[];
  includesZero?: boolean;
  bands?: readonly ChartBand[];
  markers?: readonly ChartMarker[];
  nowX?: number;
  /** Enables scrubbing along the first series, and returns the readout for one of its points. */
  formatPoint?(point: ChartPoint, index: number): string;
  height?: number;
};

function VerticalLine({ plot, x, color }: { plot: Plot; x: number; color: string }) {
  const { top, bottom, scaleX } = plot;
  return (
    <Line x1={scaleX(x)} x2={scaleX(x)} y1={top} y2={bottom} stroke={color} strokeWidth={1.5} />
  );
}

export function LineChart({
  accessibilityLabel,
  series,
  xTicks,
  includesZero = false,
  bands = [],
  markers = [],
  nowX,
  formatPoint,
  height = 200,
}: Props) {
  const { colors } = useTheme();
  const { width, onLayout } = useChartWidth();
  const { gesture, touchX } = useScrubGesture({
    testId: 'chart-scrub',
    isEnabled: formatPoint !== undefined,
  });

  const allPoints = series.flatMap(({ points }) => points);
  const hasMarkerLabels = markers.some(({ label }) => label);
  const plot = calculatePlot(allPoints, {
    width,
    height,
    includesZero,
    hasMarkerLabels,
  });
  if (!plot) return null;

  const visibleTicks = xTicks.filter(({ x }) => plot.containsX(x));
  const visibleMarkers = markers.filter(({ x }) => plot.containsX(x));
  const visibleNowX = nowX !== undefined && plot.containsX(nowX) ? nowX : undefined;
  const scrubPoints = series[0]?.points ?? [];
  const scrubOffsets = scrubPoints.map(({ x }) => plot.scaleX(x));
  const scrubIndex = touchX === null ? -1 : findNearestIndex(scrubOffsets, touchX);
  const scrubPoint = scrubPoints[scrubIndex];

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        onLayout={onLayout}
        style={{ height }}
      >
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <PlotBackground plot={plot} bands={bands} xTicks={visibleTicks} />
          {series.map((entry, index) => (
            <SeriesPath key={index} series={entry} plot={plot} />
          ))}
          {visibleNowX !== undefined && (
            <VerticalLine plot={plot} x={visibleNowX} color={colors.danger} />
          )}
          {visibleMarkers.map(({ x, y }, index) => (
            <Circle
              key={index}
              cx={plot.scaleX(x)}
              cy={plot.scaleY(y)}
              r={3.5}
              fill={colors.text}
            />
          ))}
          {scrubPoint && <VerticalLine plot={plot} x={scrubPoint.x} color={colors.text} />}
          {scrubPoint && Number.isFinite(scrubPoint.y) && (
            <Circle
              cx={plot.scaleX(scrubPoint.x)}
              cy={plot.scaleY(scrubPoint.y)}
              r={6}
              fill={colors.text}
            />
          )}
        </Svg>
        <PlotLabels
          plot={plot}
          xTicks={visibleTicks}
          markers={visibleMarkers}
          nowX={scrubPoint ? undefined : visibleNowX}
        />
        {scrubPoint && (
          <Text
            variant="label"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            allowFontScaling={false}
          >
            {formatPoint?.(scrubPoint, scrubIndex)}
          </Text>
        )}
      </View>
    </GestureDetector>
  );
}
