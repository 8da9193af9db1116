import { Overlay } from 'react-native-maps';
import type { MapImageOverlayProps } from '@/services/mapView';

/** Android ignores `opacity`, so the image supplies its own alpha. */
export function GoogleImageOverlay({ uri, bounds }: MapImageOverlayProps) {
  const { north, east, south, west } = bounds;

  return (
    <Overlay
      // Images load asynchronously. Remounting keeps the previous one off the new bounds.
      key={[north, east, south, west].join()}
      image={{ uri }}
      bounds={[
        [north, east],
        [south, west],
      ]}
    />
  );
}
