import { z } from 'zod';
import { formatNumber } from '@domain/text/numberText';
import { createSearchKey, createSearchMatcher } from '@domain/text/searchText';
import type { Field } from './useField';

const MAX_SUGGESTION_COUNT = 8;

/** Explains why the field's schema would reject its value. */
export function formatTextRule(label: string, { value, valueSchema }: Field<string>): string {
  if (value === undefined) return `${label} is required`;
  const maxLength = valueSchema instanceof z.ZodString ? valueSchema.maxLength : null;
  return maxLength !== null && value.length > maxLength
    ? `${label} must be ${formatNumber(maxLength)} characters or fewer`
    : `${label} isn’t valid`;
}

export function filterSuggestions(suggestions: readonly string[], text = ''): string[] {
  const isMatch = createSearchMatcher(text);
  return suggestions
    .filter((suggestion) => suggestion !== text && isMatch(createSearchKey(suggestion)))
    .slice(0, MAX_SUGGESTION_COUNT);
}
