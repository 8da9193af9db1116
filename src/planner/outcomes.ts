import type { PlanEntry } from '@domain/records/collections';
import { planFields } from '@domain/records/plans';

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
