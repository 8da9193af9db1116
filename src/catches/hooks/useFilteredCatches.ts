import { useDeferredValue, useMemo, useState } from 'react';
import type { Catch } from '@domain/records/collections';
import { formatNumber } from '@domain/text/numberText';
import { useRecords } from '@/store/useRecords';
import { filterCatches, formatCatchCount, type CatchFilter } from '../catchLog';

export function useFilteredCatches(
  createInitialFilter?: (catches: readonly Catch[]) => CatchFilter,
) {
  const catches = useRecords('catches');
  const spots = useRecords('spots');
  const [filter, setFilter] = useState(() => createInitialFilter?.(catches) ?? {});
  // Typed text appears before a long log is searched for it.
  const appliedFilter = useDeferredValue(filter);
  const matches = useMemo(
    () => filterCatches(catches, appliedFilter, spots),
    [catches, appliedFilter, spots],
  );
  const totalText = formatCatchCount(catches.length);
  const countText =
    matches.length < catches.length ? `${formatNumber(matches.length)} of ${totalText}` : totalText;
  return { matches, filter, appliedFilter, setFilter, countText, hasCatches: catches.length > 0 };
}
