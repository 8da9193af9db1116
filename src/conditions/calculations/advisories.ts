import type { Advisory, MarineForecast, MarineZone } from '@domain/conditions/payloads';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/durations';
import { isInRange, type TimeRange } from '@domain/time/timeRange';
import type { ConditionsEntry } from '../cache/conditionsState';
import { formatTitleCase } from './conditionsText';
import { parseHeadlineEndMs } from './forecastPeriods';
import type { LocationTime } from './locationTime';

const MAX_LIST_AGE_MS = HOUR_MS;
const MAX_FORECAST_AGE_MS = DAY_MS;

/** A forecast can announce an advisory this long before the list has it. */
const LIST_DELAY_MS = 30 * MINUTE_MS;

/** How long after its issue a headline that states no end, such as "GALE WARNING", applies. */
const DEFAULT_HEADLINE_DURATION_MS = 2 * DAY_MS;

/** A change this soon after a departure can reach the boat before it is home. */
export const LOOKAHEAD_MS = 12 * HOUR_MS;

const WITHDRAWAL_PATTERN = /(HAS EXPIRED|CANCELL?ED)$/i;
const ADVISORY_PATTERN = /ADVISORY|WARNING|WATCH/i;

type Time = Pick<LocationTime, 'nowMs' | 'timeZone'>;

/** `endMs` is absent if `text` states no end. */
type Headline = { text: string; issuedAt: number; endMs?: number };

/** The hazards of one zone that are in effect or still to begin. */
export type AdvisoryReport = {
  /** Warnings first, then by onset. */
  advisories: Advisory[];
  /** Offshore warnings and cautions can appear only as headlines of the forecast text. */
  headlines: Headline[];
  /** False if the list of advisories is missing or old. */
  isCurrent: boolean;
  /** False if the list or the forecast is missing or old. No hazards then means unknown. */
  isComplete: boolean;
};

export type Hazard = TimeRange & {
  name: string;
  /** Absent for a hazard that only a headline announces. */
  advisory?: Advisory;
  /** True for a headline that names no advisory, watch or warning. */
  isCaution: boolean;
};

export function formatZoneName({ zoneId, name }: MarineZone): string {
  return name ?? `Zone ${zoneId}`;
}

/** A missing onset or end leaves that side of the range unbounded. */
function getAdvisoryRange({ onsetMs, endMs }: Advisory): TimeRange {
  return { startMs: onsetMs ?? 0, endMs: endMs ?? Infinity };
}

function isAnnouncedBy({ event }: Advisory, { text }: Headline): boolean {
  return text.toUpperCase().includes(event.toUpperCase());
}

function compareByUrgency(first: Advisory, second: Advisory): number {
  const getRank = ({ event }: Advisory) => (event.endsWith('Warning') ? 0 : 1);
  const onsetDifferenceMs = getAdvisoryRange(first).startMs - getAdvisoryRange(second).startMs;
  return getRank(first) - getRank(second) || onsetDifferenceMs;
}

/** Only a list that is newer than `headline` can show that it has ended. */
function isEndedByList(
  headline: Headline,
  { fetchedAt, payload }: ConditionsEntry<Advisory[]>,
  nowMs: number,
): boolean {
  const delayMs = fetchedAt - headline.issuedAt;
  const advisories = payload.filter((advisory) => isAnnouncedBy(advisory, headline));
  if (advisories.length > 0) {
    const haveEnded = advisories.every((advisory) => getAdvisoryRange(advisory).endMs <= nowMs);
    return haveEnded && delayMs >= 0;
  }
  // The list can lack an offshore warning, so absence from it ends only an advisory.
  return delayMs >= LIST_DELAY_MS && /ADVISORY (IN EFFECT|EXPIRES)/i.test(headline.text);
}

function listHeadlines(
  { issuedAt, payload }: ConditionsEntry<MarineForecast>,
  { nowMs, timeZone }: Time,
): Headline[] {
  return payload.headlines
    .filter((text) => !WITHDRAWAL_PATTERN.test(text))
    .map((text) => ({ text, issuedAt, endMs: parseHeadlineEndMs(text, issuedAt, timeZone) }))
    .filter(({ endMs = issuedAt + MAX_FORECAST_AGE_MS }) => endMs > nowMs);
}

export function createAdvisoryReport(
  listEntry: ConditionsEntry<Advisory[]> | undefined,
  forecastEntry: ConditionsEntry<MarineForecast> | undefined,
  time: Time,
): AdvisoryReport {
  const { nowMs } = time;
  const advisories = (listEntry?.payload ?? [])
    .filter((advisory) => getAdvisoryRange(advisory).endMs > nowMs)
    .sort(compareByUrgency);
  const headlines = (forecastEntry ? listHeadlines(forecastEntry, time) : []).filter(
    (headline) => !listEntry || !isEndedByList(headline, listEntry, nowMs),
  );
  const isCurrent = listEntry !== undefined && nowMs - listEntry.fetchedAt < MAX_LIST_AGE_MS;
  const hasRecentForecast =
    forecastEntry !== undefined && nowMs - forecastEntry.issuedAt < MAX_FORECAST_AGE_MS;
  return { advisories, headlines, isCurrent, isComplete: isCurrent && hasRecentForecast };
}

/** Lists the advisories, then the headlines that repeat none of them. */
export function listHazards({ advisories, headlines }: AdvisoryReport): Hazard[] {
  const listedHazards = advisories.map((advisory) => ({
    name: advisory.event,
    advisory,
    isCaution: false,
    ...getAdvisoryRange(advisory),
  }));
  const headlineHazards = headlines
    .filter((headline) => !advisories.some((advisory) => isAnnouncedBy(advisory, headline)))
    .map(({ text, issuedAt, endMs = issuedAt + DEFAULT_HEADLINE_DURATION_MS }) => ({
      name: formatTitleCase(text),
      isCaution: !ADVISORY_PATTERN.test(text),
      startMs: issuedAt,
      endMs,
    }));
  return [...listedHazards, ...headlineHazards];
}

export function isAdvisoryInForce(hazard: Hazard, timeMs: number): boolean {
  return !hazard.isCaution && isInRange(timeMs, hazard);
}

/** The order is: warnings in force at `timeMs`, other advisories in force, later ones, cautions. */
export function sortHazards<Item extends Hazard>(hazards: Item[], timeMs: number): Item[] {
  function getRank(hazard: Hazard): number {
    if (isAdvisoryInForce(hazard, timeMs)) return hazard.name.includes('Warning') ? 0 : 1;
    return hazard.isCaution ? 3 : 2;
  }
  return [...hazards].sort((first, second) => getRank(first) - getRank(second));
}

/** Lists the hazards that apply at `timeMs` or begin within `LOOKAHEAD_MS`, most urgent first. */
export function listHazardsAt(report: AdvisoryReport, timeMs: number): Hazard[] {
  const hazards = listHazards(report).filter(
    ({ startMs, endMs }) => endMs > timeMs && startMs <= timeMs + LOOKAHEAD_MS,
  );
  return sortHazards(hazards, timeMs);
}

export type AdvisoryRange = TimeRange & { name: string };

/** Lists the hazards of `report`, except for headlines that only urge caution. */
export function listAdvisoryRanges(report: AdvisoryReport): AdvisoryRange[] {
  return listHazards(report)
    .filter(({ isCaution }) => !isCaution)
    .map(({ name, startMs, endMs }) => ({ name, startMs, endMs }));
}
