import { useEffect } from 'react';
import { subscribeKey } from 'valtio/utils';
import { useAppStore } from '@/store/StoreContext';
import { saveThemePosition } from '@/ui/theme/useThemeMode';
import type { MapCamera } from '../camera';
import { getHomeCamera, startHomeCamera } from '../homeCamera';
import { getUserLocationState } from '../userLocation';

/** Runs the camera of the Conditions Map, and passes the user's position on to the theme. */
export function useHomeCamera(): MapCamera {
  const store = useAppStore();
  const camera = getHomeCamera(store);

  useEffect(() => startHomeCamera(store), [store, camera]);

  useEffect(
    () =>
      subscribeKey(getUserLocationState(store), 'position', (position) => {
        if (position && store.session.user) void saveThemePosition(store, position);
      }),
    [store],
  );

  return camera;
}
