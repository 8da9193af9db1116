import { Circle, G, Path } from 'react-native-svg';
import type { ThemeColor } from '../theme/themes';
import { useTheme } from '../theme/useTheme';
import { splitAtGaps, type ChartPoint } from './chartGeometry';
import type { Plot } from './plotLayout';

export type ChartSeries = {
  /** In ascending order of `x`. */
  points: readonly ChartPoint[];
  color?: ThemeColor;
  isFilled?: boolean;
  hasDots?: boolean;
};

type Props = { series: ChartSeries; plot: Pick<Plot, 'scaleX' | 'scaleY' | 'bottom'> };

export function SeriesPath({ series, plot }: Props) {
  const color = useTheme().colors[series.color ?? 'action'];
  const pixels = series.points.map(({ x, y }) => ({ x: plot.scaleX(x), y: plot.scaleY(y) }));

  return splitAtGaps(pixels).map((run, runIndex) => {
    const linePath = `M${run.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join('L')}`;
    const dots = series.hasDots || run.length === 1 ? run : [];
    return (
      <G key={runIndex}>
        {series.isFilled && (
          <Path d={`${linePath}V${plot.bottom}H${run[0]?.x}Z`} fill={color} fillOpacity={0.16} />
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
