import { useGlobalSearchParams, usePathname } from 'expo-router';
import { selectionSchema, type SelectionParams } from './useSelectedPoint';

export type MapSelection = SelectionParams & { wreckId?: string };

/** Returns the position in the parameters of the open sheet, with its spot or wreck. */
export function useMapSelection(): MapSelection | undefined {
  const params = useGlobalSearchParams<{ id?: string }>();
  const isWreck = usePathname() === '/wreck';
  const selection = selectionSchema.safeParse(params).data;
  return selection && { ...selection, wreckId: isWreck ? params.id : undefined };
}
