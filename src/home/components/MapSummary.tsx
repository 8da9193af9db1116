import { useEffect, useState } from 'react';
import { subscribeKey } from 'valtio/utils';
import { calculateDistanceNm, type Position } from '@domain/geo';
import { MapConditionsCard } from '@/conditions/components/MapConditionsCard';
import type { MapCamera } from '@/map/camera';
import { getHomeCamera } from '@/map/homeCamera';
import { useOpenMapDetail } from '@/map/hooks/useOpenMapDetail';
import { getViewCenter } from '@/map/regions';
import { getUserLocationState } from '@/map/userLocation';
import { combineSubscriptions } from '@/store/backgroundTask';
import { useAppStore } from '@/store/StoreContext';

/** Longer than the pause between two strokes of one pan, so that only its end loads data. */
const CENTER_DEBOUNCE_MS = 800;

/** A zone this near is a neighbor, so its advisories are shown before the boat enters it. */
const MAX_BOAT_DISTANCE_NM = 1;

/** The center of a following camera is the boat, wherever that is in the view. */
function getCameraCenter(camera: MapCamera): Position {
  const { lat, lon } = camera.followedPosition ?? getViewCenter(camera.state.region);
  return { lat, lon };
}

function useDebouncedCenter(camera: MapCamera, isPaused: boolean) {
  const store = useAppStore();
  const [center, setCenter] = useState<Position>();
  const [isOutdated, setIsOutdated] = useState(false);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let latestCenter = getCameraCenter(camera);
    function updateCenter() {
      timer = undefined;
      latestCenter = getCameraCenter(camera);
      setCenter(latestCenter);
      setIsOutdated(false);
    }
    function scheduleUpdate() {
      if (!isPaused && timer === undefined) timer = setTimeout(updateCenter, CENTER_DEBOUNCE_MS);
    }
    function handleCameraStop() {
      // A camera that follows a fast boat never rests, so its moves do not restart the delay.
      if (isPaused || !camera.state.isFollowing) {
        clearTimeout(timer);
        timer = undefined;
        setIsOutdated(true);
      }
      scheduleUpdate();
    }
    // In a wide view, the boat runs for miles before a following camera moves.
    function handleBoatMove() {
      const distanceNm = calculateDistanceNm(latestCenter, getCameraCenter(camera));
      if (distanceNm >= MAX_BOAT_DISTANCE_NM) scheduleUpdate();
    }
    scheduleUpdate();
    return combineSubscriptions([
      subscribeKey(camera.state, 'region', handleCameraStop),
      subscribeKey(getUserLocationState(store), 'position', handleBoatMove),
      () => clearTimeout(timer),
    ]);
  }, [store, camera, isPaused]);

  return { center, isOutdated };
}

type Props = {
  /** A hidden summary loads nothing, but keeps its center, so that it returns at once. */
  isHidden: boolean;
  isUnderWay?: boolean;
};

/** The conditions at the center of the map. A press opens Spot Detail there. */
export function MapSummary({ isHidden, isUnderWay = false }: Props) {
  const camera = getHomeCamera(useAppStore());
  const openMapDetail = useOpenMapDetail();
  const { center, isOutdated } = useDebouncedCenter(camera, isHidden);
  if (!center || isHidden) return null;
  return (
    <MapConditionsCard
      position={center}
      isOutdated={isOutdated}
      isUnderWay={isUnderWay}
      onPress={() => openMapDetail({ pathname: '/conditions', ...getCameraCenter(camera) })}
    />
  );
}
