import { useMemo } from 'react';
import type { MapRegion } from '@/services/mapView';
import { useServices } from '@/services/ServicesContext';
import { useTheme } from '@/ui/theme/useTheme';
import { listArrows } from '../arrows';
import { LINE_COLORS } from '../lineColors';
import { getColorRamp, isLightColor, sampleRamp } from '../palettes';
import type { LayerScene } from '../raster/renderLayer';
import type { LoadedTile } from '../viewTiles';

type Props = { scene: LayerScene; region: MapRegion; sstTiles: LoadedTile[] };

const ARROW_WIDTH = 1.5;

/** Polylines stay sharp at any zoom and, unlike markers, need no native view or bitmap. */
export function ArrowLines({ scene, region, sstTiles }: Props) {
  const { Polyline } = useServices().map;
  const { mode } = useTheme();
  const arrows = useMemo(() => listArrows(scene, region, sstTiles), [scene, region, sstTiles]);
  const ramp = getColorRamp(scene.layer.id, mode);
  const { light, dark } = LINE_COLORS[mode];

  // Index keys reuse the native lines after a pan.
  return arrows.map(({ points, scaleFraction }, index) => (
    <Polyline
      key={index}
      points={points}
      color={isLightColor(sampleRamp(ramp, scaleFraction)) ? dark : light}
      width={ARROW_WIDTH}
    />
  ));
}
