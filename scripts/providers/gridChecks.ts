import { COVERED_AREAS } from '@domain/conditions/coverage';
import type { Tile, TileVariable } from '@domain/conditions/payloads';
import type { Bounds } from '@domain/geo';
import {
  createGridSources,
  type GridSourceOptions,
} from '@functions/providers/createLiveProviders';
import type { GridSource } from '@functions/providers/gridSource';
import type { HttpClient } from '@functions/providers/httpClient';
import { fetchGfsStep } from '@functions/providers/nomads/createGfsSources';
import { listCurrentCyclesMs, listStepTimesMs } from '@functions/providers/nomads/cycles';
import { GFS_WAVES, GFS_WEATHER, type GfsModel } from '@functions/providers/nomads/gfsModels';
import { checkAge, checkRange, type ExpectedRange, type ProviderCheck } from './providerCheck';

// Large enough that some of it is clear of cloud on most days.
const EASTERN_GULF: Bounds = { south: 24, west: -88, north: 28, east: -82 };

const EXPECTED_MEDIANS: Record<Exclude<TileVariable, 'cellAgeDays' | 'depthFt'>, ExpectedRange> = {
  waveHeightFt: [0.1, 40],
  wavePeriodS: [1, 25],
  waveFromDeg: [0, 360],
  windEastKt: [-80, 80],
  windNorthKt: [-80, 80],
  gustKt: [0, 100],
  airTemperatureF: [20, 100],
  pressureHpa: [950, 1050],
  rainInPerH: [0, 1],
  cloudCoverPercent: [0, 100],
  airVisibilityNm: [1, 14],
  thunderSignal: [0, 0],
  sstF: [28, 95],
  chlorophyllMgM3: [0.01, 30],
  visibilityFt: [1, 165],
  currentEastKt: [-4, 4],
  currentNorthKt: [-4, 4],
};

/** Checks each variable that one of `grids` lists, in the first that has values of it. */
function checkMedians(grids: Tile['values'][]): string {
  return Object.entries(EXPECTED_MEDIANS)
    .filter(([variable]) => grids.some((values) => variable in values))
    .map(([variable, expectedRange]) => {
      const sorted = grids
        .map((values) => values[variable as TileVariable])
        .find((cells) => cells?.some(Number.isFinite))
        ?.filter(Number.isFinite)
        .sort();
      return checkRange(variable, sorted?.[Math.floor(sorted.length / 2)], expectedRange);
    })
    .join(', ');
}

/** Lists a check of each source that `options` enables, including the fallbacks. */
export function listGridChecks(
  httpClient: HttpClient,
  nowMs: number,
  options: GridSourceOptions,
): ProviderCheck[] {
  // A whole run takes 10 minutes, and the newest may be incomplete, so this reads one step of the
  // oldest current run.
  async function checkGfsModel(model: GfsModel) {
    const cycleMs = Math.min(...listCurrentCyclesMs(nowMs));
    const timeMs = Math.max(...listStepTimesMs(cycleMs));
    const grid = await fetchGfsStep(httpClient, { model, cycleMs, timeMs, areas: COVERED_AREAS });
    return checkMedians([grid.values]);
  }

  async function checkNewestRun(source: GridSource, areas: readonly Bounds[]) {
    const runTimesMs = await source.listRunTimesMs(nowMs);
    for (const runMs of runTimesMs) {
      const tiles = await source.fetchRun(runMs, areas);
      if (!tiles) continue;
      const mediansText = checkMedians(tiles.map(({ tile }) => tile.values));
      return `${mediansText}, ${checkAge(nowMs - runMs, Infinity)}`;
    }
    throw new Error(`None of the last ${runTimesMs.length} runs is published`);
  }

  function checkSource(sourceId: string, source: GridSource) {
    if (sourceId === 'gfsWaves') return checkGfsModel(GFS_WAVES);
    if (sourceId === 'gfsWeather') return checkGfsModel(GFS_WEATHER);
    // `rtofs` then reads every file of one region, and `rtofsSst` one file of every region.
    return checkNewestRun(source, sourceId === 'rtofsSst' ? COVERED_AREAS : [EASTERN_GULF]);
  }

  const sources = createGridSources(httpClient, options, () => nowMs);
  return Object.entries(sources).map(([sourceId, source]) => ({
    name: `Grid ${sourceId}`,
    fetchSummary: () => checkSource(sourceId, source),
  }));
}
