import { Circle, Line, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/ui/theme/useTheme';
import type { HourStatus } from '../../assessHours';
import type { SampledHour } from '../../sampleHours';

/** The area of consecutive hours in a day's column, or of a legend swatch. */
type MarkBox = { y: number; width: number; height: number };

const HATCH_SPACING = 6;

/** Returns parallel lines that move `slope` points to the right for each point downward. */
function createHatchPath({ y, width, height }: MarkBox, slope: number): string {
  const lines = [];
  for (let x = -height; x < width + height; x += HATCH_SPACING) {
    lines.push(`M${x} ${y} l${slope * height} ${height}`);
  }
  return lines.join(' ');
}

/** Every status has its own texture, because the night theme has only reds and ambers. */
export function StatusMark({ status, box }: { status: HourStatus; box: MarkBox }) {
  const { colors } = useTheme();
  switch (status) {
    case 'withinLimits':
      return <Rect {...box} fill={colors.success} opacity={0.3} />;
    case 'overLimit':
      return <Path d={createHatchPath(box, -1)} stroke={colors.warning} opacity={0.5} />;
    case 'advisory': {
      const crossHatchPath = `${createHatchPath(box, -1)} ${createHatchPath(box, 1)}`;
      return <Path d={crossHatchPath} stroke={colors.danger} opacity={0.7} />;
    }
    case 'noForecast':
      return (
        <Path d={createHatchPath(box, 0)} stroke={colors.tertiaryText} strokeDasharray="1 4" />
      );
    case 'past':
      return null;
  }
}

/** Shades the night, and draws a line at sunrise or sunset. */
export function LightMark({ light, box }: { light: SampledHour['light']; box: MarkBox }) {
  const { colors, isDark } = useTheme();
  if (light === 'day') return null;
  const shade = isDark ? { fill: colors.page } : { fill: colors.text, opacity: 0.12 };
  if (light === 'night') return <Rect {...box} {...shade} />;

  const centerY = box.y + box.height / 2;
  return (
    <>
      <Rect {...box} {...shade} y={light === 'dawn' ? box.y : centerY} height={box.height / 2} />
      <Line
        x2={box.width}
        y1={centerY}
        y2={centerY}
        stroke={colors.personalBests}
        strokeWidth={1.5}
      />
    </>
  );
}

type SymbolProps<Kind> = { kind: NonNullable<Kind>; box: MarkBox; x: number };

export function TideMark({ kind, box, x }: SymbolProps<SampledHour['movingTide']>) {
  const { colors } = useTheme();
  const arrowHeight = kind === 'incoming' ? 7 : -7;
  const tipY = box.y + (box.height - arrowHeight) / 2;
  return (
    <>
      <Line
        x1={x}
        x2={x}
        y1={box.y}
        y2={box.y + box.height}
        stroke={colors.action}
        strokeWidth={1.5}
      />
      <Path d={`M${x} ${tipY} l4.5 ${arrowHeight} h-9 Z`} fill={colors.action} />
    </>
  );
}

export function SolunarMark({ kind, box, x }: SymbolProps<SampledHour['solunarPeriod']>) {
  const { colors } = useTheme();
  const shape = kind === 'major' ? { r: 4, fill: colors.text } : { r: 3, fill: colors.grouped };
  return (
    <Circle {...shape} cx={x} cy={box.y + box.height / 2} stroke={colors.text} strokeWidth={1.25} />
  );
}
