import { useCallback, useEffect, useMemo, useState } from 'react';
import { listLandIntervals } from '@domain/coastline/land';
import { BASE_MAP_COLORS, type MapImageOverlayProps } from '@/services/mapView';
import { useServices } from '@/services/ServicesContext';
import type { AppStore } from '@/store/appStore';
import { useAppStore } from '@/store/StoreContext';
import { useSteps } from '@/ui/hooks/useSteps';
import { useTheme } from '@/ui/theme';
import type { Steps } from '@domain/steps';
import { useIsOffline } from '../hooks/useIsOffline';
import { useMapRegion } from '../hooks/useMapRegion';
import type { LandSource } from '../raster/landMask';
import { writeOverlayFile } from '../raster/overlayFiles';
import {
  createOverlayRenderer,
  type OverlayImage,
  type WaterPainter,
} from '../raster/overlayRenderer';
import { createPalette, type WaterColors } from '../raster/palette';

/** Each value must keep its identity until the image has to change. */
type Props = {
  water?: WaterColors & { paintWater: WaterPainter };
  /** Defaults to the bundled coastline. */
  listLand?: LandSource;
  onFailureChange?(hasFailed: boolean): void;
};

type StoredImages = { images: MapImageOverlayProps[]; hasFailed: boolean };

const NO_IMAGES: StoredImages = { images: [], hasFailed: false };

// The map reports no event when an overlay has loaded its image.
const IMAGE_LOAD_DURATION_MS = 200;

async function writeImages(store: AppStore, images: OverlayImage[]): Promise<StoredImages> {
  try {
    const writes = images.map(async ({ png, bounds }) => ({
      uri: await writeOverlayFile(store, png),
      bounds,
    }));
    return { images: await Promise.all(writes), hasFailed: false };
  } catch (error) {
    store.services.logger.logError('Write a map image', error);
    // The previous images would contradict the legend and the slider.
    return { images: [], hasFailed: true };
  }
}

function* renderToFiles(store: AppStore, rendering: Steps<OverlayImage[]>) {
  return writeImages(store, yield* rendering);
}

/**
 * Replaces images without a blank frame. An overlay with unchanged bounds keeps its image until
 * the next one loads; one whose bounds are gone stays mounted while its replacement loads.
 */
function OverlayImages({ images }: { images: MapImageOverlayProps[] }) {
  const { ImageOverlay } = useServices().map;
  const [loadedImages, setLoadedImages] = useState(images);

  useEffect(() => {
    const timer = setTimeout(() => setLoadedImages(images), IMAGE_LOAD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [images]);

  const imagesByBounds = new Map(
    [...loadedImages, ...images].map((image) => [JSON.stringify(image.bounds), image]),
  );
  return [...imagesByBounds].map(([key, image]) => <ImageOverlay key={key} {...image} />);
}

/**
 * Draws `water` up to the shore. Offline it also draws the land and the sea, because Google's tiles
 * may be missing. All of it is one image, since iOS cannot order several overlays.
 */
export function RasterOverlay({ water, listLand = listLandIntervals, onFailureChange }: Props) {
  const store = useAppStore();
  const region = useMapRegion();
  const { mode } = useTheme();
  const baseMap = useIsOffline() ? BASE_MAP_COLORS[mode] : undefined;
  const renderImages = useMemo(() => createOverlayRenderer(region, listLand), [region, listLand]);
  const drawImages = useCallback(
    () => renderToFiles(store, renderImages(createPalette(water, baseMap), water?.paintWater)),
    [store, renderImages, water, baseMap],
  );
  const { images, hasFailed } = useSteps(water || baseMap ? drawImages : undefined) ?? NO_IMAGES;

  useEffect(() => void onFailureChange?.(hasFailed), [onFailureChange, hasFailed]);

  return <OverlayImages images={images} />;
}
