import { moveCamera } from '@/map/homeCamera';
import { useOpenMapDetail, type MapDetail } from '@/map/hooks/useOpenMapDetail';
import { LON_SPANS } from '@/map/regions';
import { useAppStore } from '@/store/StoreContext';
import type { SearchResult } from './searchIndex';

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
    moveCamera(store, result.target, LON_SPANS.spot, { isAboveSheet: true });
    openMapDetail(getResultDetail(result));
  };
}
