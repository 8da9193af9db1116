import { TILE_LAYERS, type TileLayer } from '@domain/conditions/keys';
import type { Tile, TileVariable } from '@domain/conditions/payloads';
import { getTileKey } from '@domain/conditions/tileGrid';
import { US_WATERS } from '@functions/forecasts/usWaters';
import type { Dataset } from '@functions/providers/erddap/dataset';
import { DATASETS } from '@functions/providers/erddap/datasets';
import { fetchComposite } from '@functions/providers/erddap/fetchComposite';
import { fetchNewestResult } from '@functions/providers/erddap/fetchNewestResult';
import { coversTile } from '@functions/providers/erddap/griddap';
import type { HttpClient } from '@functions/providers/httpClient';
import { listCurrentCyclesMs, listStepTimesMs } from '@functions/providers/nomads/cycles';
import { fetchStep } from '@functions/providers/nomads/fetchForecastRun';
import { FORECAST_MODELS, type ForecastModel } from '@functions/providers/nomads/models';
import { checkAge, checkRange, type ExpectedRange, type ProviderCheck } from './providerCheck';

// Off Tampa Bay and off San Francisco. A dataset is read at the first position that it covers.
const POSITIONS = [
  { lat: 27, lon: -83 },
  { lat: 37, lon: -123 },
];

const EXPECTED_MEDIANS: Record<TileVariable, ExpectedRange> = {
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
  cellAgeDays: [0, 0],
  sstF: [45, 95],
  chlorophyllMgM3: [0.01, 30],
  visibilityFt: [1, 165],
  currentEastKt: [-4, 4],
  currentNorthKt: [-4, 4],
};

function checkMedians(values: Tile['values']): string {
  return Object.entries(values)
    .map(([variable, cells]) => {
      const sorted = cells.filter((value) => !Number.isNaN(value)).sort();
      const median = sorted[Math.floor(sorted.length / 2)];
      return checkRange(variable, median, EXPECTED_MEDIANS[variable as TileVariable]);
    })
    .join(', ');
}

/** Lists a check of each NOMADS model and of each ERDDAP dataset, including the fallbacks. */
export function listGridChecks(httpClient: HttpClient, nowMs: number): ProviderCheck[] {
  async function checkModel(model: ForecastModel) {
    // The newest cycle may be incomplete, so this reads the last step of the oldest current one.
    const cycleMs = Math.min(...listCurrentCyclesMs(nowMs));
    const request = { model, cycleMs, bounds: US_WATERS.requestBounds };
    const grid = await fetchStep(httpClient, request, Math.max(...listStepTimesMs(cycleMs)));
    return checkMedians(grid.values);
  }

  async function checkDataset(layer: TileLayer, dataset: Dataset) {
    const keys = POSITIONS.map((position) => getTileKey(layer, 'detail', position));
    const key = keys.find((candidate) => coversTile(dataset, candidate));
    if (!key) throw new Error(`${dataset.id} covers none of POSITIONS`);
    const { result } = await fetchNewestResult(httpClient, [dataset], key, nowMs);
    const ageText = checkAge(nowMs - result.issuedAt, dataset.maxAgeMs);
    const { payload } =
      dataset.kind === 'image'
        ? await fetchComposite(httpClient, dataset, key, result.payload, {})
        : result;
    return `${checkMedians(payload.values)}, ${ageText}`;
  }

  return [
    ...FORECAST_MODELS.map((model) => ({
      name: `NOMADS ${model.layer}`,
      fetchSummary: () => checkModel(model),
    })),
    ...TILE_LAYERS.flatMap((layer) =>
      DATASETS[layer].map((dataset) => ({
        name: `ERDDAP ${layer} ${dataset.id}`,
        fetchSummary: () => checkDataset(layer, dataset),
      })),
    ),
  ];
}
