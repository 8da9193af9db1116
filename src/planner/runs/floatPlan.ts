import { strToU8 } from 'fflate';
import type { z } from 'zod';
import { calculateChecksum } from '@domain/checksum';
import { HOUR_MS } from '@domain/durations';
import type { Boat } from '@domain/records/collections';
import { floatPlanFields } from '@domain/records/runs';
import { formatCoordinates } from '@domain/text/coordinateText';
import { joinText, type OptionalText } from '@domain/text/joinText';
import { getLocalDate } from '@domain/time/localDates';
import { formatMonthDay, formatTime, formatWeekday } from '@domain/time/timeText';
import { getZoneLabel } from '@domain/time/timeZones';
import { formatQuantity, type UnitSystem } from '@domain/units';
import {
  createItinerary,
  getDestination,
  getDock,
  getRunTimeZone,
  listRoutePoints,
  type RunValues,
} from './itinerary';

export const floatPlanFormSchema = floatPlanFields.omit({
  runId: true,
  checkInAt: true,
  runChecksum: true,
});

export type FloatPlanValues = z.infer<typeof floatPlanFormSchema>;

/** Changes when a float plan that was sent for `run` would mislead a search. */
export function calculateRunChecksum(run: RunValues): number {
  const coordinates = listRoutePoints(run).map(({ lat, lon }) => [lat, lon]);
  const text = JSON.stringify([run.boatId, run.departAt, run.returnAt, coordinates]);
  return calculateChecksum(strToU8(text));
}

/** Returns text such as "Sat, Jan 9, 6:00 pm EST". The reader can be in another time zone. */
function formatInstant(timeMs: number, run: RunValues): string {
  const timeZone = getRunTimeZone(run);
  const date = getLocalDate(timeMs, timeZone);
  const zoneLabel = getZoneLabel(timeMs, timeZone, 'UTC') ?? 'UTC';
  return `${formatWeekday(date)}, ${formatMonthDay(date)}, ${formatTime(timeMs, timeZone)} ${zoneLabel}`;
}

export function formatOverdueTime(run: RunValues, overdueDelayHours: number): string {
  return formatInstant(run.returnAt + overdueDelayHours * HOUR_MS, run);
}

function formatLine(label: string, value: OptionalText): OptionalText {
  return value && `${label}: ${value}`;
}

function listBoatLines(boat: Boat, units: UnitSystem): OptionalText[] {
  const { year, lengthFt, engineCount, engineHp, fuelCapacityGal } = boat;
  const modelText = joinText([year?.toString(), boat.make, boat.model], ' ');
  const lengthText = lengthFt !== undefined && formatQuantity('boatLength', lengthFt, units);
  const engineText = joinText([boat.engineMake, engineHp !== undefined && `${engineHp} hp`], ' ');
  const fuelText =
    fuelCapacityGal !== undefined && formatQuantity('volume', fuelCapacityGal, units);
  return [
    formatLine('Name', boat.name),
    formatLine('Type', joinText([modelText, lengthText], ', ')),
    formatLine('Registration', boat.registration),
    formatLine('Hull ID', boat.hullId),
    formatLine('Engines', joinText([String(engineCount), engineText], ' x ')),
    formatLine('Fuel capacity', fuelText),
  ];
}

function listItineraryLines(run: RunValues): OptionalText[] {
  const { fishing } = createItinerary(run);
  const waypointTexts = run.waypoints.map((waypoint) => formatCoordinates(waypoint));
  return [
    `Dock: ${run.dockName} (${formatCoordinates(getDock(run))})`,
    `Leaving: ${formatInstant(run.departAt, run)}`,
    formatLine('Out and back by way of', waypointTexts.join('; ')),
    `Destination: ${run.destinationName} (${formatCoordinates(getDestination(run))})`,
    `Arriving there: ${formatInstant(fishing.startMs, run)}`,
    `Heading home: ${formatInstant(fishing.endMs, run)}`,
    `Back at the dock: ${formatInstant(run.returnAt, run)}`,
  ];
}

/** The sections are those of the Coast Guard Auxiliary's float plan. */
export function formatFloatPlan(
  details: FloatPlanValues,
  run: RunValues,
  boat: Boat | undefined,
  units: UnitSystem,
): string {
  const { skipperName, skipperPhone, rescuePhone } = details;
  const sections = [
    [
      `FLOAT PLAN from ${skipperName}`,
      `I will check in with you when we are back: ${formatInstant(run.returnAt, run)}.`,
      `We are OVERDUE if you have not heard from me by ${formatOverdueTime(run, details.overdueDelayHours)}.`,
      'Saltmark does not track us and alerts nobody. Only you will know if we are late.',
    ],
    [
      'IF WE ARE OVERDUE',
      `1. Call me${skipperPhone ? ` at ${skipperPhone}` : ''}, then anyone else aboard and the dock.`,
      `2. If nobody can confirm we are safe, call ${rescuePhone ? `the Coast Guard at ${rescuePhone}, or ` : ''}911. Say you are reporting an overdue boat.`,
      '3. Read them this plan and stay by your phone.',
      'Keep this message. The Coast Guard does not take float plans in advance.',
    ],
    ['TRIP', ...listItineraryLines(run)],
    [
      'BOAT',
      ...(boat ? listBoatLines(boat, units) : []),
      formatLine('Color and features', details.boatDescription),
      formatLine('Radio and safety gear', details.safetyGear),
    ],
    [
      `PEOPLE ABOARD: ${details.personCount}`,
      formatLine('Skipper', joinText([skipperName, skipperPhone], ', ')),
      formatLine('Crew', details.crew),
      formatLine('Vehicle at the dock', details.vehicle),
    ],
  ];
  return sections
    .filter(([_heading, ...lines]) => lines.some(Boolean))
    .map((lines) => joinText(lines, '\n'))
    .join('\n\n');
}
