import type { BoatLocation } from '@domain/boats/boatLocation';
import type { Boat } from '@domain/records/collections';
import { formatNumber } from '@domain/text/numberText';
import { formatDateTime } from '@domain/time/timeText';
import { getLocationTimeZone, getZoneLabel } from '@domain/time/timeZones';
import type { Clock } from '@/services/system';

const SOURCE_LABELS: Record<BoatLocation['source'], string> = {
  pin: 'Manual pin',
  gps: 'Phone GPS',
  tripEnd: 'Phone GPS at trip end',
};

function joinWords(words: (string | number | false | undefined)[]): string | undefined {
  return words.filter(Boolean).join(' ') || undefined;
}

/** Returns text such as "2021 Sea Hunt Ultra 234". */
export function formatBoatModel({ year, make, model }: Boat): string | undefined {
  return joinWords([year, make, model]);
}

/** Returns text such as "2 × Yamaha F250, 250 hp", or only the count if nothing else is known. */
export function formatEngines({ engineCount, engineMake, engineModel, engineHp }: Boat): string {
  const power = engineHp && `${formatNumber(engineHp, 1)} hp`;
  const engine = [joinWords([engineMake, engineModel]), power].filter(Boolean).join(', ');
  if (!engine) return String(engineCount);
  return engineCount > 1 ? `${engineCount} × ${engine}` : engine;
}

/** Returns when and how `location` was recorded. */
export function describeBoatLocation(location: BoatLocation, clock: Clock): string {
  const timeZone = getLocationTimeZone(location);
  const timeText = joinWords([
    formatDateTime(location.timeMs, timeZone, clock.getTimeMs()),
    getZoneLabel(location.timeMs, timeZone, clock.getTimeZone()),
  ]);
  return `${timeText} · ${SOURCE_LABELS[location.source]}`;
}
