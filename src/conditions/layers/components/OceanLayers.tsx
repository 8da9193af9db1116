import { Fragment, useCallback, useMemo } from 'react';
import { MapLabels } from '@/map/components/MapLabels';
import { RasterOverlay } from '@/map/components/RasterOverlay';
import { useIsOffline } from '@/map/hooks/useIsOffline';
import { useMapRegion } from '@/map/hooks/useMapRegion';
import type { Raster } from '@/map/raster/frames';
import { sampleRamp } from '@/map/raster/palette';
import type { BaseMapType, MapRegion } from '@/services/mapView';
import { useServices } from '@/services/ServicesContext';
import { useAppStore } from '@/store/StoreContext';
import { useSteps } from '@/ui/hooks/useSteps';
import { useUnits } from '@/ui/hooks/useUnits';
import { useTheme } from '@/ui/theme';
import { MIN_PEAKS_F_PER_NM, type BreakLine } from '../breaks/detectBreaks';
import { createDepthLandSource } from '../depth/depthLand';
import { hasDirection, listFlowSymbols } from '../flowSymbols';
import type { LayerView } from '../hooks/useLayerView';
import { useViewTiles } from '../hooks/useViewTiles';
import { updateLayerState } from '../layerState';
import type { LayerScene } from '../layerTypes';
import { formatLayerValue } from '../legend';
import { paintLayer } from '../paintLayer';
import { getColorRamp, getLineColor, LINE_COLORS } from '../palettes';
import { selectDepthLevel, type LoadedTile } from '../viewTiles';
import { DepthContours } from './DepthContours';
import { StationCurrents } from './StationCurrents';

type ImageProps = { scene?: LayerScene; opacity: number; fineDepthTiles?: LoadedTile[] };

type Props = {
  view: LayerView | null;
  opacity: number;
  baseMap: BaseMapType;
  showsContours: boolean;
};

// Below this opacity, the base map decides how light the water looks.
const MIN_DOMINANT_OPACITY = 0.6;

// Sets a break off from the palest colors.
const BREAK_OUTLINE_COLOR = 'rgba(0, 0, 0, 0.45)';
const BREAK_OUTLINE_WIDTH = 1;

const ARROW_WIDTH = 1.5;

function getBreakWidth({ peakFPerNm }: BreakLine): number {
  if (peakFPerNm >= MIN_PEAKS_F_PER_NM.low) return 3;
  return peakFPerNm >= MIN_PEAKS_F_PER_NM.medium ? 2 : 1.25;
}

function BreakLines({ lines }: { lines: BreakLine[] }) {
  const { Polyline } = useServices().map;
  const color = LINE_COLORS[useTheme().mode].light;
  return lines.map((line, index) => (
    <Fragment key={index}>
      <Polyline
        points={line.points}
        color={BREAK_OUTLINE_COLOR}
        width={getBreakWidth(line) + 2 * BREAK_OUTLINE_WIDTH}
      />
      <Polyline points={line.points} color={color} width={getBreakWidth(line)} zIndex={1} />
    </Fragment>
  ));
}

/** Arrows are polylines, which stay sharp at any zoom and need no native view or bitmap. */
function FlowSymbols({ scene, region }: { scene: LayerScene; region: MapRegion }) {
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
}

function LayerImage({ scene, opacity, fineDepthTiles }: ImageProps) {
  const store = useAppStore();
  const { mode } = useTheme();
  const water = useMemo(() => {
    if (!scene?.tiles.length) return undefined;
    const paintWater = (raster: Raster) => paintLayer(raster, scene);
    return { ramp: getColorRamp(scene.layer.colors, mode), opacity, paintWater };
  }, [scene, mode, opacity]);
  const listLand = useMemo(
    () => (fineDepthTiles?.length ? createDepthLandSource(fineDepthTiles) : undefined),
    [fineDepthTiles],
  );
  const reportFailure = (hasDrawingFailed: boolean) =>
    updateLayerState(store, { hasDrawingFailed });
  return <RasterOverlay water={water} listLand={listLand} onFailureChange={reportFailure} />;
}

/** Everything that is drawn on the water. A child of a ThemedMap with `hasRasterOverlay`. */
export function OceanLayers({ view, opacity, baseMap, showsContours }: Props) {
  const { mode } = useTheme();
  const region = useMapRegion();
  const isOffline = useIsOffline();
  const scene = view?.scene;
  const breakLines = view?.breaks.lines;
  const hasContours = showsContours || scene?.layer.tileLayer === 'depth';
  const isFineView = selectDepthLevel(region) === 'fine';
  // Offline, saved fine depths give a better shore than the bundled coastline.
  const needsDepths = hasContours || (isOffline && isFineView);
  const { tiles: depthTiles, requestedTiles } = useViewTiles(
    needsDepths ? 'depth' : undefined,
    region,
  );
  const fineDepthTiles = isFineView ? requestedTiles : undefined;
  const isBaseMapLight = mode === 'day' && (baseMap === 'standard' || isOffline);

  return (
    <>
      {/* The key discards the previous layer's drawing, which does not match the new legend. */}
      <Fragment key={scene?.layer.name}>
        <LayerImage scene={scene} opacity={opacity} fineDepthTiles={fineDepthTiles} />
        {scene && <FlowSymbols scene={scene} region={region} />}
      </Fragment>
      {hasContours && (
        <DepthContours
          tiles={depthTiles}
          region={region}
          scene={opacity >= MIN_DOMINANT_OPACITY ? scene : undefined}
          defaultColor={LINE_COLORS[mode][isBaseMapLight ? 'dark' : 'light']}
        />
      )}
      {breakLines && <BreakLines lines={breakLines} />}
      {view?.timeMs !== undefined && (
        <StationCurrents stations={view.currentStations} timeMs={view.timeMs} />
      )}
    </>
  );
}
