import type { LatLng, Region } from 'react-native-maps';
import { normalizeLon, projectLatRange, unprojectLatRange, type Position } from '@domain/geo';
import type { MapRegion } from '@/services/mapView';

/*
 * Padding is the only way to move Google's logo, but the SDK centers its camera in the padded area.
 * Equal padding at the top and bottom keeps that center, so the map does not jump when a sheet
 * opens. The native view extends above its frame by this height, so that a padded area remains
 * beside a half-height sheet. Regions are converted by center and width, which padding never changes.
 */
export const TOP_OVERFLOW = 128;

// Fits in the smallest padded area, so that the width alone determines the zoom.
const NATIVE_REGION_HEIGHT = 16;
// The SDK reads a span of 180° or more as the opposite side of the globe.
const MAX_LON_SPAN = 179;

/** The size of the map's frame, in points. */
export type FrameSize = { width: number; height: number };

export function convertToLatLng({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertFromLatLng({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lon: normalizeLon(longitude) };
}

/** Returns the native region at which the frame shows the whole of `region`. */
export function convertToNativeRegion(region: MapRegion, frame: FrameSize): Region {
  const { centerY, height } = projectLatRange(region);
  const fittedLonSpan = Math.max(region.lonSpan, (height * frame.width) / frame.height);
  const lonSpan = Math.min(fittedLonSpan, MAX_LON_SPAN);
  const degreesPerPoint = lonSpan / frame.width;
  const { lat, latSpan } = unprojectLatRange({
    centerY: centerY + (TOP_OVERFLOW / 2) * degreesPerPoint,
    height: NATIVE_REGION_HEIGHT * degreesPerPoint,
  });
  return { latitude: lat, longitude: region.lon, latitudeDelta: latSpan, longitudeDelta: lonSpan };
}

export function convertFromNativeRegion(region: Region, frame: FrameSize): MapRegion {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  // The native value is east minus west, which is negative across the antimeridian.
  const lonSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  const degreesPerPoint = lonSpan / frame.width;
  const { centerY } = projectLatRange({ lat: latitude, latSpan: latitudeDelta });
  const latRange = unprojectLatRange({
    centerY: centerY - (TOP_OVERFLOW / 2) * degreesPerPoint,
    height: frame.height * degreesPerPoint,
  });
  return { ...latRange, lon: normalizeLon(longitude), lonSpan };
}
