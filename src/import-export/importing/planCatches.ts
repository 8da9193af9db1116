import { str as calculateCrc32 } from 'crc-32';
import { groupItems } from '@domain/arrays';
import { MINUTE_MS } from '@domain/durations';
import { calculateDistanceNm, type Position } from '@domain/geo';
import type { Catch, RecordFields, Spot } from '@domain/records/collections';
import { forEachInSteps, scaleSteps, type Steps } from '@domain/steps';
import { createSearchKey } from '@domain/text/searchText';
import type { CatchLocation } from '@/catches/catchSpots';
import { getSpeciesKey } from '@/catches/species/speciesNames';
import type { AppStore } from '@/store/appStore';
import { getRecord, getRecords } from '@/store/records';
import { hasPosition, joinNoteParts, type ParsedCatch } from '../parsing/entries';
import { calculateCaughtAt } from '../tables/readCatchRow';
import { truncateNote, type PlannedItems } from './importItems';

// In pounds or inches. Covers the rounding of an export in metric units.
const SIZE_TOLERANCE = 0.02;
const POSITION_TOLERANCE_NM = 0.1;

type CatchFields = RecordFields<'catches'>;

/** Returns a function that finds the location of the only saved spot that has a given name. */
function createSpotNameLookup(spots: readonly Spot[]) {
  const spotsByKey = groupItems(spots, ({ name }) => createSearchKey(name) || undefined);
  return (spotName = ''): CatchLocation | undefined => {
    // Anglers' Log appends the body of water in parentheses.
    const matches =
      spotsByKey.get(createSearchKey(spotName)) ??
      spotsByKey.get(createSearchKey(spotName.replace(/ \(.*/, '')));
    if (matches?.length !== 1) return undefined;
    const [{ id, lat, lon }] = matches;
    return { spotId: id, lat, lon };
  };
}

/**
 * Returns a function that derives the id of each fish in turn. Equal rows are separate fish, so they
 * are numbered. Only the file's own values count, so the id is the same whichever location is chosen.
 */
function createIdSequence(): (fish: ParsedCatch) => string {
  const countsByPrefix = new Map<string, number>();
  return (fish) => {
    const { species, time, weightLb, lengthIn, spotName } = fish;
    const location = hasPosition(fish) ? [fish.lat.toFixed(3), fish.lon.toFixed(3)] : spotName;
    const content = [getSpeciesKey(species), weightLb?.toFixed(2), lengthIn?.toFixed(2), location];
    const minute = Math.floor(time.timeOfDayMs / MINUTE_MS);
    const prefix = `import_${time.date}_${minute}_${calculateCrc32(content.join())}`;
    const count = (countsByPrefix.get(prefix) ?? 0) + 1;
    countsByPrefix.set(prefix, count);
    return `${prefix}_${count}`;
  };
}

/** A spreadsheet drops the seconds when it saves a time. */
function getMatchKey({ species, caughtAt }: CatchFields): string {
  return `${Math.floor(caughtAt / MINUTE_MS)},${getSpeciesKey(species)}`;
}

function isSameFish(first: CatchFields, second: CatchFields): boolean {
  const hasSameSize = (['weightLb', 'lengthIn'] as const).every(
    (field) => Math.abs((first[field] ?? 0) - (second[field] ?? 0)) <= SIZE_TOLERANCE,
  );
  return hasSameSize && calculateDistanceNm(first, second) <= POSITION_TOLERANCE_NM;
}

/** Returns a function that reports whether one of `catches` matches. Each matches only once. */
function createCatchMatcher(catches: readonly Catch[]): (fields: CatchFields) => boolean {
  const catchesByKey = groupItems(catches, getMatchKey);
  return (fields) => {
    const candidates = catchesByKey.get(getMatchKey(fields)) ?? [];
    const index = candidates.findIndex((candidate) => isSameFish(candidate, fields));
    if (index !== -1) candidates.splice(index, 1);
    return index !== -1;
  };
}

function buildCatchFields(fish: ParsedCatch, { lat, lon, spotId }: CatchLocation): CatchFields {
  const { label, name, time, spotName, isLonUnsigned, ...fields } = fish;
  // With no position and no saved spot, the name is all that says where the fish was caught.
  const spotNote = !hasPosition(fish) && !spotId && spotName && `Spot: ${spotName}`;
  return {
    ...fields,
    lat,
    lon,
    spotId,
    caughtAt: calculateCaughtAt(time, { lat, lon }),
    notes: joinNoteParts([fields.notes, spotNote]),
    photoIds: [],
  };
}

/**
 * Returns the number of catches that have neither a position nor the name of a saved spot. Those get
 * `fallbackPosition`, or are invalid without one.
 */
export function* planCatches(
  store: AppStore,
  plan: PlannedItems,
  catches: readonly ParsedCatch[],
  fallbackPosition: Position | undefined,
): Steps<number> {
  if (catches.length === 0) return 0;
  const getNextId = createIdSequence();
  const catchesById = new Map<string, ParsedCatch>();
  yield* scaleSteps(
    forEachInSteps(catches, (fish) => catchesById.set(getNextId(fish), fish)),
    0,
    0.3,
  );

  const findSpotLocation = createSpotNameLookup(getRecords(store, 'spots'));
  const matchSavedCatch = createCatchMatcher(
    getRecords(store, 'catches').filter(({ id }) => !catchesById.has(id)),
  );
  let unlocatedCount = 0;

  function classifyCatch([id, fish]: [string, ParsedCatch]): void {
    const { label, name } = fish;
    const duplicate = { label, name, reason: 'Already in your log.' };
    // The id also finds a catch that was edited after an earlier import.
    if (getRecord(store, 'catches', id)) {
      plan.duplicates.push(duplicate);
      return;
    }
    const ownLocation = hasPosition(fish) ? fish : findSpotLocation(fish.spotName);
    if (!ownLocation) unlocatedCount += 1;
    const location = ownLocation ?? fallbackPosition;
    const fields = location && buildCatchFields(fish, location);
    if (!fields) {
      plan.invalidEntries.push({ label, name, reason: 'It has no location.' });
    } else if (matchSavedCatch(fields)) {
      plan.duplicates.push(duplicate);
    } else {
      plan.items.push({
        collection: 'catches',
        id,
        fields: { ...fields, notes: truncateNote(plan, fields.notes) },
      });
    }
  }

  yield* scaleSteps(forEachInSteps([...catchesById], classifyCatch), 0.3, 1);
  return unlocatedCount;
}
