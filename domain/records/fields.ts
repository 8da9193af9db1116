import { z } from 'zod';

const MAX_TIME_MS = Date.UTC(9999, 0, 1);

export const idField = z.string().regex(/^[A-Za-z0-9_-]{1,128}$/);
export const latField = z.number().min(-90).max(90);
export const lonField = z.number().min(-180).max(180);

/** Milliseconds since the Unix epoch. */
export const timeField = z.int().min(0).max(MAX_TIME_MS);

/** A calendar date with no time zone, as YYYY-MM-DD. */
export const dateField = z.string().regex(/^[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])$/);

export const nameField = z.string().min(1).max(60);
export const noteField = z.string().min(1).max(4000);
export const engineHoursField = z.number().min(0).max(100_000);
