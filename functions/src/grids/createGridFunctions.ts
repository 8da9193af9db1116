import type { MemoryOption } from 'firebase-functions/options';
import { onSchedule, type ScheduleOptions } from 'firebase-functions/scheduler';

import { COVERED_AREAS } from '@domain/conditions/coverage';
import { SECOND_MS } from '@domain/durations';
import type { Bounds } from '@domain/geo';

import { SINGLE_RUN_OPTIONS, type StoreDependencies } from '../conditions/cacheStore';
import type { GridSourceId, GridSources } from '../providers/gridSource';
import { createGridStore } from './gridStore';
import { ingestSource } from './ingestSource';

export type GridDependencies = StoreDependencies & {
  /** The schedule of an absent source does nothing. */
  gridSources: Partial<GridSources>;
  /** Defaults to all covered waters. */
  gridAreas?: readonly Bounds[];
  /** Bound to the functions that sign in to Earthdata. */
  earthdataSecrets?: ScheduleOptions['secrets'];
};

type GridSchedule = { startMinute: number; timeoutSeconds: number; memory: MemoryOption };

// Each runs hourly. The sources of one layer never overlap, and those on NOMADS, which share its
// request interval, rarely do. Temporary files count as memory, and MUR's has about 750 MB.
export const GRID_SCHEDULES: Record<GridSourceId, GridSchedule> = {
  gfsWeather: { startMinute: 40, timeoutSeconds: 1800, memory: '2GiB' },
  gfsWaves: { startMinute: 53, timeoutSeconds: 1800, memory: '1GiB' },
  rtofs: { startMinute: 10, timeoutSeconds: 1800, memory: '2GiB' },
  rtofsSst: { startMinute: 25, timeoutSeconds: 1200, memory: '1GiB' },
  mur: { startMinute: 45, timeoutSeconds: 1200, memory: '4GiB' },
  erddapSst: { startMinute: 5, timeoutSeconds: 1200, memory: '2GiB' },
  viirsChlorophyll: { startMinute: 0, timeoutSeconds: 1200, memory: '1GiB' },
  erddapChlorophyll: { startMinute: 30, timeoutSeconds: 1800, memory: '1GiB' },
  viirsClarity: { startMinute: 30, timeoutSeconds: 1200, memory: '1GiB' },
  erddapClarity: { startMinute: 0, timeoutSeconds: 1800, memory: '1GiB' },
};

export function createGridFunctions(dependencies: GridDependencies) {
  const { gridSources, gridAreas = COVERED_AREAS, earthdataSecrets, getTimeMs } = dependencies;
  const store = createGridStore(dependencies);

  function createSchedule(sourceId: GridSourceId, secrets: ScheduleOptions['secrets'] = []) {
    const { startMinute, timeoutSeconds, memory } = GRID_SCHEDULES[sourceId];
    const source = gridSources[sourceId];
    const timeoutMs = timeoutSeconds * SECOND_MS;
    return onSchedule(
      {
        schedule: `${startMinute} * * * *`,
        timeoutSeconds,
        memory,
        secrets,
        ...SINGLE_RUN_OPTIONS,
      },
      () =>
        source && ingestSource({ sourceId, source, store, areas: gridAreas, timeoutMs, getTimeMs }),
    );
  }

  return {
    ingestGfsWeather: createSchedule('gfsWeather'),
    ingestGfsWaves: createSchedule('gfsWaves'),
    ingestRtofs: createSchedule('rtofs'),
    ingestRtofsSst: createSchedule('rtofsSst'),
    ingestMur: createSchedule('mur', earthdataSecrets),
    ingestErddapSst: createSchedule('erddapSst'),
    ingestViirsChlorophyll: createSchedule('viirsChlorophyll', earthdataSecrets),
    ingestErddapChlorophyll: createSchedule('erddapChlorophyll'),
    ingestViirsClarity: createSchedule('viirsClarity', earthdataSecrets),
    ingestErddapClarity: createSchedule('erddapClarity'),
  };
}
