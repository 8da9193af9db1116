import { useMemo } from 'react';
import { useColorScale, type LayerView } from '../hooks/useLayerView';
import { useOverlayImages } from '../hooks/useOverlayImages';
import { useSelectedTimeMs } from '../hooks/useSelectedTimeMs';
import { useViewTiles } from '../hooks/useViewTiles';
import { listFrames } from '../raster/frames';
import { createLandMask } from '../raster/landMask';
import { ArrowLines } from './ArrowLines';
import { BreakLines } from './BreakLines';
import { OverlayImages } from './OverlayImages';
import { StationCurrents } from './StationCurrents';

/** Everything that an ocean layer draws. A child of ThemedMap. */
export function OceanOverlay({ view }: { view: LayerView }) {
  const { layer, region, tiles, breakLines, currentStations } = view;
  const scale = useColorScale(view);
  const selectedTimeMs = useSelectedTimeMs();
  const timeMs = layer.isForecast ? selectedTimeMs : undefined;
  const scene = useMemo(() => ({ layer, tiles, scale, timeMs }), [layer, tiles, scale, timeMs]);

  // The other layers' cells are too coarse to outline a coast, so the SST grid masks the land.
  const { tiles: sstTiles } = useViewTiles(layer.id === 'sst' ? undefined : 'sst', region);
  const landMasks = useMemo(
    () => listFrames(region).map((frame) => createLandMask(frame, sstTiles)),
    [region, sstTiles],
  );
  const images = useOverlayImages(scene, landMasks);

  return (
    <>
      <OverlayImages images={images} />
      <ArrowLines scene={scene} region={region} sstTiles={sstTiles} />
      {breakLines && <BreakLines lines={breakLines} />}
      <StationCurrents stations={currentStations} timeMs={selectedTimeMs} />
    </>
  );
}
