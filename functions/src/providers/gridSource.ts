import { DAY_MS } from '@domain/durations';
import type { Bounds } from '@domain/geo';
import { floorToMultiple } from '@domain/numbers';

import type { KeyedTile } from './tiles/tileBuilder';

/** A provider of tiles. A run is one model cycle or one day's image, identified by its time. */
export type GridSource = {
  /** Shown to the user. */
  name: string;
  /** Only the newest run of a model is stored. Every run of a satellite is, oldest first. */
  kind: 'model' | 'satellite';
  /** The time between two runs. */
  cadenceMs: number;
  /** Lists the runs that can be published at `nowMs` and are still of use, newest first. */
  listRunTimesMs(nowMs: number): number[] | Promise<number[]>;
  /** Resolves to every tile that overlaps `areas`, or to null if the run is not published. */
  fetchRun(runMs: number, areas: readonly Bounds[]): Promise<KeyedTile[] | null>;
};

export type GridSourceId =
  | 'gfsWaves'
  | 'gfsWeather'
  | 'rtofs'
  | 'rtofsSst'
  | 'mur'
  | 'viirsChlorophyll'
  | 'viirsClarity'
  | 'erddapSst'
  | 'erddapChlorophyll'
  | 'erddapClarity';

export type GridSources = Record<GridSourceId, GridSource>;

type DailyTiming = {
  /** The time of each run after midnight UTC. */
  timeOfDayMs: number;
  /** A run is never complete sooner after its time. */
  minDelayMs: number;
  dayCount: number;
};

/** Lists the last `dayCount` runs that can be published at `nowMs`, newest first. */
export function listDailyRunTimesMs(nowMs: number, timing: DailyTiming): number[] {
  const { timeOfDayMs, minDelayMs, dayCount } = timing;
  const newestMs = floorToMultiple(nowMs - minDelayMs - timeOfDayMs, DAY_MS) + timeOfDayMs;
  return Array.from({ length: dayCount }, (_, index) => newestMs - index * DAY_MS);
}
