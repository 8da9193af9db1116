import { MAX_SOLUNAR_RATING } from '@domain/astronomy/solunar';
import { HOUR_MS, MINUTE_MS } from '@domain/durations';
import { joinText } from '@domain/text/joinText';
import { MISSING_VALUE } from '@domain/text/numberText';
import { getMidpointMs, isInRange, type TimeRange } from '@domain/time/timeRange';
import { formatTime } from '@domain/time/timeText';
import { formatQuantity, formatQuantityParts, type Quantity, type UnitSystem } from '@domain/units';
import type { ChartPoint } from '@/ui/charts/chartGeometry';
import type { IconName } from '@/ui/Icon';
import type { ThemeColor } from '@/ui/theme';
import {
  formatWaveDetail,
  formatCurrent,
  formatWindReading,
} from '../../calculations/conditionsText';
import {
  calculateCurrentState,
  calculateVelocityKt,
  MAX_SLACK_SPEED_KT,
} from '../../calculations/currents';
import { listStepTimesMs, sampleForecast, type ForecastStep } from '../../calculations/forecast';
import type { Limits } from '../../calculations/limits';
import { sampleSurfaceCurrent, type Almanac, type PointDay } from '../../calculations/pointDay';
import {
  classifySky,
  formatSky,
  MIN_RAIN_RATES_IN_PER_H,
  type SkyKind,
} from '../../calculations/sky';
import { calculateTideState } from '../../calculations/tides';
import { getLimitColor } from '../severityColors';

export type TimelineBar = TimeRange & { value: number; color: ThemeColor; isDimmed?: boolean };

export type TimelineLabel = {
  timeMs: number;
  text?: string;
  icon?: IconName;
  towardDeg?: number;
  color?: ThemeColor;
  isBelow?: boolean;
};

/** One quantity along the day. Values are in stored units, because a row has no value axis. */
export type TimelineRow = {
  title: string;
  /** That of the bars or the curve, without the labels. */
  plotHeight: number;
  /** The value scale reaches at least this far, so that a calm day looks calm. */
  minFullScale?: number;
  /** The value of a dashed line: the user's limit, or slack water. */
  referenceValue?: number;
  bars?: TimelineBar[];
  curve?: ChartPoint[];
  labels: TimelineLabel[];
  formatReading(timeMs: number): string;
};

type TimelineInput = { day: PointDay; almanac: Almanac; limits: Limits; units: UnitSystem };

type RowInput = TimelineInput & {
  /** The forecast at the middle of each hour. */
  hours: ForecastStep[];
  /** The forecast at each of the model's 3-hour steps. */
  steps: ForecastStep[];
};

const CURVE_STEP_MS = 15 * MINUTE_MS;
const MIN_LABELED_GAP_MS = 6 * HOUR_MS;

const SKY_ICONS: Record<SkyKind, { day: IconName; night?: IconName; color?: ThemeColor }> = {
  thunder: { day: 'flash', color: 'warning' },
  snow: { day: 'weather-snowy-rainy', color: 'action' },
  heavyRain: { day: 'weather-pouring', color: 'action' },
  rain: { day: 'weather-pouring', color: 'action' },
  lightRain: { day: 'weather-rainy', color: 'action' },
  fog: { day: 'weather-fog', color: 'warning' },
  cloudy: { day: 'weather-cloudy' },
  partlyCloudy: { day: 'weather-partly-cloudy', night: 'weather-night-partly-cloudy' },
  mostlyClear: { day: 'weather-sunny', night: 'weather-night' },
};

/** Includes `endMs` if it is a whole number of intervals after `startMs`. */
function listTimesMs({ startMs, endMs }: TimeRange, intervalMs: number): number[] {
  const length = Math.floor((endMs - startMs) / intervalMs) + 1;
  return Array.from({ length }, (_, index) => startMs + index * intervalMs);
}

function sampleCurve(range: TimeRange, getValue: (timeMs: number) => number | undefined) {
  return listTimesMs(range, CURVE_STEP_MS).map((timeMs) => ({
    x: timeMs,
    y: getValue(timeMs) ?? NaN,
  }));
}

/** Returns the bar of the hour around `timeMs`, or none if `value` is missing. */
function createHourBars(
  timeMs: number,
  value: number | undefined,
  color: ThemeColor = 'action',
): TimelineBar[] {
  if (value === undefined) return [];
  return [{ startMs: timeMs - HOUR_MS / 2, endMs: timeMs + HOUR_MS / 2, value, color }];
}

/** Returns a number with an arrow, or no label if `value` is missing. */
function createValueLabels(
  { timeMs, value, fromDeg }: { timeMs: number; value?: number; fromDeg?: number },
  quantity: Quantity,
  units: UnitSystem,
): TimelineLabel[] {
  if (value === undefined) return [];
  const towardDeg = fromDeg === undefined ? undefined : fromDeg + 180;
  return [{ timeMs, towardDeg, text: formatQuantityParts(quantity, value, units).value }];
}

