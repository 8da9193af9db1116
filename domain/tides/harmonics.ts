import { astro, constituents } from '@neaps/tide-predictor';
import { HOUR_MS, MINUTE_MS } from '../durations';
import { RADIANS_PER_DEGREE } from '../geo';
import { memoizeByIdentity } from '../memoizeByIdentity';
import { floorToMultiple, interpolateLinear } from '../numbers';
import { getMidpointMs, isInRange, type TimeRange } from '../time/timeRange';

/**
 * A height above MLLW in feet, or a velocity in knots that is positive during the flood. `terms`
 * has each constituent's name, amplitude and phase in degrees: "M2 4.498 109.2,S2 0.682 146.2".
 * Text loads faster than arrays, and only the stations in use are parsed.
 */
export type HarmonicConstants = [mean: number, terms: string];

/** The constants of each reference station, and the offsets of each subordinate one, by id. */
export type ConstantsFile<Offsets> = {
  harmonics: Record<string, HarmonicConstants>;
  offsets: Record<string, Offsets>;
};

type TimeFunction = (timeMs: number) => number;

type HarmonicCurve = { getValue: TimeFunction; getSlope: TimeFunction };

type Term = { amplitude: number; speedRadPerMs: number; startAngleRad: number };
type YearTerms = TimeRange & { terms: Term[] };
type Sample = { timeMs: number; value: number };
type ZeroCrossing = { timeMs: number; isRising: boolean };

const SEARCH_STEP_MS = 32 * MINUTE_MS;
const MAX_INTERPOLATION_INTERVAL_MS = 8 * MINUTE_MS;

export function parseConstituents([, terms]: HarmonicConstants) {
  return terms.split(',').map((term) => {
    const [name = '', amplitude, phaseDeg] = term.split(' ');
    const constituent = constituents[name];
    if (!constituent) throw new Error(`Unknown constituent ${name}`);
    return { constituent, amplitude: Number(amplitude), phaseDeg: Number(phaseDeg) };
  });
}

/** As NOAA does, takes the arguments at the start of the UTC year and the node factors at its middle. */
function calculateYearTerms(constants: HarmonicConstants, timeMs: number): YearTerms {
  const year = new Date(timeMs).getUTCFullYear();
  const range = { startMs: Date.UTC(year, 0), endMs: Date.UTC(year + 1, 0) };
  const startArguments = astro(new Date(range.startMs));
  const midyearArguments = astro(new Date(getMidpointMs(range)));
  const terms = parseConstituents(constants).map(({ constituent, amplitude, phaseDeg }) => {
    const { f: nodeFactor, u: nodeAngleDeg } = constituent.correction(midyearArguments);
    const startAngleDeg = constituent.value(startArguments) + nodeAngleDeg - phaseDeg;
    return {
      amplitude: amplitude * nodeFactor,
      speedRadPerMs: (constituent.speed * RADIANS_PER_DEGREE) / HOUR_MS,
      startAngleRad: startAngleDeg * RADIANS_PER_DEGREE,
    };
  });
  return { ...range, terms };
}

/** Sums the library's constituents here, because Hermes miscompiles its search for extremes. */
function createHarmonicCurve(constants: HarmonicConstants): HarmonicCurve {
  const [mean] = constants;
  let yearTerms: YearTerms | undefined;

  function getYearTerms(timeMs: number): YearTerms {
    if (!yearTerms || !isInRange(timeMs, yearTerms)) {
      yearTerms = calculateYearTerms(constants, timeMs);
    }
    return yearTerms;
  }

  return {
    getValue(timeMs) {
      const { startMs, terms } = getYearTerms(timeMs);
      let value = mean;
      for (const { amplitude, speedRadPerMs, startAngleRad } of terms) {
        value += amplitude * Math.cos(startAngleRad + speedRadPerMs * (timeMs - startMs));
      }
      return value;
    },
    getSlope(timeMs) {
      const { startMs, terms } = getYearTerms(timeMs);
      let slope = 0;
      for (const { amplitude, speedRadPerMs, startAngleRad } of terms) {
        const angleRad = startAngleRad + speedRadPerMs * (timeMs - startMs);
        slope -= amplitude * speedRadPerMs * Math.sin(angleRad);
      }
      return slope;
    },
  };
}

export const getHarmonicCurve = memoizeByIdentity(createHarmonicCurve);

/** Bisects between two samples of opposite sign, and rounds to the minute. */
function findZeroMs(getValue: TimeFunction, start: Sample, end: Sample): number {
  if (end.timeMs - start.timeMs <= MAX_INTERPOLATION_INTERVAL_MS) {
    const fraction = start.value / (start.value - end.value);
    return (
      Math.round(interpolateLinear(start.timeMs, end.timeMs, fraction) / MINUTE_MS) * MINUTE_MS
    );
  }
  const timeMs = (start.timeMs + end.timeMs) / 2;
  const middle = { timeMs, value: getValue(timeMs) };
  return middle.value > 0 === start.value > 0
    ? findZeroMs(getValue, middle, end)
    : findZeroMs(getValue, start, middle);
}

/** The samples are at fixed instants, so the time of a crossing does not depend on `range`. */
export function listZeroCrossings(getValue: TimeFunction, range: TimeRange): ZeroCrossing[] {
  const samples: Sample[] = [];
  const firstMs = floorToMultiple(range.startMs, SEARCH_STEP_MS);
  for (let timeMs = firstMs; timeMs < range.endMs + SEARCH_STEP_MS; timeMs += SEARCH_STEP_MS) {
    samples.push({ timeMs, value: getValue(timeMs) });
  }
  return samples.flatMap((end, index) => {
    const start = samples[index - 1];
    if (!start || start.value > 0 === end.value > 0) return [];
    return { timeMs: findZeroMs(getValue, start, end), isRising: end.value > 0 };
  });
}
