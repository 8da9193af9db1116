import { z } from 'zod';
import { idField, latField, lonField, nameField, noteField, timeField } from './fields';

export const MAX_WAYPOINT_COUNT = 20;

/** A planned round trip. The boat returns through the same waypoints. */
export const runFields = z.object({
  /** Kept when the boat is deleted. */
  boatId: idField.optional(),
  dockName: nameField,
  dockLat: latField,
  dockLon: lonField,
  waypoints: z.array(z.object({ lat: latField, lon: lonField })).max(MAX_WAYPOINT_COUNT),
  destinationName: nameField,
  destinationLat: latField,
  destinationLon: lonField,
  departAt: timeField,
  /** The time of arrival back at the dock. */
  returnAt: timeField,
  cruiseSpeedKt: z.number().min(1).max(100),
  nmPerGal: z.number().min(0.05).max(100).optional(),
  /** The fuel for the time at the destination. */
  fishingFuelGal: z.number().min(0).max(50_000).optional(),
});

/** The record id is the run id. */
export const floatPlanFields = z.object({
  runId: idField,
  skipperName: nameField,
  skipperPhone: nameField.optional(),
  /** Includes the skipper. */
  personCount: z.int().min(1).max(200),
  crew: noteField.optional(),
  boatDescription: noteField.optional(),
  safetyGear: noteField.optional(),
  vehicle: noteField.optional(),
  rescuePhone: nameField.optional(),
  /** The time from the run's `returnAt` until the boat is overdue. */
  overdueDelayHours: z.number().min(0.25).max(24),
  /** The return time in the text that was sent. Absent before sending and after the check-in. */
  checkInAt: timeField.optional(),
  /** Identifies the boat, route and times in the text that was sent. */
  runChecksum: z.int().min(0).max(0xffffffff).optional(),
});
