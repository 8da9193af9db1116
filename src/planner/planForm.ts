import type { z } from 'zod';
import { nameField } from '@domain/records/fields';
import { planFields } from '@domain/records/plans';

/** The form's `spotId` while the plan is for a position that is not yet a saved spot. */
export const NEW_SPOT_ID = 'new-spot';

export const planFormSchema = planFields.extend({ newSpotName: nameField.optional() });

export type PlanValues = z.infer<typeof planFormSchema>;
