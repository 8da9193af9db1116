import { createSearchKey, createSearchMatcher } from '@domain/text/searchText';

/** One choice of a segmented control or a picker. */
export type Option<Value> = { value: Value; label: string; subtitle?: string };

/** Keeps the options whose label or subtitle contains every word of `query`. */
export function filterOptions<Value>(
  options: readonly Option<Value>[],
  query: string,
): readonly Option<Value>[] {
  if (query === '') return options;
  const isMatch = createSearchMatcher(query);
  return options.filter(({ label, subtitle = '' }) => isMatch(createSearchKey(label + subtitle)));
}
