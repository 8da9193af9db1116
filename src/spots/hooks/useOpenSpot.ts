import type { Spot } from '@domain/records/collections';
import { useOpenMapDetail } from '@/map/hooks/useOpenMapDetail';

/** Returns a function that opens Spot Detail for a saved spot. */
export function useOpenSpot(): (spot: Pick<Spot, 'id' | 'lat' | 'lon'>) => void {
  const openMapDetail = useOpenMapDetail();
  return ({ id, lat, lon }) => openMapDetail({ pathname: '/conditions', lat, lon, spotId: id });
}
