import { useSnapshot } from 'valtio';
import type { Position } from '@domain/geo';
import { useAppStore } from '@/store/StoreContext';
import { FloatingButton } from '@/ui/Floating';
import { useAction } from '@/ui/hooks/useAction';
import { type MapCamera, stopFollowing, zoomToPosition } from '../camera';
import { explainFixFailure } from '../explainFixFailure';
import { followUser, getHomeCamera, getHomePosition, moveCamera } from '../homeCamera';
import { useLocationPermission } from '../hooks/useUserLocation';
import { LON_SPANS } from '../regions';
import { requestUserFix } from '../userLocation';

type Props = { camera: MapCamera; onLocate?(position: Position): void };

/** On the Conditions Map it also follows the position, until it is pressed again. */
export function LocateButton({ camera, onLocate }: Props) {
  const store = useAppStore();
  const permission = useLocationPermission();
  const { isFollowing } = useSnapshot(camera.state);

  const locate = useAction('Couldn’t find your position', async () => {
    const result = await requestUserFix(store);
    if (result.status === 'located') {
      const { lat, lon } = result.fix;
      zoomToPosition(camera, { lat, lon }, LON_SPANS.area);
      if (camera === getHomeCamera(store)) followUser(store);
      onLocate?.({ lat, lon });
      return;
    }

    if (result.status === 'denied' && camera === getHomeCamera(store)) {
      moveCamera(store, getHomePosition(store), LON_SPANS.area);
    }
    await explainFixFailure(store, result.status, 'show where you are on the map');
  });

  if (isFollowing) {
    return (
      <FloatingButton
        icon="navigation-variant"
        label="Stop following"
        color="action"
        isFilled
        onPress={() => stopFollowing(camera)}
      />
    );
  }
  return (
    <FloatingButton
      icon={permission === 'denied' ? 'crosshairs-off' : 'crosshairs-gps'}
      label="My position"
      isPending={locate.isPending}
      onPress={locate.runAction}
    />
  );
}
