import { z } from 'zod';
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
  engineCount: z.int().min(0).max(8),
  fuelCapacityGal: z.number().min(0.1).max(50_000).optional(),
  /** The last meter reading that the user typed. Current hours are derived from it and the trips. */
  engineHours: engineHoursField,
  engineHoursReadAt: timeField,
  /** The last position that the user set. A trip that ended later takes precedence. */
  lastLat: latField.optional(),
  lastLon: lonField.optional(),
  lastLocatedAt: timeField.optional(),
  lastLocationSource: z.enum(['pin', 'gps']).optional(),
  photoId: idField.optional(),
});
