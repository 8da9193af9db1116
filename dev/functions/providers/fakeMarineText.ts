import type { Advisory, MarineForecast } from '@domain/conditions/payloads';
import { HOUR_MS } from '@domain/durations';
import { floorToMultiple } from '@domain/numbers';
import { addDays, getInstantMs, getLocalDate } from '@domain/time/localDates';
import { formatWeekday } from '@domain/time/timeText';
import { formatCompassPoint } from '@domain/units';
import { getZoneDetails, getZoneCenter } from './fakeZones';
import { calculateSeaState, type SeaState } from './grids/weatherField';

const ISSUE_INTERVAL_MS = 6 * HOUR_MS;
const FORECAST_DAY_COUNT = 5;
const PERIOD_MS = 12 * HOUR_MS;
const NOON_MS = 12 * HOUR_MS;

const ADVISORY_EVENT = 'Small Craft Advisory';
const ADVISORY_WIND_KT = 20;
const ADVISORY_SEAS_FT = 7;
const ADVISORY_HOUR_COUNT = 36;

export function getIssueTimeMs(nowMs: number): number {
  return floorToMultiple(nowMs, ISSUE_INTERVAL_MS);
}

function formatRange(value: number, step: number, unit: string): string {
  const lower = floorToMultiple(value, step);
  return lower === 0 ? `${step} ${unit} or less` : `${lower} to ${lower + step} ${unit}`;
}

function formatSeaState({ wind, waves }: SeaState): string {
  return [
    `${formatCompassPoint(wind.fromDeg)} winds ${formatRange(wind.speedKt, 5, 'kt')}.`,
    `Seas ${formatRange(waves.heightFt, 1, 'ft')}.`,
    `Dominant period ${Math.round(waves.periodS)} seconds.`,
  ].join(' ');
}

function isHazardous({ wind, waves }: SeaState): boolean {
  return wind.speedKt >= ADVISORY_WIND_KT || waves.heightFt >= ADVISORY_SEAS_FT;
}

/** Lists the days and nights that have not ended at `issuedAt`. */
function listPeriods(issuedAt: number, timeZone: string): { name: string; middleMs: number }[] {
  const issueDate = getLocalDate(issuedAt, timeZone);
  return Array.from({ length: FORECAST_DAY_COUNT }, (_, index) => addDays(issueDate, index))
    .flatMap((date) => {
      const weekday = formatWeekday(date).toUpperCase();
      const noonMs = getInstantMs(date, NOON_MS, timeZone);
      return [
        { name: date === issueDate ? 'TODAY' : weekday, middleMs: noonMs },
        { name: date === issueDate ? 'TONIGHT' : `${weekday} NIGHT`, middleMs: noonMs + PERIOD_MS },
      ];
    })
    .filter(({ middleMs }) => middleMs + PERIOD_MS / 2 > issuedAt);
}

export function simulateAdvisories(zoneId: string, issuedAt: number): Advisory[] {
  const center = getZoneCenter(zoneId);
  const hazardousHours = Array.from({ length: ADVISORY_HOUR_COUNT }, (_, index) =>
    calculateSeaState(center, issuedAt + index * HOUR_MS),
  ).filter(isHazardous);
  const first = hazardousHours.at(0);
  const last = hazardousHours.at(-1);
  if (!first || !last) return [];
  return [
    {
      id: `${zoneId}-${issuedAt}`,
      event: ADVISORY_EVENT,
      description: `* WHAT...${formatSeaState(first)}\n\n* WHERE...${getZoneDetails(zoneId).name}.`,
      instruction: 'Operators of small boats should stay in sheltered water.',
      onsetMs: first.wind.timeMs,
      endMs: last.wind.timeMs + HOUR_MS,
    },
  ];
}

export function simulateForecast(zoneId: string, issuedAt: number): MarineForecast {
  const zone = getZoneDetails(zoneId);
  const center = getZoneCenter(zoneId);
  return {
    headlines: simulateAdvisories(zoneId, issuedAt).map(({ event }) => event.toUpperCase()),
    periods: listPeriods(issuedAt, zone.timeZone).map(({ name, middleMs }) => ({
      name,
      text: formatSeaState(calculateSeaState(center, middleMs)),
    })),
  };
}
