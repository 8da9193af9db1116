import { StyleSheet } from 'react-native';
import { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { clampNumber } from '@domain/numbers';
import { Text } from '../Text';
import { useTheme, type Theme, type ThemeColor } from '../theme';
import {
  LABEL_HEIGHT,
  LABEL_SPACE,
  moveLabelOffLine,
  positionLabel,
  removeOverlappingLabels,
  splitAtGaps,
  type ChartLabel,
  type ChartPoint,
  type Plot,
} from './chartGeometry';

/** With no `color`, the band has that of `getShadeColor`. */
export type ChartBand = { startX: number; endX: number; color?: ThemeColor };

export type ChartTick = { x: number; label: string };

type PlotBackgroundProps = {
  plot: Plot;
  bands: readonly ChartBand[];
  xTicks: readonly ChartTick[];
};

/** Returns a shade that is darker than the card in every theme. */
export function getShadeColor({ colors, isDark }: Theme): string {
  return isDark ? colors.page : colors.fill;
}

export function PlotBackground({ plot, bands, xTicks }: PlotBackgroundProps) {
  const theme = useTheme();
  const { colors } = theme;
  const { left, right, top, bottom, scaleX, scaleY } = plot;
  const shadeColor = getShadeColor(theme);

  return (
    <G>
      {bands.map(({ startX, endX, color }, index) => {
        const x = Math.max(scaleX(startX), left);
        const width = Math.max(Math.min(scaleX(endX), right) - x, 0);
        const fill = color ? { fill: colors[color], fillOpacity: 0.16 } : { fill: shadeColor };
        return <Rect key={index} x={x} y={top} width={width} height={bottom - top} {...fill} />;
      })}
      <G stroke={colors.divider}>
        {plot.yTicks.map(({ y }) => (
          <Line
            key={y}
            x1={left}
            x2={right}
            y1={scaleY(y)}
            y2={scaleY(y)}
            strokeWidth={y === 0 ? 1.25 : 0.5}
          />
        ))}
      </G>
      <G stroke={colors.tertiaryText}>
        {xTicks.map(({ x }, index) => (
          <Line key={index} x1={scaleX(x)} x2={scaleX(x)} y1={bottom} y2={bottom + 4} />
        ))}
      </G>
    </G>
  );
}

export type ChartSeries = {
  /** In ascending order of `x`. */
  points: readonly ChartPoint[];
  color?: ThemeColor;
  isFilled?: boolean;
  hasDots?: boolean;
};

type SeriesPathProps = { series: ChartSeries; plot: Pick<Plot, 'scaleX' | 'scaleY' | 'bottom'> };

export function SeriesPath({ series, plot }: SeriesPathProps) {
  const color = useTheme().colors[series.color ?? 'action'];
  const pixels = series.points.map(({ x, y }) => ({ x: plot.scaleX(x), y: plot.scaleY(y) }));

  return splitAtGaps(pixels).map((segment, segmentIndex) => {
    const linePath = `M${segment.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join('L')}`;
    const dots = series.hasDots || segment.length === 1 ? segment : [];
    return (
      <G key={segmentIndex}>
        {series.isFilled && (
          <Path
            d={`${linePath}V${plot.bottom}H${segment[0]?.x}Z`}
            fill={color}
            fillOpacity={0.16}
          />
        )}
        <Path
          d={linePath}
          fill="none"
          stroke={color}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {dots.map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={4} fill={color} />
        ))}
      </G>
    );
  });
}

// Extra width on each side, so that a label wider than its estimate is not truncated.
const WIDTH_MARGIN = 8;

export type ChartMarker = ChartPoint & { label?: string; isLabelBelow?: boolean };

type PlotLabelsProps = {
  plot: Plot;
  xTicks: readonly ChartTick[];
  markers: readonly ChartMarker[];
  nowX?: number;
};

function createLabels({ plot, xTicks, markers, nowX }: PlotLabelsProps): ChartLabel[] {
  const { chartWidth, left, top, bottom, scaleX, scaleY } = plot;
  const positionAbove = (text: string, x: number, offsetY: number) =>
    positionLabel(text, scaleX(x), offsetY - LABEL_SPACE, chartWidth);
  const positionBelow = (text: string, x: number, offsetY: number) =>
    positionLabel(text, scaleX(x), offsetY + LABEL_SPACE - LABEL_HEIGHT, chartWidth);

  // Zero comes first, so that it keeps its label where the labels overlap.
  const yLabels = [...plot.yTicks]
    .sort((first, second) => Math.abs(first.y) - Math.abs(second.y))
    .map(({ y, label }) => positionLabel(label, left, scaleY(y) - LABEL_HEIGHT / 2, left));
  const xLabels = xTicks.map(({ x, label }) => positionBelow(label, x, bottom));
  const markerLabels = markers.flatMap(({ x, y, label, isLabelBelow }): ChartLabel[] => {
    if (!label) return [];
    const centeredBox = (isLabelBelow ? positionBelow : positionAbove)(label, x, scaleY(y));
    const box = nowX === undefined ? centeredBox : moveLabelOffLine(centeredBox, scaleX(nowX));
    return [{ ...box, left: clampNumber(box.left, left, chartWidth - box.width), color: 'text' }];
  });
  const labels = [yLabels, xLabels, markerLabels].flatMap(removeOverlappingLabels);
  if (nowX !== undefined) labels.push({ ...positionAbove('Now', nowX, top), color: 'danger' });
  return labels;
}

/** Native text over the drawing, which unlike SVG text has the system font and tabular digits. */
export function PlotLabels(props: PlotLabelsProps) {
  return createLabels(props).map(({ text, left, top, width, color }, index) => (
    <Text
      key={index}
      variant="axis"
      color={color}
      align="center"
      numberOfLines={1}
      allowFontScaling={false}
      style={[
        styles.label,
        color && styles.emphasized,
        { top, left: left - WIDTH_MARGIN, width: width + 2 * WIDTH_MARGIN },
      ]}
    >
      {text}
    </Text>
  ));
}

const styles = StyleSheet.create({
  label: { position: 'absolute', lineHeight: LABEL_HEIGHT },
  emphasized: { fontWeight: '600' },
});
