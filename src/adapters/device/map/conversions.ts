import type { LatLng, Region } from 'react-native-maps';
import { normalizeLon, type Position } from '@domain/geo';
import type { MapRegion } from '@/services/mapView';

export function convertToLatLng({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertFromLatLng({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lon: normalizeLon(longitude) };
}

export function convertToNativeRegion(region: MapRegion): Region {
  return {
    ...convertToLatLng(region),
    latitudeDelta: region.latSpan,
    longitudeDelta: region.lonSpan,
  };
}

export function convertFromNativeRegion(region: Region): MapRegion {
  const { latitudeDelta, longitudeDelta } = region;
  // The native value is east minus west, which is negative across the antimeridian.
  const lonSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return { ...convertFromLatLng(region), latSpan: latitudeDelta, lonSpan };
}
