import type { z } from 'zod';
import { groupItems, splitIntoChunks } from '@domain/arrays';
import { calculateDistanceNm, type Position } from '@domain/geo';
import { InputError } from '@domain/InputError';
import type { Spot } from '@domain/records/collections';
import { nameField } from '@domain/records/fields';
import { spotFields } from '@domain/records/spots';
import { reportProgress } from '@domain/steps';
import { restoreRecords } from '@/store/additions';
import type { AppStore } from '@/store/appStore';
import { saveChangedFields, type FormEdit } from '@/store/editorSaves';
import { getLocalState } from '@/store/localState';
import {
  deleteRecord,
  deleteRecords,
  getRecords,
  saveRecord,
  updateRecord,
  updateRecords,
} from '@/store/records';
import { assertSessionOpen, getSessionScope } from '@/store/sessionScope';
import { filterSpots, revealSpots, spotFilterState, updateSpotFilter } from './spotFilter';
import { listSpotGroups } from './spotList';

const MAX_ADJUSTMENT_NM = 1;
const WRITE_BATCH_SIZE = 300;

export const spotFormSchema = spotFields.omit({ tideStationId: true, createdAt: true });

export type SpotValues = z.infer<typeof spotFormSchema>;

export const SPOT_DELETION_MESSAGE = 'Catches logged here keep their coordinates.';

/** True if a tide station that the user chose at `from` still applies at `to`. */
export function shouldKeepTideStation(from: Position, to: Position): boolean {
  return calculateDistanceNm(from, to) <= MAX_ADJUSTMENT_NM;
}

/**
 * Returns the spelling of `group` that the spots other than `editedIds` use, so that typing
 * "offshore" does not create a second group beside "Offshore".
 */
function resolveGroup(
  store: AppStore,
  group: string | undefined,
  editedIds: readonly string[] = [],
): string | undefined {
  if (group === undefined) return undefined;
  const idSet = new Set(editedIds);
  const groups = listSpotGroups(getRecords(store, 'spots').filter(({ id }) => !idSet.has(id)));
  if (groups.includes(group)) return group;
  return groups.find((other) => other.toLowerCase() === group.toLowerCase()) ?? group;
}

/** Also makes the spot visible in the list and on the map. Resolves to its id. */
export async function createSpot(
  store: AppStore,
  values: SpotValues & Pick<Spot, 'tideStationId'>,
): Promise<string> {
  const { ids, clock } = store.services;
  const id = ids.createId();
  const fields = {
    ...values,
    group: resolveGroup(store, values.group),
    createdAt: clock.getTimeMs(),
  };
  await saveRecord(store, 'spots', id, fields);
  await revealSpots(store, [fields]);
  return id;
}

/** A move beyond `MAX_ADJUSTMENT_NM` clears `tideStationId`, which applied to the old position. */
export function updateSpot(store: AppStore, spot: Spot, edit: FormEdit<SpotValues>): Promise<void> {
  const initialValues = { ...spot, ...edit.initialValues };
  const values = { ...edit.values, group: resolveGroup(store, edit.values.group, [spot.id]) };
  return saveChangedFields(store, 'spots', spot, {
    values: shouldKeepTideStation(initialValues, values)
      ? values
      : { ...values, tideStationId: undefined },
    initialValues,
  });
}

/** An undefined `tideStationId` restores the nearest station. */
export function setSpotTideStation(
  store: AppStore,
  id: string,
  tideStationId: string | undefined,
): Promise<void> {
  return updateRecord(store, 'spots', id, { tideStationId });
}

/** Lets the event loop run between batches. After a failure, the earlier batches stay written. */
async function writeInBatches<Item>(
  store: AppStore,
  items: readonly Item[],
  writeBatch: (batch: Item[]) => Promise<unknown>,
): Promise<void> {
  const scope = getSessionScope(store);
  const batches = splitIntoChunks(items, WRITE_BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    if (index > 0) await reportProgress(index / batches.length);
    assertSessionOpen(scope);
    await writeBatch(batch);
  }
}

function setSpotsGroup(store: AppStore, spots: readonly Spot[], group?: string): Promise<void> {
  const ids = spots.map(({ id }) => id);
  return writeInBatches(store, ids, (batch) => updateRecords(store, 'spots', batch, { group }));
}

/** Moving every spot of the filter's group would otherwise leave the list and the map empty. */
async function removeEmptyGroupFromFilter(store: AppStore): Promise<void> {
  const { group } = getLocalState(store, spotFilterState);
  const isGroupEmpty = filterSpots(getRecords(store, 'spots'), { group }).length === 0;
  if (isGroupEmpty) await updateSpotFilter(store, { group: undefined });
}

/** An undefined `group` removes `spots` from their groups. */
export async function moveSpots(
  store: AppStore,
  spots: readonly Spot[],
  group: string | undefined,
): Promise<void> {
  if (!spotFields.shape.group.safeParse(group).success) {
    throw new InputError(`A group’s name must be ${nameField.maxLength} characters or fewer.`);
  }
  const ids = spots.map(({ id }) => id);
  await setSpotsGroup(store, spots, resolveGroup(store, group, ids));
  await removeEmptyGroupFromFilter(store);
}

/** Returns each spot to its group. `spots` are the records that were passed to `moveSpots`. */
export async function undoSpotMove(store: AppStore, spots: readonly Spot[]): Promise<void> {
  for (const members of groupItems(spots, ({ group }) => group ?? null).values()) {
    await setSpotsGroup(store, members, members[0].group);
  }
  await removeEmptyGroupFromFilter(store);
}

export function deleteSpot(store: AppStore, id: string): Promise<void> {
  return deleteRecord(store, 'spots', id);
}

export function deleteSpots(store: AppStore, ids: readonly string[]): Promise<void> {
  return writeInBatches(store, ids, (batch) => deleteRecords(store, 'spots', batch));
}

/** `spots` are the records as they were before their deletion. */
export function restoreSpots(store: AppStore, spots: readonly Spot[]): Promise<void> {
  return writeInBatches(store, spots, (batch) => restoreRecords(store, 'spots', batch));
}
