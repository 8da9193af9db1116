import { useGlobalSearchParams, usePathname } from 'expo-router';
import { useMemo } from 'react';
import { z } from 'zod';
import { idField } from '@domain/records/fields';
import { useRecord } from '@/store/useRecords';
import { latParam, lonParam } from '@/ui/navigation/routeParams';

export const selectionSchema = z.object({
  lat: latParam,
  lon: lonParam,
  spotId: idField.optional(),
  /** The name of a searched place. */
  name: z.string().optional(),
});

export type SelectionParams = z.infer<typeof selectionSchema>;

export type MapSelection = SelectionParams & { wreckId?: string };

/** Returns the position in the parameters of the open sheet, with its spot or wreck. */
export function useMapSelection(): MapSelection | undefined {
  const params = useGlobalSearchParams<{ id?: string }>();
  const isWreck = usePathname() === '/wreck';
  const selection = selectionSchema.safeParse(params).data;
  return selection && { ...selection, wreckId: isWreck ? params.id : undefined };
}

/** A saved spot's position overrides the parameters, because the editor can move the spot. */
export function useSelectedPoint(params: SelectionParams) {
  const spot = useRecord('spots', params.spotId);
  const { lat, lon } = spot ?? params;
  const position = useMemo(() => ({ lat, lon }), [lat, lon]);
  return { position, spot };
}
