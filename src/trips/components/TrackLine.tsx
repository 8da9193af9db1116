import type { Position } from '@domain/geo';
import { useServices } from '@/services/ServicesContext';
import type { ThemeColor } from '@/ui/theme/themes';
import { useTheme } from '@/ui/theme/useTheme';

export function TrackLine({ points, color }: { points: readonly Position[]; color: ThemeColor }) {
  const { Polyline } = useServices().map;
  const { colors } = useTheme();
  return points.length > 1 && <Polyline points={points} color={colors[color]} width={4} />;
}
