import { z } from 'zod';
import { idField, latField, lonField, nameField, noteField, timeField } from './fields';
import { spotFields } from './spots';

/** The editor adds no more photos than this. */
export const MAX_CATCH_PHOTO_COUNT = 5;

// A merge keeps the photos that several phones added concurrently.
const MAX_MERGED_PHOTO_COUNT = 3 * MAX_CATCH_PHOTO_COUNT;

/** The conditions that a snapshot records and that the user can also enter. */
export const readingFields = z.object({
  tideStage: z.enum(['rising', 'falling', 'high', 'low']).optional(),
  sstF: z.number().min(20).max(115).optional(),
  waveHeightFt: z.number().min(0).max(120).optional(),
  windKt: z.number().min(0).max(250).optional(),
  windFromDeg: z.number().min(0).max(360).optional(),
  pressureHpa: z.number().min(850).max(1100).optional(),
  depthFt: spotFields.shape.depthFt,
});

export type Readings = z.infer<typeof readingFields>;

export const READING_NAMES = readingFields.keyof().options;

export const catchFields = z.object({
  species: nameField,
  weightLb: z.number().min(0.01).max(2000).optional(),
  lengthIn: z.number().min(0.5).max(200).optional(),
  caughtAt: timeField,
  lat: latField,
  lon: lonField,
  spotId: idField.optional(),
  bait: nameField.optional(),
  technique: nameField.optional(),
  notes: noteField.optional(),
  disposition: z.enum(['kept', 'released']).optional(),
  isPersonalBest: z.boolean(),
  photoIds: z.array(idField).max(MAX_MERGED_PHOTO_COUNT),
  // Only the user writes these. Each overrides the value in the snapshot.
  ...readingFields.shape,
});

/**
 * The conditions snapshot of a catch. It is a separate record because it is written automatically
 * and must not overwrite a user's edit. It applies only while `caughtAt`, `lat` and `lon` equal
 * those of the catch, which has one record for each time and position that it has had.
 */
export const catchConditionsFields = z.object({
  catchId: idField,
  caughtAt: timeField,
  lat: latField,
  lon: lonField,
  ...readingFields.shape,
  tideHeightFt: z.number().min(-30).max(70).optional(),
  /** True if the tide comes from the bundled constants and not from NOAA's predictions. */
  isTideComputed: z.boolean().optional(),
  moonPhase: nameField,
  solunarRating: z.int().min(1).max(4),
  /** True once a backfill has found no data for the values that are still missing. */
  isFinal: z.boolean().optional(),
});
