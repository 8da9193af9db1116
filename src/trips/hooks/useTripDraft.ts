import { useWatch } from 'react-hook-form';
import type { EditorState } from '@/ui/forms/useEditor';
import type { TripValues } from '../tripForm';

/** Returns the form's present values, which are not yet validated. */
export function useTripDraft({ form }: EditorState<TripValues>): TripValues {
  const entries = Object.entries(useWatch({ control: form.control }));
  return Object.fromEntries(entries.filter(([, value]) => value !== null)) as TripValues;
}
