import { useMemo, useState } from 'react';
import { formatNumber } from '@domain/text/numberText';
import { useRecords } from '@/store/useRecords';
import { filterCatches, formatCatchCount, type CatchFilter } from '../catchLog';

export function useFilteredCatches() {
  const catches = useRecords('catches');
  const spots = useRecords('spots');
  const [filter, setFilter] = useState<CatchFilter>({});
  const matches = useMemo(() => filterCatches(catches, filter, spots), [catches, filter, spots]);
  const totalText = formatCatchCount(catches.length);
  const countText =
    matches.length < catches.length ? `${formatNumber(matches.length)} of ${totalText}` : totalText;
  return { matches, filter, setFilter, countText, hasCatches: catches.length > 0 };
}
