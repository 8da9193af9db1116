import { formatCount } from '@domain/text/numberText';
import type { Dialogs } from '@/services/dialogs';
import type { ParsedWaypoints } from '../parsing/waypoints';

/**
 * Asks for the hemisphere of the longitudes that state none. Anglers often omit the minus sign, but
 * 144.7 is also a correct longitude in Guam. Resolves to null if the user cancels.
 */
export async function resolveUnsignedLongitudes(
  dialogs: Dialogs,
  parsed: ParsedWaypoints,
): Promise<ParsedWaypoints | null> {
  const unsignedCount = parsed.waypoints.filter(({ isLonUnsigned }) => isLonUnsigned).length;
  if (unsignedCount === 0) return parsed;

  const sign = await dialogs.showDialog({
    title: 'West or east?',
    message: `This file has ${formatCount(unsignedCount, 'longitude')} with no minus sign, W or E. The mainland US, Hawaii and the Caribbean are west.`,
    buttons: [
      { label: 'Cancel', value: null, style: 'cancel' },
      { label: 'East', value: 1 },
      { label: 'West', value: -1 },
    ],
  });
  if (!sign) return null;
  const waypoints = parsed.waypoints.map((waypoint) =>
    waypoint.isLonUnsigned
      ? { ...waypoint, lon: sign * waypoint.lon, isLonUnsigned: false }
      : waypoint,
  );
  return { ...parsed, waypoints };
}
