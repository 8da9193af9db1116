import { Fragment } from 'react';
import { useServices } from '@/services/ServicesContext';
import { useTheme } from '@/ui/theme/useTheme';
import { MIN_PEAKS_F_PER_NM, type BreakLine } from '../breaks/detectBreaks';
import { LINE_COLORS } from '../lineColors';

// Sets a line off from the palest colors.
const OUTLINE_COLOR = 'rgba(0, 0, 0, 0.35)';
const OUTLINE_WIDTH = 1;

function getLineWidth({ peakFPerNm }: BreakLine): number {
  if (peakFPerNm >= MIN_PEAKS_F_PER_NM.low) return 3;
  return peakFPerNm >= MIN_PEAKS_F_PER_NM.medium ? 2 : 1;
}

export function BreakLines({ lines }: { lines: BreakLine[] }) {
  const { Polyline } = useServices().map;
  const color = LINE_COLORS[useTheme().mode].light;
  return lines.map((line, index) => (
    <Fragment key={index}>
      <Polyline
        points={line.points}
        color={OUTLINE_COLOR}
        width={getLineWidth(line) + 2 * OUTLINE_WIDTH}
      />
      <Polyline points={line.points} color={color} width={getLineWidth(line)} zIndex={1} />
    </Fragment>
  ));
}
