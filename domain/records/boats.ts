import { z } from 'zod';
import { defineEngineFields, ENGINE_NUMBERS, engineNumberField } from './engineFields';
import { engineHoursField, idField, latField, lonField, nameField, timeField } from './fields';

export const boatFields = z.object({
  name: nameField,
  make: nameField.optional(),
  model: nameField.optional(),
  year: z.int().min(1850).max(2100).optional(),
  lengthFt: z.number().min(4).max(500).optional(),
  hullId: nameField.optional(),
  registration: nameField.optional(),
  engineMake: nameField.optional(),
  engineModel: nameField.optional(),
  engineHp: z.number().min(0.1).max(10_000).optional(),
  engineCount: z.int().min(0).max(ENGINE_NUMBERS.length),
  ...defineEngineFields('engineName', nameField),
  fuelCapacityGal: z.number().min(0.1).max(50_000).optional(),
  /** The boat's first meter reading. Current hours are derived from it and the later entries. */
  engineHours: engineHoursField,
  engineHoursReadAt: timeField,
  /** The last position that the user set. A trip that ended later takes precedence. */
  lastLat: latField.optional(),
  lastLon: lonField.optional(),
  lastLocatedAt: timeField.optional(),
  lastLocationSource: z.enum(['pin', 'gps']).optional(),
  photoId: idField.optional(),
});

/** A reading of one engine's hour meter that the user typed. */
export const meterReadingFields = z.object({
  boatId: idField,
  engineNumber: engineNumberField,
  readAt: timeField,
  hours: engineHoursField,
  /** Present if the meter was replaced: the last reading of the old one. */
  oldMeterHours: engineHoursField.optional(),
  /** Marks the first reading of an added engine, which does not share the boat's history. */
  isNewEngine: z.boolean().optional(),
});
