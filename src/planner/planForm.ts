import type { z } from 'zod';
import type { Catch, CatchConditions, PlanEntry, RecordFields } from '@domain/records/collections';
import { nameField } from '@domain/records/fields';
import { planFields } from '@domain/records/plans';
import { joinText } from '@domain/text/joinText';
import { formatDate, formatTime } from '@domain/time/timeText';
import { getLocationTimeZone } from '@domain/time/timeZones';
import { formatQuantity, type UnitSystem } from '@domain/units';
import { getCatchDate } from '@/catches/catchTimes';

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

export const COPIED_FIELD_NAMES = [
  'species',
  'spotId',
  'bait',
  'technique',
  'conditionsNote',
] as const;

type CopiedFields = Pick<RecordFields<'plans'>, (typeof COPIED_FIELD_NAMES)[number]>;

function formatSnapshot(snapshot: CatchConditions, units: UnitSystem): string {
  const { tideStage, sstF, waveHeightFt, windKt, moonPhase } = snapshot;
  const parts = [
    tideStage && `${tideStage} tide`,
    sstF !== undefined && `water ${formatQuantity('temperature', sstF, units)}`,
    waveHeightFt !== undefined && `waves ${formatQuantity('height', waveHeightFt, units)}`,
    windKt !== undefined && `wind ${formatQuantity('windSpeed', windKt, units)}`,
    moonPhase.toLowerCase(),
  ];
  return joinText(parts, ', ');
}

/** Returns text such as "Redfish on Jun 1, 2026 at 7:15 am: rising tide, full moon". */
export function formatCatchConditions(
  catchRecord: Catch,
  snapshot: CatchConditions | undefined,
  units: UnitSystem,
): string {
  const dateText = formatDate(getCatchDate(catchRecord));
  const timeText = formatTime(catchRecord.caughtAt, getLocationTimeZone(catchRecord));
  const subject = `${catchRecord.species} on ${dateText} at ${timeText}`;
  return joinText([subject, snapshot && formatSnapshot(snapshot, units)], ': ');
}

/**
 * The catch's bait and technique replace the plan's. Its species and spot only fill empty fields,
 * and `conditionsText` is appended, so the user's own notes are kept.
 */
export function mergeCatchIntoPlan(
  plan: CopiedFields,
  catchFields: Omit<CopiedFields, 'conditionsNote'>,
  conditionsText: string,
): CopiedFields {
  const note = plan.conditionsNote;
  return {
    species: plan.species ?? catchFields.species,
    spotId: plan.spotId ?? catchFields.spotId,
    bait: catchFields.bait ?? plan.bait,
    technique: catchFields.technique ?? plan.technique,
    conditionsNote: note?.includes(conditionsText) ? note : joinText([note, conditionsText], '\n'),
  };
}
