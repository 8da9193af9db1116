import { memo, useCallback } from 'react';
import { MapLabels } from '@/map/components/MapLabels';
import { sampleRamp } from '@/map/raster/palette';
import type { MapRegion } from '@/services/mapView';
import { useServices } from '@/services/ServicesContext';
import { useSteps } from '@/ui/hooks/useSteps';
import { useUnits } from '@/ui/hooks/useUnits';
import { useTheme } from '@/ui/theme';
import { hasDirection, listFlowSymbols } from '../flowSymbols';
import type { LayerScene } from '../layerTypes';
import { formatLayerValue } from '../legend';
import { getColorRamp, getLineColor } from '../palettes';

type Props = { scene: LayerScene; region: MapRegion };

const ARROW_WIDTH = 1.5;

/** Arrows are polylines, which stay sharp at any zoom and need no native view or bitmap. */
export const FlowSymbols = memo(function FlowSymbols({ scene, region }: Props) {
  const { Polyline } = useServices().map;
  const { mode } = useTheme();
  const { units } = useUnits();
  const { layer } = scene;
  const listSymbols = useCallback(() => listFlowSymbols(scene, region), [scene, region]);
  const symbols = useSteps(hasDirection(layer.field) ? listSymbols : undefined);
  const listValueLabels = useCallback(
    () =>
      (symbols?.values ?? []).map(({ position, magnitude }) => ({
        position,
        text: formatLayerValue(layer, magnitude, units),
      })),
    [symbols, layer, units],
  );
  const ramp = getColorRamp(layer.colors, mode);

  // Index keys reuse the native lines after a pan.
  return (
    <>
      {symbols?.arrows.map(({ points, scaleFraction }, index) => (
        <Polyline
          key={index}
          points={points}
          color={getLineColor(sampleRamp(ramp, scaleFraction), mode)}
          width={ARROW_WIDTH}
        />
      ))}
      <MapLabels kind="value" listCandidates={listValueLabels} />
    </>
  );
});
