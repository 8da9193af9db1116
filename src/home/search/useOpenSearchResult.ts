import { findNearbyStations } from '@domain/conditions/stations';
import { moveCamera } from '@/map/homeCamera';
import { useOpenMapDetail, type MapDetail } from '@/map/hooks/useOpenMapDetail';
import { LON_SPANS } from '@/map/regions';
import { useAppStore } from '@/store/StoreContext';
import type { SearchResult } from './searchIndex';

const COASTAL_RADIUS_NM = 15;

/** Offshore, a close view would show neither a coast nor the shape of an ocean layer. */
function selectLonSpan({ kind, target }: SearchResult): number {
  const isOffshore = findNearbyStations('tide', target, COASTAL_RADIUS_NM).length === 0;
  return isOffshore && kind !== 'wreck' ? LON_SPANS.area : LON_SPANS.spot;
}

function getResultDetail({ kind, target }: SearchResult): MapDetail {
  const { lat, lon } = target;
  switch (kind) {
    case 'coordinates':
      return { pathname: '/conditions', lat, lon };
    case 'spot':
      return { pathname: '/conditions', lat, lon, spotId: target.id };
    case 'wreck':
      return { pathname: '/wreck', lat, lon, id: target.id };
  }
}

/** Returns a function that closes search and shows a result on the map, above its detail sheet. */
export function useOpenSearchResult(): (result: SearchResult) => void {
  const store = useAppStore();
  const openMapDetail = useOpenMapDetail();
  return (result) => {
    moveCamera(store, result.target, selectLonSpan(result), { isAboveSheet: true });
    openMapDetail(getResultDetail(result));
  };
}
