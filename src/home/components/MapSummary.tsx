import { useEffect, useState } from 'react';
import { subscribeKey } from 'valtio/utils';
import type { Position } from '@domain/geo';
import { MapConditionsCard } from '@/conditions/components/MapConditionsCard';
import type { MapCamera } from '@/map/camera';
import { getHomeCamera } from '@/map/homeCamera';
import { useOpenMapDetail } from '@/map/hooks/useOpenMapDetail';
import { getViewCenter } from '@/map/regions';
import { useAppStore } from '@/store/StoreContext';

/** Longer than the pause between two strokes of one pan, so that only its end loads data. */
const CENTER_DEBOUNCE_MS = 800;

/** A following camera holds the boat below the middle of the view, and the boat is its center. */
function getCameraCenter(camera: MapCamera): Position {
  const { lat, lon } = camera.followedPosition ?? getViewCenter(camera.state.region);
  return { lat, lon };
}

function useDebouncedCenter(camera: MapCamera, isPaused: boolean) {
  const [center, setCenter] = useState<Position>();
  const [isOutdated, setIsOutdated] = useState(false);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function updateCenter() {
      timer = undefined;
      setCenter(getCameraCenter(camera));
      setIsOutdated(false);
    }
    function scheduleUpdate() {
      if (!isPaused) timer ??= setTimeout(updateCenter, CENTER_DEBOUNCE_MS);
    }
    const unsubscribe = subscribeKey(camera.state, 'region', () => {
      // A camera that follows a fast boat never rests, so its moves do not restart the delay.
      if (!camera.state.isFollowing) {
        clearTimeout(timer);
        timer = undefined;
        setIsOutdated(true);
      }
      scheduleUpdate();
    });
    scheduleUpdate();
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [camera, isPaused]);

  return { center, isOutdated };
}

type Props = {
  /** A hidden summary loads nothing, but keeps its center, so that it returns at once. */
  isHidden: boolean;
  isCompact?: boolean;
};

/** The conditions at the center of the map. A press opens Spot Detail there. */
export function MapSummary({ isHidden, isCompact = false }: Props) {
  const camera = getHomeCamera(useAppStore());
  const openMapDetail = useOpenMapDetail();
  const { center, isOutdated } = useDebouncedCenter(camera, isHidden);
  if (!center || isHidden) return null;
  return (
    <MapConditionsCard
      position={center}
      isOutdated={isOutdated}
      isCompact={isCompact}
      onPress={() => openMapDetail({ pathname: '/conditions', ...getCameraCenter(camera) })}
    />
  );
}
