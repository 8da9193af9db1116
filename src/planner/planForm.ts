import type { z } from 'zod';
import type { PlanEntry } from '@domain/records/collections';
import { nameField } from '@domain/records/fields';
import { planFields } from '@domain/records/plans';

/** The form's `spotId` while the plan is for a position that is not yet a saved spot. */
export const NEW_SPOT_ID = 'new-spot';

export const planFormSchema = planFields.extend({ newSpotName: nameField.optional() });

export type PlanValues = z.infer<typeof planFormSchema>;

export type PlanOutcome = PlanEntry['outcome'];

export const OUTCOME_LABELS: Record<PlanOutcome, string> = {
  pending: 'Pending',
  success: 'Success',
  fail: 'No luck',
};

export const OUTCOME_OPTIONS = planFields.shape.outcome.options.map((value) => ({
  value,
  label: OUTCOME_LABELS[value],
}));