function isNight({ nights }: Almanac, timeMs: number): boolean {
  return nights.some((night) => isInRange(timeMs, night));
}

function createWindRow({ day, limits, units, hours, steps }: RowInput): TimelineRow {
  const gustBars = hours
    .flatMap(({ timeMs, gustKt }) =>
      createHourBars(timeMs, gustKt, getLimitColor(gustKt, limits.maxGustKt)),
    )
    .map((bar) => ({ ...bar, isDimmed: true }));
  const windBars = hours.flatMap(({ timeMs, windKt }) =>
    createHourBars(timeMs, windKt, getLimitColor(windKt, limits.maxWindKt)),
  );
  return {
    title: 'Wind',
    plotHeight: 38,
    minFullScale: limits.maxGustKt,
    referenceValue: limits.maxWindKt,
    bars: [...gustBars, ...windBars],
    labels: steps.flatMap(({ timeMs, windKt, windFromDeg }) =>
      createValueLabels({ timeMs, value: windKt, fromDeg: windFromDeg }, 'windSpeed', units),
    ),
    formatReading: (timeMs) => formatWindReading(sampleForecast(day.point, timeMs), units),
  };
}

function createWaveRow({ day: { point }, limits, units, hours, steps }: RowInput): TimelineRow {
  const getColor = (heightFt?: number) =>
    point.isSheltered ? 'tertiaryText' : getLimitColor(heightFt, limits.maxWaveHeightFt);
  return {
    title: point.isSheltered ? 'Open-water waves' : 'Waves',
    plotHeight: 24,
    minFullScale: limits.maxWaveHeightFt,
    referenceValue: point.isSheltered ? undefined : limits.maxWaveHeightFt,
    bars: hours.flatMap(({ timeMs, waveHeightFt }) =>
      createHourBars(timeMs, waveHeightFt, getColor(waveHeightFt)),
    ),
    labels: steps.flatMap(({ timeMs, waveHeightFt }) =>
      createValueLabels({ timeMs, value: waveHeightFt }, 'height', units),
    ),
    formatReading(timeMs) {
      const { waveHeightFt, waveFromDeg, wavePeriodS } = sampleForecast(point, timeMs);
      const height = formatQuantity('height', waveHeightFt, units);
      return joinText([height, formatWaveDetail(waveFromDeg, wavePeriodS)], ', ');
    },
  };
}

function createSkyRow({ day, almanac, units, hours, steps }: RowInput): TimelineRow {
  return {
    title: 'Sky',
    plotHeight: 12,
    minFullScale: MIN_RAIN_RATES_IN_PER_H.heavyRain,
    bars: hours
      .filter(({ rainInPerH = 0 }) => rainInPerH >= MIN_RAIN_RATES_IN_PER_H.lightRain)
      .flatMap(({ timeMs, rainInPerH, isThunderPossible }) =>
        createHourBars(timeMs, rainInPerH, isThunderPossible && 'warning'),
      ),
    labels: steps.flatMap((step) => {
      const kind = classifySky(step);
      if (!kind) return [];
      const { day: dayIcon, night: nightIcon = dayIcon, color } = SKY_ICONS[kind];
      const icon = isNight(almanac, step.timeMs) ? nightIcon : dayIcon;
      return { timeMs: step.timeMs, icon, color };
    }),
    formatReading: (timeMs) => formatSky(sampleForecast(day.point, timeMs), units),
  };
}

function createTideRow({
  day: { tide, range, timeZone },
  units,
}: RowInput): TimelineRow | undefined {
  if (!tide) return undefined;
  return {
    title: tide.isComputed ? 'Tide (computed)' : 'Tide',
    plotHeight: 30,
    curve: sampleCurve(range, tide.getHeightFt),
    labels: tide.extremes
      .filter(({ timeMs }) => isInRange(timeMs, range))
      .map(({ kind, timeMs }) => ({
        timeMs,
        text: formatTime(timeMs, timeZone),
        isBelow: kind === 'low',
      })),
    formatReading(timeMs) {
      const state = calculateTideState(tide, timeMs);
      return joinText(
        [formatQuantity('tideHeight', state?.heightFt, units), state?.direction],
        ', ',
      );
    },
  };
}

