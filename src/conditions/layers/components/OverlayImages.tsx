import { useEffect, useState } from 'react';
import type { MapImageOverlayProps } from '@/services/mapView';
import { useServices } from '@/services/ServicesContext';

// The map reports no event when an overlay has loaded its image.
const LOAD_ALLOWANCE_MS = 200;

/**
 * Replaces images without a blank frame. An overlay with unchanged bounds keeps its image until
 * the next one loads; one whose bounds are gone stays mounted while its replacement loads.
 */
export function OverlayImages({ images }: { images: MapImageOverlayProps[] }) {
  const { ImageOverlay } = useServices().map;
  const [loadedImages, setLoadedImages] = useState(images);

  useEffect(() => {
    const timer = setTimeout(() => setLoadedImages(images), LOAD_ALLOWANCE_MS);
    return () => clearTimeout(timer);
  }, [images]);

  const imagesByBounds = new Map(
    [...loadedImages, ...images].map((image) => [JSON.stringify(image.bounds), image]),
  );
  return [...imagesByBounds].map(([key, image]) => <ImageOverlay key={key} {...image} />);
}
