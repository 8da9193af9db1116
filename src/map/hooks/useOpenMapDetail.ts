import { router, useNavigationContainerRef } from 'expo-router';
import type { Position } from '@domain/geo';

/** A sheet that describes one position on the home map. */
export type MapDetail = Position & {
  pathname: '/conditions' | '/pin' | '/wreck' | '/temperature-break';
  spotId?: string;
  /** The wreck's id. */
  id?: string;
  /** The name of a searched place. */
  name?: string;
};

/** Returns a function that shows `detail` as the only sheet, reusing the open one if it matches. */
export function useOpenMapDetail(): (detail: MapDetail) => void {
  const navigation = useNavigationContainerRef();
  return ({ pathname, lat, lon, spotId, id, name }) => {
    const params = { lat: String(lat), lon: String(lon), spotId, id, name };
    const openRoute = navigation.getCurrentRoute() as { name: string } | undefined;
    if (openRoute?.name.endsWith(pathname)) {
      router.setParams(params);
      return;
    }
    // `canDismiss` is false for a sheet that the launch link opened.
    if (router.canGoBack()) router.dismissAll();
    router.push({ pathname, params });
  };
}
