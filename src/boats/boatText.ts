import type { BoatLocation } from '@domain/boats/boatLocation';
import { formatHours, getEventHours } from '@domain/boats/engineHours';
import type { MeterConflict } from '@domain/boats/engineLog';
import type { Engine } from '@domain/boats/engines';
import type { EngineEvent } from '@domain/boats/meterEvents';
import type { Boat } from '@domain/records/collections';
import { formatNumber } from '@domain/text/numberText';
import { formatDateTime, formatDuration, formatInstantDate } from '@domain/time/timeText';
import { getLocationTimeZone, getZoneLabel } from '@domain/time/timeZones';
import type { PhoneTime } from '@/ui/hooks/useNow';

const SOURCE_LABELS: Record<BoatLocation['source'], string> = {
  pin: 'Manual pin',
  gps: 'Phone GPS',
  tripEnd: 'Phone GPS at trip end',
};

export const EVENT_NAMES: Record<EngineEvent['kind'], string> = {
  reading: 'reading',
  newMeter: 'new meter',
  trip: 'trip',
  service: 'service',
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
export function formatBoatLocation(location: BoatLocation, phoneTime: PhoneTime): string {
  const timeZone = getLocationTimeZone(location);
  const timeText = joinWords([
    formatDateTime(location.timeMs, timeZone, phoneTime.nowMs),
    getZoneLabel(location.timeMs, timeZone, phoneTime.timeZone),
  ]);
  return `${timeText} · ${SOURCE_LABELS[location.source]}`;
}

/** Returns "Engine hours", or text such as "Port hours" on a boat with several engines. */
export function formatHoursLabel({ name = 'Engine' }: Engine): string {
  return `${name} hours`;
}

/** Puts the name of `engine`, if it has one, before `text`. */
export function prefixEngineName(engine: Engine | undefined, text: string): string {
  return engine?.name ? `${engine.name} ${text}` : text;
}

export function formatMeterConflict(
  { kind, event, earlier = event }: MeterConflict,
  { name = 'The engine' }: Engine,
  timeZone: string,
): string {
  const formatReading = (reading: EngineEvent) =>
    `${formatHours(getEventHours(reading))} in the ${EVENT_NAMES[reading.kind]} on ${formatInstantDate(reading.occurredAt, timeZone)}`;

  if (kind === 'exceedsTrip' && event.kind === 'trip') {
    return `${name} went from ${formatHours(event.startHours)} to ${formatReading(event)}, which lasted ${formatDuration(event.durationMs)}.`;
  }
  if (kind === 'upgradeMismatch') {
    return `${name} showed ${formatHours(getEventHours(event))} before Saltmark was updated, but had ${formatReading(earlier)}.`;
  }
  const readings = `from ${formatReading(earlier)} to ${formatReading(event)}`;
  return kind === 'belowEarlier'
    ? `${name} went down ${readings}.`
    : `${name} went ${readings}, which is a lot for the time between them.`;
}
