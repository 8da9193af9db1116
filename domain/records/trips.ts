import { z } from 'zod';
import { defineEngineFields } from './engineFields';
import { engineHoursField, idField, latField, lonField, noteField, timeField } from './fields';
import { fuelAnswerFields } from './ledger';

export const MAX_TRIP_DISTANCE_NM = 20_000;

const distanceField = z.number().min(0).max(MAX_TRIP_DISTANCE_NM);

export const tripFields = z.object({
  boatId: idField,
  state: z.enum(['active', 'ended']),
  startAt: timeField,
  endAt: timeField.optional(),
  startHours: engineHoursField.optional(),
  endHours: engineHoursField.optional(),
  ...defineEngineFields('startHours', engineHoursField),
  ...defineEngineFields('endHours', engineHoursField),
  distanceNm: distanceField.optional(),
  fuelGal: z.number().min(0).max(50_000).optional(),
  /** Price per US gallon. */
  fuelPrice: z.number().min(0).max(1000).optional(),
  /** The trips that burned `fuelGal`. Absent means this trip only. */
  fuelCoverage: z.enum(['trip', 'sinceLastFill']).optional(),
  ...fuelAnswerFields.shape,
  isPartialFill: z.boolean().optional(),
  notes: noteField.optional(),
  /** The only device that appends track points. Absent for a trip entered manually. */
  recordingDeviceId: idField.optional(),
  endLat: latField.optional(),
  endLon: lonField.optional(),
  /** The time of the last point of a trimmed track. The later points stay stored. */
  trackEndAt: timeField.optional(),
  createdAt: timeField,
});

/** The record id is the trip id. `encodedPoints` is loaded on demand, not at startup. */
export const trackFields = z.object({
  tripId: idField,
  pointCount: z.int().min(0).max(1_000_000),
  /** The measured distance. A trip's own `distanceNm` takes precedence. */
  distanceNm: distanceField.optional(),
  encodedPoints: z.string().max(900_000),
});
