import { findNearbyStations } from '@domain/conditions/stations';
import { moveCamera } from '@/map/homeCamera';
import { useOpenMapDetail, type MapDetail } from '@/map/hooks/useOpenMapDetail';
import { LON_SPANS } from '@/map/regions';
import { revealSpots } from '@/spots/spotFilter';
import type { AppStore } from '@/store/appStore';
import { useAppStore } from '@/store/StoreContext';
import { updateLayerSelection } from '../layers/layerSelection';
import type { SearchResult } from './searchIndex';

const COASTAL_RADIUS_NM = 15;
const MIN_LARGE_BAY_IMPORTANCE = 3;

function needsWideView({ kind, target }: SearchResult): boolean {
  if (kind === 'wreck') return false;
  if (kind === 'place') {
    const isLargeBay = target.kind === 'bay' && target.importance >= MIN_LARGE_BAY_IMPORTANCE;
    return isLargeBay || target.kind === 'fishingGround';
  }
  // Offshore, a close view would show neither a coast nor the shape of an ocean layer.
  return findNearbyStations('tide', target, COASTAL_RADIUS_NM).length === 0;
}

function getResultDetail({ kind, target }: SearchResult): MapDetail {
  const { lat, lon } = target;
  switch (kind) {
    case 'coordinates':
      return { pathname: '/conditions', lat, lon };
    case 'place':
      return { pathname: '/conditions', lat, lon, name: target.name };
    case 'spot':
      return { pathname: '/conditions', lat, lon, spotId: target.id };
    case 'wreck':
      return { pathname: '/wreck', lat, lon, id: target.id };
  }
}

/** Ensures that the marker of `result` stays on the map after its sheet closes. */
async function revealMarker(store: AppStore, { kind, target }: SearchResult): Promise<void> {
  if (kind === 'spot') await revealSpots(store, [target]);
  if (kind === 'wreck') await updateLayerSelection(store, { showsWrecks: true });
}

/** Returns a function that closes search and shows a result on the map, above its detail sheet. */
export function useOpenSearchResult(): (result: SearchResult) => void {
  const store = useAppStore();
  const openMapDetail = useOpenMapDetail();
  return (result) => {
    const lonSpan = needsWideView(result) ? LON_SPANS.area : LON_SPANS.spot;
    moveCamera(store, result.target, lonSpan, { isAboveSheet: true });
    openMapDetail(getResultDetail(result));
    revealMarker(store, result).catch((error) =>
      store.services.logger.logError('Show the layer of a search result', error),
    );
  };
}
