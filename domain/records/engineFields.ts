import { z } from 'zod';

export const ENGINE_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8] as const;

export type EngineNumber = (typeof ENGINE_NUMBERS)[number];

export type EngineFieldName<Name extends string> = `${Name}${EngineNumber}`;

export const engineNumberField = z.int().min(1).max(ENGINE_NUMBERS.length);

/**
 * Returns one optional field per engine, such as `endHours1` to `endHours8`. Unlike the elements of
 * a list, they merge separately, so edits of different engines on two devices are both kept.
 */
export function defineEngineFields<Name extends string, Field extends z.ZodType>(
  name: Name,
  field: Field,
) {
  const entries = ENGINE_NUMBERS.map((number) => [`${name}${number}`, field.optional()]);
  return Object.fromEntries(entries) as Record<EngineFieldName<Name>, z.ZodOptional<Field>>;
}
