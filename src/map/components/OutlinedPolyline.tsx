import type { Position } from '@domain/geo';
import { useServices } from '@/services/ServicesContext';
import { useTheme, type ThemeColor } from '@/ui/theme';

/** The outline has `zIndex`, and the line the next one. */
type Props = { points: readonly Position[]; color: ThemeColor; zIndex?: number };

/** The outline keeps the line visible on the colors of a conditions layer. */
export function OutlinedPolyline({ points, color, zIndex = 0 }: Props) {
  const { Polyline } = useServices().map;
  const { colors } = useTheme();
  if (points.length < 2) return null;
  return (
    <>
      <Polyline points={points} color={colors.onAccent} width={7} zIndex={zIndex} />
      <Polyline points={points} color={colors[color]} width={4} zIndex={zIndex + 1} />
    </>
  );
}
