import { z } from 'zod';
import { idField, latField, lonField, nameField, timeField } from '@domain/records/fields';
import type { AppStore } from '@/store/appStore';
import { defineLocalState, getLocalState, setLocalState, useLocalState } from '@/store/localState';
import { PART_IDS } from './areaParts';

const partSchema = z.object({
  id: z.enum(PART_IDS),
  /** The number of files that the part consists of. */
  fileCount: z.int(),
  /** Those that are on the device, whatever their age. */
  savedCount: z.int(),
  /** Those that the latest download brought up to date. */
  updatedCount: z.int(),
  sizeBytes: z.int(),
});

export const areaSchema = z.object({
  id: idField,
  name: nameField,
  bounds: z.object({ south: latField, west: lonField, north: latField, east: z.number() }),
  /** Empty until the first download begins. Omits the parts that do not exist in the area. */
  parts: z.array(partSchema),
  /** That of the oldest forecast tile. */
  fetchedAt: timeField.optional(),
  /** Set until the download ends, so that it continues after a restart. */
  download: z.object({ id: idField, failedAttemptCount: z.int() }).optional(),
  isCancelled: z.boolean(),
  /** When the latest download was requested. Absent in an area saved by release 1.0. */
  requestedAt: timeField.optional(),
  /** The planned run whose route the area follows, and which keeps it refreshed. */
  runId: idField.optional(),
});

export type OfflineArea = z.infer<typeof areaSchema>;
export type AreaPart = z.infer<typeof partSchema>;
export type AreaContents = Pick<OfflineArea, 'parts' | 'fetchedAt'>;

/** Newest first. An area describes the files of one device, so it is not a synchronized record. */
export const areasState = defineLocalState({
  name: 'offlineAreas',
  scope: 'user',
  schema: z.array(areaSchema),
  defaultValue: [],
});

export function getAreas(store: AppStore): OfflineArea[] {
  return getLocalState(store, areasState);
}

export function useArea(id: string): OfflineArea | undefined {
  return useLocalState(areasState).find((area) => area.id === id);
}

/** `isTarget` is evaluated after every earlier write has completed. */
export function patchAreas(
  store: AppStore,
  isTarget: (area: OfflineArea) => boolean,
  patch: Partial<OfflineArea>,
): Promise<void> {
  return setLocalState(store, areasState, (areas) =>
    areas.map((area) => (isTarget(area) ? { ...area, ...patch } : area)),
  );
}
