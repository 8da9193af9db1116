import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';
import { latField, lonField } from '@domain/records/fields';

// `z.coerce.number()` would read an empty parameter as 0.
export const numberParam = z.string().trim().min(1).transform(Number);

export const latParam = numberParam.pipe(latField);
export const lonParam = numberParam.pipe(lonField);

/** Returns the route's parameters, or null if they do not satisfy `schema`. */
export function useRouteParams<Params>(schema: z.ZodType<Params>): Params | null {
  return schema.safeParse(useLocalSearchParams()).data ?? null;
}
