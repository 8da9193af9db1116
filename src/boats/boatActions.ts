import type { z } from 'zod';
import { findStepAt } from '@domain/boats/engineHours';
import type { EngineLog } from '@domain/boats/engineLog';
import { listEngineNumbers } from '@domain/boats/engines';
import { DAY_MS } from '@domain/durations';
import type { Position } from '@domain/geo';
import { boatFields } from '@domain/records/boats';
import type { Boat, LiveRecord, RecordFields } from '@domain/records/collections';
import { defineEngineFields, type EngineNumber } from '@domain/records/engineFields';
import { engineHoursField } from '@domain/records/fields';
import type { AppStore } from '@/store/appStore';
import { assertParentNotDeleted, saveChangedFields, type FormEdit } from '@/store/editorSaves';
import { isRecordDeleted, saveRecord, saveRecords, updateRecord } from '@/store/records';
import { getCorrectedTimeMs } from '@/store/serverClock';
import { getEngines } from './boatRecords';
import { classifyTypedHours } from './meterChecks';

/** `engineHours` applies to each engine whose own field, such as `engineHours2`, is empty. */
export const boatFormSchema = boatFields
  .omit({
    engineHoursReadAt: true,
    lastLat: true,
    lastLon: true,
    lastLocatedAt: true,
    lastLocationSource: true,
  })
  .extend(defineEngineFields('engineHours', engineHoursField));

export type BoatValues = z.infer<typeof boatFormSchema>;

const boatDetailsSchema = boatFields.omit({ engineHours: true, engineHoursReadAt: true });

type ReadingFields = RecordFields<'meterReadings'>;

function saveReadings(store: AppStore, readings: ReadingFields[]): Promise<void> {
  const records = readings.map((fields) => ({ id: store.services.ids.createId(), fields }));
  return saveRecords(store, 'meterReadings', records);
}

export async function createBoat(store: AppStore, id: string, values: BoatValues): Promise<void> {
  const readAt = getCorrectedTimeMs(store);
  const getHours = (number: EngineNumber) => values[`engineHours${number}`] ?? values.engineHours;
  const engineHours = getHours(1);
  await saveRecord(store, 'boats', id, { ...values, engineHours, engineHoursReadAt: readAt });
  const readings = listEngineNumbers(values.engineCount)
    .map((engineNumber) => ({ engineNumber, hours: getHours(engineNumber) }))
    .filter(({ hours }) => hours !== engineHours)
    .map((reading) => ({ ...reading, boatId: id, readAt, isNewEngine: true }));
  await saveReadings(store, readings);
}

/** The result follows the events of `engine`, also if another device's clock is slightly ahead. */
function getReadingTimeMs(store: AppStore, engine: EngineLog | undefined): number {
  const nowMs = getCorrectedTimeMs(store);
  const lastEvent = engine && findStepAt(engine.steps, nowMs + DAY_MS)?.event;
  return Math.max(nowMs, (lastEvent?.timeMs ?? 0) + 1);
}

/**
 * Resolves to a reading for each engine that the user added or whose hours they changed, or to null
 * if they want to correct one first.
 */
export async function confirmTypedReadings(
  store: AppStore,
  boat: Boat,
  { values, initialValues }: FormEdit<BoatValues>,
): Promise<ReadingFields[] | null> {
  const engines = getEngines(store, boat);
  const readings: ReadingFields[] = [];
  for (const engineNumber of listEngineNumbers(values.engineCount)) {
    const engine = engines[engineNumber - 1];
    const name = `engineHours${engineNumber}` as const;
    const hours = values[name] ?? initialValues[name] ?? values.engineHours;
    if (engine && hours === (initialValues[name] ?? initialValues.engineHours)) continue;

    const kind = engine ? await classifyTypedHours(store, engine, hours) : 'newEngine';
    if (kind === 'cancelled') return null;
    readings.push({
      boatId: boat.id,
      engineNumber,
      readAt: getReadingTimeMs(store, engine),
      hours,
      oldMeterHours: kind === 'newMeter' ? engine?.meterHours : undefined,
      isNewEngine: kind === 'newEngine' || undefined,
    });
  }
  return readings;
}

/** A reading supersedes the earlier trips, including any that have not synchronized yet. */
export async function updateBoat(
  store: AppStore,
  boat: Boat,
  { values, initialValues }: FormEdit<BoatValues>,
  readings: ReadingFields[] = [],
): Promise<void> {
  if (isRecordDeleted(store, 'boats', boat.id)) {
    // Its photo and the entries that its hours included were deleted with it.
    const photoId = values.photoId === boat.photoId ? undefined : values.photoId;
    return createBoat(store, boat.id, { ...boat, ...values, photoId });
  }
  await saveReadings(store, readings);
  const details = boatDetailsSchema.parse(values);
  await saveChangedFields(store, 'boats', boat, { values: details, initialValues });
}

/** Records the present hours as a typed reading, which supersedes the conflicts before it. */
export function confirmPresentHours(
  store: AppStore,
  boatId: string,
  engine: EngineLog,
): Promise<void> {
  const { number: engineNumber, meterHours: hours } = engine;
  const readAt = getReadingTimeMs(store, engine);
  return saveReadings(store, [{ boatId, engineNumber, readAt, hours }]);
}

export type BoatEntryCollection = 'meterReadings' | 'fuelPurchases' | 'expenses';

/** Saves the editor of a stored record, or of a new one for which `recordOrId` is the id. */
export async function saveBoatEntry<Name extends BoatEntryCollection | 'papers'>(
  store: AppStore,
  collection: Name,
  recordOrId: LiveRecord<Name> | string,
  edit: FormEdit<RecordFields<Name> & { boatId?: string }>,
): Promise<void> {
  const { values } = edit;
  if (values.boatId) assertParentNotDeleted(store, 'boats', values.boatId);
  if (typeof recordOrId === 'string') await saveRecord(store, collection, recordOrId, values);
  else await saveChangedFields(store, collection, recordOrId, edit);
}

export function setBoatLocation(
  store: AppStore,
  id: string,
  position: Position,
  source: Boat['lastLocationSource'],
): Promise<void> {
  return updateRecord(store, 'boats', id, {
    lastLat: position.lat,
    lastLon: position.lon,
    lastLocatedAt: store.services.clock.getTimeMs(),
    lastLocationSource: source,
  });
}
