import { G, Line, Rect } from 'react-native-svg';
import type { Theme, ThemeColor } from '../theme/themes';
import { useTheme } from '../theme/useTheme';
import type { Plot } from './plotLayout';

/** With no `color`, the band has that of `getShadeColor`. */
export type ChartBand = { startX: number; endX: number; color?: ThemeColor };

export type ChartTick = { x: number; label: string };

type Props = { plot: Plot; bands: readonly ChartBand[]; xTicks: readonly ChartTick[] };

/** Returns a shade that is darker than the card in every theme. */
export function getShadeColor({ colors, isDark }: Theme): string {
  return isDark ? colors.page : colors.fill;
}

export function PlotBackground({ plot, bands, xTicks }: Props) {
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
