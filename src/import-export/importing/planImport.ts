import { DAY_MS } from '@domain/durations';
import type { Position } from '@domain/geo';
import { runSteps, scaleSteps, type ProgressOptions, type Steps } from '@domain/steps';
import { formatCount, formatNumber } from '@domain/text/numberText';
import type { AppStore } from '@/store/appStore';
import { getProfile } from '@/store/profile';
import { getRecords } from '@/store/records';
import {
  hasPosition,
  MAX_NOTE_LENGTH,
  type ParsedCatch,
  type ParsedEntries,
  type Waypoint,
} from '../parsing/entries';
import type { TableChoices, TableLayout } from '../tables/tableLayout';
import type { PlannedItems } from './importItems';
import { planCatches } from './planCatches';
import { planSpots } from './planSpots';
import { planTrips } from './planTrips';
import { readSourceEntries, type ImportSource } from './readImportFile';

/** For `fallbackPosition` and `boatId`, null means that the user chose none. */
export type ImportChoices = TableChoices & {
  /** For the catches that have no location of their own. */
  fallbackPosition?: Position | null;
  /** The boat whose trips the tracks become. */
  boatId?: string | null;
  /** Also saves the named positions of the catches as spots. */
  savesCatchSpots?: boolean;
};

export type ImportPlan = PlannedItems & {
  warnings: string[];
  /** Present if the source is a table. */
  layout?: TableLayout;
  boatId?: string;
  trackCount: number;
  catchSpotCount: number;
  unlocatedCatchCount: number;
};

/** Returns one waypoint for each spot name, at the position of the first catch there. */
function listCatchSpots(catches: readonly ParsedCatch[]): Waypoint[] {
  const waypointsByName = new Map<string, Waypoint>();
  for (const { spotName: name, label, lat, lon } of catches.filter(hasPosition)) {
    if (name && !waypointsByName.has(name))
      waypointsByName.set(name, { name, label, lat, lon, isNameGenerated: false });
  }
  return [...waypointsByName.values()];
}

/** A plotter exports its tracks along with its waypoints, so those tracks are left out by default. */
function findDefaultBoatId(store: AppStore, { waypoints }: ParsedEntries): string | undefined {
  const boats = getRecords(store, 'boats');
  return waypoints.length === 0 && boats.length === 1 ? boats[0]?.id : undefined;
}

function findPlanWarnings(
  store: AppStore,
  { catches }: ParsedEntries,
  { truncatedNoteCount }: PlannedItems,
): string[] {
  const warnings: string[] = [];
  const maxTimeMs = store.services.clock.getTimeMs() + DAY_MS;
  const futureCatches = catches.filter(({ caughtAt }) => caughtAt > maxTimeMs);
  if (futureCatches[0]) {
    const countText = formatCount(futureCatches.length, 'catch is', 'catches are');
    warnings.push(
      `${countText} dated in the future, starting with ${futureCatches[0].label.toLowerCase()}.`,
    );
  }
  if (truncatedNoteCount > 0) {
    warnings.push(
      `${formatCount(truncatedNoteCount, 'note')} will be cut to ${formatNumber(MAX_NOTE_LENGTH)} characters.`,
    );
  }
  return warnings;
}

function* buildPlan(
  store: AppStore,
  source: ImportSource,
  choices: ImportChoices,
): Steps<ImportPlan> {
  const entries = yield* scaleSteps(
    readSourceEntries(source, choices, getProfile(store).units),
    0,
    0.6,
  );
  const { waypoints, catches, tracks, skippedEntries, layout } = entries;
  const plan: PlannedItems = {
    items: [],
    duplicates: [],
    invalidEntries: [...skippedEntries],
    truncatedNoteCount: 0,
  };

  const catchSteps = planCatches(store, plan, catches, choices.fallbackPosition ?? undefined);
  const unlocatedCatchCount = yield* scaleSteps(catchSteps, 0.6, 0.75);
  const catchSpots = listCatchSpots(catches);
  const spots = choices.savesCatchSpots ? [...waypoints, ...catchSpots] : waypoints;
  yield* scaleSteps(planSpots(store, plan, spots), 0.75, 0.9);
  const { boatId = findDefaultBoatId(store, entries) } = choices;
  // In a file that has only tracks, the earlier stages report no progress.
  const tripsStart = spots.length > 0 ? 0.9 : 0;
  if (boatId) yield* scaleSteps(planTrips(store, plan, tracks, boatId), tripsStart, 1);

  return {
    ...plan,
    warnings: [...entries.warnings, ...findPlanWarnings(store, entries, plan)],
    layout,
    boatId: boatId ?? undefined,
    trackCount: tracks.length,
    catchSpotCount: catchSpots.length,
    unlocatedCatchCount,
  };
}

/** Determines what importing `source` would add, without saving. Resolves to null if aborted. */
export function planImport(
  store: AppStore,
  source: ImportSource,
  choices: ImportChoices = {},
  options: ProgressOptions = {},
): Promise<ImportPlan | null> {
  return runSteps(buildPlan(store, source, choices), options);
}
