import type { Position } from '@domain/geo';
import { useAppStore } from '@/store/StoreContext';
import { FloatingButton } from '@/ui/Floating';
import { useAction } from '@/ui/hooks/useAction';
import { type MapCamera, zoomToPosition } from '../camera';
import { explainFixFailure } from '../explainFixFailure';
import { getHomeCamera, getHomePosition, moveCamera } from '../homeCamera';
import { useLocationPermission } from '../hooks/useUserLocation';
import { LON_SPANS } from '../regions';
import { requestUserFix } from '../userLocation';

type Props = { camera: MapCamera; onLocate?(position: Position): void };

export function LocateButton({ camera, onLocate }: Props) {
  const store = useAppStore();
  const permission = useLocationPermission();

  const locate = useAction('Couldn’t find your position', async () => {
    const result = await requestUserFix(store);
    if (result.status === 'located') {
      const { lat, lon } = result.fix;
      zoomToPosition(camera, { lat, lon }, LON_SPANS.area);
      onLocate?.({ lat, lon });
      return;
    }

    if (result.status === 'denied' && camera === getHomeCamera(store)) {
      moveCamera(store, getHomePosition(store), LON_SPANS.area);
    }
    await explainFixFailure(store, result.status, 'show where you are on the map');
  });

  return (
    <FloatingButton
      icon={permission === 'denied' ? 'crosshairs-off' : 'crosshairs-gps'}
      label="My position"
      isPending={locate.isPending}
      onPress={locate.run}
    />
  );
}