/** Flood is above the line, and ebb below it. */
function createTidalCurrentRow({ day, units }: RowInput): TimelineRow | undefined {
  const { events = [], isComputed } = day.tidalCurrent ?? {};
  const peaks = events.filter(
    ({ kind, timeMs }) => kind !== 'slack' && isInRange(timeMs, day.range),
  );
  if (peaks.length === 0) return undefined;
  return {
    title: isComputed ? 'Current (computed)' : 'Current',
    plotHeight: 24,
    referenceValue: 0,
    curve: sampleCurve(day.range, (timeMs) => calculateVelocityKt(events, timeMs)),
    labels: peaks
      .filter(({ speedKt }) => speedKt >= MAX_SLACK_SPEED_KT)
      .map(({ timeMs, speedKt, towardDeg }) => ({
        timeMs,
        towardDeg,
        text: formatQuantityParts('speed', speedKt, units).value,
      })),
    formatReading: (timeMs) => formatCurrent(calculateCurrentState(events, timeMs) ?? {}, units),
  };
}

function createSurfaceCurrentRow({ day, units, hours, steps }: RowInput): TimelineRow {
  return {
    title: 'Surface current',
    plotHeight: 16,
    minFullScale: 2,
    bars: hours.flatMap(({ timeMs }) =>
      createHourBars(timeMs, sampleSurfaceCurrent(day, timeMs)?.speedKt),
    ),
    labels: steps.flatMap(({ timeMs }) => {
      const { speedKt, fromDeg } = sampleSurfaceCurrent(day, timeMs) ?? {};
      return createValueLabels({ timeMs, value: speedKt, fromDeg }, 'speed', units);
    }),
    formatReading(timeMs) {
      const current = sampleSurfaceCurrent(day, timeMs);
      return current ? formatCurrent(current, units) : MISSING_VALUE;
    },
  };
}

function formatLight(almanac: Almanac, timeMs: number): string {
  if (!isNight(almanac, timeMs)) return 'Daylight';
  const findEventMs = (kind: 'dawn' | 'dusk') =>
    almanac.events.find((event) => event.kind === kind)?.timeMs;
  const [dawnMs, duskMs] = [findEventMs('dawn'), findEventMs('dusk')];
  // Near the poles, twilight can last past midnight or all night.
  if (dawnMs === undefined || duskMs === undefined || duskMs < dawnMs) return 'Sun down';
  return isInRange(timeMs, { startMs: dawnMs, endMs: duskMs }) ? 'Twilight' : 'Dark';
}

function createLightRow({ day: { timeZone }, almanac }: RowInput): TimelineRow {
  return {
    title: `Fish activity ${almanac.solunarRating} of ${MAX_SOLUNAR_RATING}`,
    plotHeight: 12,
    minFullScale: 2,
    bars: almanac.solunarPeriods.map((period) => ({
      ...period,
      value: period.kind === 'major' ? 2 : 1,
      color: 'catches',
    })),
    labels: almanac.events
      .filter(({ kind }) => kind === 'sunrise' || kind === 'sunset')
      .map(({ kind, timeMs }) => ({
        timeMs,
        text: formatTime(timeMs, timeZone),
        icon: kind === 'sunrise' ? 'weather-sunset-up' : 'weather-sunset-down',
        color: 'personalBests',
      })),
    formatReading(timeMs) {
      const period = almanac.solunarPeriods.find((candidate) => isInRange(timeMs, candidate));
      return joinText([formatLight(almanac, timeMs), period && `${period.kind} period`], ', ');
    },
  };
}

/** Returns undefined for a row with no values, and labels a gap such as today's past hours. */
function finishForecastRow(row: TimelineRow, { startMs }: TimeRange): TimelineRow | undefined {
  const firstLabelMs = row.labels[0]?.timeMs;
  if (firstLabelMs === undefined) return undefined;
  if (firstLabelMs - startMs < MIN_LABELED_GAP_MS) return row;
  // The first label is centered on its time, so it covers the end of the gap.
  const endMs = firstLabelMs - 1.5 * HOUR_MS;
  const gapLabel = { timeMs: getMidpointMs({ startMs, endMs }), text: 'No forecast' };
  return { ...row, labels: [gapLabel, ...row.labels] };
}

/** Omits the rows that have no value on `day`. */
export function listTimelineRows({ day, almanac, limits, units }: TimelineInput): TimelineRow[] {
  const sampleTimes = (timesMs: number[]) =>
    timesMs.map((timeMs) => sampleForecast(day.point, timeMs));
  const hours = sampleTimes(
    listTimesMs({ ...day.range, startMs: day.range.startMs + HOUR_MS / 2 }, HOUR_MS),
  );
  const steps = sampleTimes(listStepTimesMs(day.range));
  const input = { day, almanac, limits, units, hours, steps };
  return [
    finishForecastRow(createWindRow(input), day.range),
    finishForecastRow(createWaveRow(input), day.range),
    finishForecastRow(createSkyRow(input), day.range),
    createTideRow(input),
    createTidalCurrentRow(input) ?? finishForecastRow(createSurfaceCurrentRow(input), day.range),
    createLightRow(input),
  ].filter((row) => row !== undefined);
}
