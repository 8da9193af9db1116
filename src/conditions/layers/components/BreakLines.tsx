import { useServices } from '@/services/ServicesContext';
import { useTheme } from '@/ui/theme/useTheme';
import { MIN_PEAKS_F_PER_NM, type BreakLine } from '../breaks/detectBreaks';
import { LINE_COLORS } from '../lineColors';

function getLineWidth({ peakFPerNm }: BreakLine): number {
  if (peakFPerNm >= MIN_PEAKS_F_PER_NM.low) return 3.5;
  return peakFPerNm >= MIN_PEAKS_F_PER_NM.medium ? 2.5 : 1.5;
}

export function BreakLines({ lines }: { lines: BreakLine[] }) {
  const { Polyline } = useServices().map;
  const color = LINE_COLORS[useTheme().mode].light;
  return lines.map((line, index) => (
    <Polyline key={index} points={line.points} color={color} width={getLineWidth(line)} />
  ));
}
