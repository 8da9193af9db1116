import { memoizeByIdentity } from '@domain/memoizeByIdentity';
import { doRangesOverlap, type TimeRange } from '@domain/time/timeRange';
import { getLocationTimeZone } from '@domain/time/timeZones';
import type { EntryLookup } from '@/conditions/cache/conditionsState';
import {
  createAdvisoryReport,
  formatZoneName,
  listAdvisoryRanges,
  type AdvisoryRange,
} from '@/conditions/calculations/advisories';
import { FORECAST_DURATION_MS } from '@/conditions/calculations/forecast';
import { locateMarinePoint } from '@/conditions/calculations/marinePoint';
import {
  getLimitStatus,
  listExceededVariables,
  type LimitedVariable,
  type Limits,
  type LimitStatus,
} from '@/conditions/calculations/limits';
import { listSiteZones, type Site } from './sites';
import {
  combineWorstWeather,
  createWeatherLookup,
  type Weather,
} from '@/conditions/calculations/weather';

/** The time for which the boat is at `site`. `headingDeg` is absent unless it is under way. */
export type Visit = TimeRange & { site: Site; headingDeg?: number };

type ZoneAdvisory = AdvisoryRange & { zoneName: string };

/** The worst conditions of some visits, against the user's limits. */
export type Assessment = {
  status: LimitStatus;
  weather: Weather;
  exceededVariables: LimitedVariable[];
  advisories: ZoneAdvisory[];
  /** False if an advisory could apply without being in `advisories`. */
  areAdvisoriesKnown: boolean;
  /** The boat's heading where it meets the strongest wind, and the highest waves. */
  windHeadingDeg?: number;
  waveHeadingDeg?: number;
};

/** Assesses the parts of `visits` that are still to come. Returns undefined if there are none. */
export type Assessor = (visits: readonly Visit[]) => Assessment | undefined;

/** True if `range` has not ended, and begins soon enough to have a forecast. */
export function isInForecastRange(range: TimeRange, nowMs: number): boolean {
  return doRangesOverlap(range, { startMs: nowMs, endMs: nowMs + FORECAST_DURATION_MS });
}

/** Lists the sites whose forecast `visits` need. */
export function listForecastSites(visits: readonly Visit[], nowMs: number): Site[] {
  const forecastVisits = visits.filter((visit) => isInForecastRange(visit, nowMs));
  return [...new Set(forecastVisits.map(({ site }) => site))];
}

export function findSiteAdvisories(
  site: Site,
  getEntry: EntryLookup,
  nowMs: number,
): Pick<Assessment, 'advisories' | 'areAdvisoriesKnown'> {
  const time = { nowMs, timeZone: getLocationTimeZone(site) };
  const reports = (listSiteZones(site, getEntry) ?? []).map((zone) => {
    const listEntry = getEntry({ type: 'advisories', zoneId: zone.zoneId });
    const forecastEntry = getEntry({ type: 'marineForecast', zoneId: zone.zoneId });
    return {
      zoneName: formatZoneName(zone),
      ...createAdvisoryReport(listEntry, forecastEntry, time),
    };
  });
  return {
    advisories: reports.flatMap((report) =>
      listAdvisoryRanges(report).map((range) => ({ ...range, zoneName: report.zoneName })),
    ),
    areAdvisoriesKnown: reports.length > 0 && reports.every(({ isComplete }) => isComplete),
  };
}

export function createAssessor(getEntry: EntryLookup, limits: Limits, nowMs: number): Assessor {
  const getSiteForecast = memoizeByIdentity((site: Site) => ({
    findWorstWeather: createWeatherLookup(site, locateMarinePoint(site, getEntry)),
    ...findSiteAdvisories(site, getEntry, nowMs),
  }));

  function sampleVisit({ site, startMs, endMs, headingDeg }: Visit) {
    const { findWorstWeather, advisories, areAdvisoriesKnown } = getSiteForecast(site);
    const range = { startMs: Math.max(startMs, nowMs), endMs };
    return {
      weather: findWorstWeather(range),
      advisories: advisories.filter((advisory) => doRangesOverlap(advisory, range)),
      areAdvisoriesKnown,
      headingDeg,
    };
  }

  return (visits) => {
    const samples = visits.filter(({ endMs }) => endMs > nowMs).map(sampleVisit);
    if (samples.length === 0) return undefined;
    const weather = samples.map((sample) => sample.weather).reduce(combineWorstWeather);
    const advisories = samples.flatMap((sample) => sample.advisories);
    const windSample = samples.find((sample) => sample.weather.windKt === weather.windKt);
    // A sheltered sample has the height of the waves outside, which the boat does not meet there.
    const waveSample = samples.find(
      ({ weather: { waveHeightFt, isSheltered } }) =>
        !isSheltered && waveHeightFt === weather.waveHeightFt,
    );
    return {
      status: getLimitStatus(weather, advisories.length > 0, limits),
      weather,
      exceededVariables: listExceededVariables(weather, limits),
      advisories,
      areAdvisoriesKnown: samples.every((sample) => sample.areAdvisoriesKnown),
      windHeadingDeg: windSample?.headingDeg,
      waveHeadingDeg: waveSample?.headingDeg,
    };
  };
}
