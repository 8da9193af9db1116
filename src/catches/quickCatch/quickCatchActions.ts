import { HOUR_MS, MINUTE_MS } from '@domain/durations';
import type { Position } from '@domain/geo';
import { InputError } from '@domain/InputError';
import { MAX_CATCH_PHOTO_COUNT } from '@domain/records/catches';
import type { Catch, RecordFields } from '@domain/records/collections';
import { requestUserFix } from '@/map/userLocation';
import { explainDenial } from '@/photos/draftPhotos';
import { saveWithPhotos } from '@/photos/photoActions';
import { restoreRecords } from '@/store/additions';
import type { AppStore } from '@/store/appStore';
import { getLocalState, setLocalState } from '@/store/localState';
import {
  deleteRecord,
  getRecord,
  getRecords,
  isRecordDeleted,
  updateRecord,
} from '@/store/records';
import { assertSessionOpen, getSessionScope } from '@/store/sessionScope';
import {
  assertValidSpecies,
  confirmPersonalBest,
  createCatchLocation,
  saveCatch,
} from '../catchActions';
import { getSnapshot, getSnapshotKey } from '../snapshots/snapshotLookup';
import { getFixRequests, quickCatchDraftsState, type QuickCatchDraft } from './quickCatchDrafts';

/** Shorter than a night, so that each day starts by asking for the species. */
const MAX_PREVIOUS_CATCH_AGE_MS = 6 * HOUR_MS;

/** A fix arrives much later than the tap if the app was suspended in between. */
const MAX_FIX_OFFSET_MS = MINUTE_MS;

export type DraftValues = Pick<QuickCatchDraft, 'species' | 'position'>;

function findPreviousCatch(store: AppStore, nowMs: number): Catch | QuickCatchDraft | undefined {
  const isRecent = ({ species, caughtAt }: Catch | QuickCatchDraft) =>
    caughtAt >= nowMs - MAX_PREVIOUS_CATCH_AGE_MS && species !== undefined;
  return [
    ...getRecords(store, 'catches').filter(isRecent),
    ...getLocalState(store, quickCatchDraftsState).filter(isRecent),
  ]
    .sort((first, second) => first.caughtAt - second.caughtAt)
    .at(-1);
}

async function requestPositionAt(store: AppStore, timeMs: number): Promise<Position | undefined> {
  const result = await requestUserFix(store);
  if (result.status !== 'located') return undefined;
  return Math.abs(result.fix.timeMs - timeMs) <= MAX_FIX_OFFSET_MS ? result.fix : undefined;
}

export function addDrafts(store: AppStore, newDrafts: readonly QuickCatchDraft[]): Promise<void> {
  return setLocalState(store, quickCatchDraftsState, (drafts) => [...drafts, ...newDrafts]);
}

export function removeDrafts(store: AppStore, ids: readonly string[]): Promise<void> {
  return setLocalState(store, quickCatchDraftsState, (drafts) =>
    drafts.filter(({ id }) => !ids.includes(id)),
  );
}

/** Saves the drafts that have a species and a position. Resolves to the last such catch. */
export async function saveCompleteDrafts(store: AppStore): Promise<Catch | undefined> {
  let lastCatch: Catch | undefined;
  for (const { id, species, position, ...values } of getLocalState(store, quickCatchDraftsState)) {
    if (!species || !position) continue;
    const isSaved = getRecord(store, 'catches', id) || isRecordDeleted(store, 'catches', id);
    if (!isSaved) {
      const location = createCatchLocation(store, position);
      await saveCatch(store, id, {
        ...values,
        ...location,
        species,
        isPersonalBest: false,
        photoIds: [],
      });
    }
    await removeDrafts(store, [id]);
    lastCatch = getRecord(store, 'catches', id);
  }
  return lastCatch;
}

/** Sets `values` in the drafts `ids`, then continues as `saveCompleteDrafts`. */
export async function updateDrafts(
  store: AppStore,
  ids: readonly string[],
  values: DraftValues,
): Promise<Catch | undefined> {
  assertValidSpecies(values.species);
  await setLocalState(store, quickCatchDraftsState, (drafts) =>
    drafts.map((draft) => (ids.includes(draft.id) ? { ...draft, ...values } : draft)),
  );
  return saveCompleteDrafts(store);
}

/**
 * Logs a catch at the time of the call, with the species, bait and technique of the previous one.
 * Calls can overlap. With no recent catch or no fix, it remains a draft for the user to complete.
 */
export async function logQuickCatch(store: AppStore): Promise<Catch | undefined> {
  const id = store.services.ids.createId();
  const caughtAt = store.services.clock.getTimeMs();
  const { species, bait, technique } = findPreviousCatch(store, caughtAt) ?? {};
  const fixRequests = getFixRequests(store);

  fixRequests.draftIds.push(id);
  try {
    await addDrafts(store, [{ id, caughtAt, species, bait, technique }]);
    return await updateDrafts(store, [id], { position: await requestPositionAt(store, caughtAt) });
  } finally {
    fixRequests.draftIds = fixRequests.draftIds.filter((draftId) => draftId !== id);
  }
}

/** Saves one change from the tray. */
export async function updateQuickCatch(
  store: AppStore,
  original: Catch,
  patch: Partial<RecordFields<'catches'>>,
): Promise<void> {
  assertValidSpecies(patch.species);
  await updateRecord(store, 'catches', original.id, patch);
  await confirmPersonalBest(store, original);
}

/** Resolves to a function that restores the catch with its snapshot, but not its photos. */
export async function deleteQuickCatch(
  store: AppStore,
  catchRecord: Catch,
): Promise<() => Promise<void>> {
  const snapshot = getSnapshot(store, getSnapshotKey(catchRecord));
  await deleteRecord(store, 'catches', catchRecord.id);
  return async () => {
    await restoreRecords(store, 'catches', [catchRecord]);
    if (snapshot) await restoreRecords(store, 'catchConditions', [snapshot]);
  };
}

export async function addCameraPhoto(store: AppStore, { id, photoIds }: Catch): Promise<void> {
  if (photoIds.length >= MAX_CATCH_PHOTO_COUNT) {
    throw new InputError(`That’s all ${MAX_CATCH_PHOTO_COUNT} photos. Tap Edit to remove one.`);
  }
  const scope = getSessionScope(store);
  const result = await store.services.photoPicker.pickPhotos('camera', 1);
  assertSessionOpen(scope);
  if (result.status === 'denied') await explainDenial(store, 'camera');
  if (result.status !== 'picked') return;

  const newPhotos = result.jpegs.map((jpeg) => ({ id: store.services.ids.createId(), jpeg }));
  await saveWithPhotos(
    store,
    { ownerType: 'catch', ownerId: id },
    { newPhotos, removedIds: [] },
    () => {
      // The list can change while the camera is open.
      const latestIds = getRecord(store, 'catches', id)?.photoIds ?? [];
      const newIds = newPhotos.map((photo) => photo.id);
      return updateRecord(store, 'catches', id, { photoIds: [...latestIds, ...newIds] });
    },
  );
}
