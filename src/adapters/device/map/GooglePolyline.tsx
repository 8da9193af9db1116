import { useMemo } from 'react';
import { Polyline } from 'react-native-maps';
import type { MapPolylineProps } from '@/services/mapView';
import { convertToLatLng } from './conversions';

// Draws even the lowest line above image overlays.
const POLYLINE_Z_INDEX = 3;

export function GooglePolyline({ points, color, width, zIndex = 0 }: MapPolylineProps) {
  const coordinates = useMemo(() => points.map(convertToLatLng), [points]);

  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      zIndex={POLYLINE_Z_INDEX + zIndex}
    />
  );
}
