import { z } from 'zod';
import { observationSchema } from '@domain/maintenance/serviceReminders';
import { defineLocalState } from '@/store/localState';

const logEntrySchema = z.object({
  /** The notification's id. */
  id: z.string(),
  kind: z.enum(['dueSoon', 'overdue']),
  observation: observationSchema,
  /** The reminder counts as delivered from this time on. */
  timeMs: z.number(),
  isLocal: z.boolean(),
});

export type ReminderLogEntry = z.infer<typeof logEntrySchema>;

/** The scheduled and delivered reminders of the current service cycles on this device. */
export const reminderLogState = defineLocalState({
  name: 'serviceReminderLog',
  scope: 'user',
  schema: z.array(logEntrySchema),
  defaultValue: [],
});
