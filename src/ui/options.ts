import { createSearchKey, createSearchMatcher } from '@domain/text/searchText';

/** One choice of a segmented control or a picker. */
export type Option<Value> = {
  value: Value;
  label: string;
  subtitle?: string;
  /** Searchable but not shown, such as "NC". */
  abbreviations?: readonly string[];
};

/** Keeps the options that `query` abbreviates or, if there are none, that contain its every word. */
export function filterOptions<Value>(
  options: readonly Option<Value>[],
  query: string,
): readonly Option<Value>[] {
  if (query === '') return options;
  const queryKey = createSearchKey(query);
  const abbreviatedOptions = options.filter(({ abbreviations }) =>
    abbreviations?.map(createSearchKey).includes(queryKey),
  );
  if (abbreviatedOptions.length > 0) return abbreviatedOptions;

  const isMatch = createSearchMatcher(query);
  return options.filter(({ label, subtitle = '', abbreviations = [] }) =>
    isMatch(createSearchKey(label + subtitle + abbreviations.join())),
  );
}
