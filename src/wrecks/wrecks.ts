import type { Position } from '@domain/geo';
import type { Spot } from '@domain/records/collections';
import { nameField } from '@domain/records/fields';
import { formatCoordinates } from '@domain/text/coordinateText';
import { joinText } from '@domain/text/joinText';
import { formatQuantity, type UnitSystem } from '@domain/units';
import type { Wreck } from '@domain/wrecks';
import { createSpot } from '@/spots/spotActions';
import type { AppStore } from '@/store/appStore';
import { getProfile } from '@/store/profile';
import { getRecords } from '@/store/records';
import { defineDeviceState } from '@/store/sessionScope';

// About 5 m, which covers the rounding of coordinates that were typed or exported.
const SAME_POSITION_TOLERANCE_DEG = 0.00005;

/** Returns every bundled wreck. The files are evaluated by the first call, not at startup. */
export const getWrecks = defineDeviceState((store): readonly Wreck[] =>
  store.services.bundledData.loadWreckFiles().flatMap((file) => file.wrecks),
);

/** Returns the known attributes, such as "Tugboat · Sunk 1987", then each depth on its own line. */
export function formatWreckAttributes(wreck: Wreck, units: UnitSystem): string {
  const { type, yearSunk, leastDepthFt, seabedDepthFt } = wreck;
  const lines = [
    joinText([type, !!yearSunk && `Sunk ${yearSunk}`]),
    !!leastDepthFt && `${formatQuantity('depth', leastDepthFt, units)} over wreck`,
    !!seabedDepthFt && `${formatQuantity('depth', seabedDepthFt, units)} to seabed`,
  ];
  return joinText(lines, '\n');
}

/** Returns the spot that lies on the wreck, whatever its name. */
export function findWreckSpot(spots: readonly Spot[], wreck: Position): Spot | undefined {
  return spots.find(
    (spot) =>
      Math.abs(spot.lat - wreck.lat) <= SAME_POSITION_TOLERANCE_DEG &&
      Math.abs(spot.lon - wreck.lon) <= SAME_POSITION_TOLERANCE_DEG,
  );
}

/** Does nothing if the wreck is already saved. */
export async function saveWreckAsSpot(store: AppStore, wreck: Wreck): Promise<void> {
  if (findWreckSpot(getRecords(store, 'spots'), wreck)) return;
  const name = wreck.name ?? `Wreck at ${formatCoordinates(wreck)}`;
  await createSpot(store, {
    name: name.slice(0, nameField.maxLength ?? undefined),
    lat: wreck.lat,
    lon: wreck.lon,
    symbol: 'wreck',
    depthFt: wreck.seabedDepthFt,
    note: formatWreckAttributes(wreck, getProfile(store).units) || undefined,
  });
}
