import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { hasFuel } from '@domain/boats/fuelEfficiency';
import {
  countUnfueledTrips,
  createTripEntry,
  listEntriesSinceLastFill,
  type FuelLog,
} from '@domain/boats/fuelLog';
import type { Trip } from '@domain/records/collections';
import { ENGINE_NUMBERS } from '@domain/records/engineFields';
import { timeField } from '@domain/records/fields';
import { tripFields } from '@domain/records/trips';
import type { EditorState } from '@/ui/forms/useEditor';

const editableFields = tripFields
  .omit({ state: true, recordingDeviceId: true, fuelChecksum: true, createdAt: true })
  .extend({ endAt: timeField });

export type TripValues = z.infer<typeof editableFields>;

/** What identifies and orders a trip, also before it is saved. */
export type TripIdentity = Pick<Trip, 'id' | 'createdAt'>;

/** The shared pair of readings, and that of each engine. */
export const READING_FIELD_NAMES = (['', ...ENGINE_NUMBERS] as const).map(
  (suffix) => [`startHours${suffix}`, `endHours${suffix}`] as const,
);

export function createTripFormSchema(fuelLog: FuelLog, identity: TripIdentity) {
  function isFuelAnswerMissing(values: TripValues): boolean {
    if (!hasFuel(values) || values.fuelCoverage || values.fuelTripCount !== undefined) return false;
    const draft = createTripEntry({ ...values, ...identity }, []);
    return countUnfueledTrips(listEntriesSinceLastFill(fuelLog, draft)) > 0;
  }

  return editableFields
    .refine(({ startAt, endAt }) => endAt >= startAt, {
      path: ['endAt'],
      message: 'The trip can’t end before it starts',
    })
    .superRefine((values, context) => {
      for (const [startName, endName] of READING_FIELD_NAMES) {
        if ((values[endName] ?? Infinity) >= (values[startName] ?? 0)) continue;
        const message = 'End hours can’t be less than start hours';
        context.addIssue({ code: 'custom', path: [endName], message });
      }
    })
    .refine((values) => !isFuelAnswerMissing(values), { path: ['fuelCoverage'] });
}

/** Returns the form's present values, which are not yet validated. */
export function useTripDraft({ form }: EditorState<TripValues>): TripValues {
  const entries = Object.entries(useWatch({ control: form.control }));
  return Object.fromEntries(entries.filter(([, value]) => value !== null)) as TripValues;
}
