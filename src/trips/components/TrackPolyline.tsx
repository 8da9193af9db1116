import type { Position } from '@domain/geo';
import { useServices } from '@/services/ServicesContext';
import { useTheme } from '@/ui/theme/useTheme';

/** The outline keeps the line visible on the colors of a conditions layer. */
export function TrackPolyline({ points }: { points: readonly Position[] }) {
  const { Polyline } = useServices().map;
  const { colors } = useTheme();
  if (points.length < 2) return null;
  return (
    <>
      <Polyline points={points} color={colors.onAccent} width={7} />
      <Polyline points={points} color={colors.trips} width={4} zIndex={1} />
    </>
  );
}
