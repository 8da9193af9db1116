import type { Catch } from '@domain/records/collections';
import { joinText } from '@domain/text/joinText';
import { formatDate } from '@domain/time/timeText';
import type { MarkerLayer } from '@/map/hooks/useMarkerGroups';
import { useRecords } from '@/store/useRecords';
import { usePhoneTimeZone } from '@/ui/hooks/useNow';
import { useUnits } from '@/ui/hooks/useUnits';
import { openCatch } from '../catchRoutes';
import { formatCatchSize } from '../catchText';
import { formatCatchTime, getCatchDate, sortNewestFirst } from '../catchTimes';

const PERSONAL_BEST_GLYPH = { icon: 'trophy', color: 'personalBests' } as const;

export function useCatchMarkerLayer(isShown = true): MarkerLayer<Catch> {
  const catches = useRecords('catches');
  const { units } = useUnits();
  const phoneTimeZone = usePhoneTimeZone();
  return {
    items: isShown ? catches : undefined,
    icon: 'fish',
    color: 'catches',
    pluralName: 'catches',
    getItemAppearance: (catchRecord) => ({
      label: joinText([catchRecord.species, catchRecord.isPersonalBest && 'personal best'], ', '),
      subtitle: joinText([
        formatCatchSize(catchRecord, units),
        `${formatDate(getCatchDate(catchRecord))}, ${formatCatchTime(catchRecord, phoneTimeZone)}`,
      ]),
      ...(catchRecord.isPersonalBest && PERSONAL_BEST_GLYPH),
    }),
    getClusterColor: (members) =>
      members.some(({ isPersonalBest }) => isPersonalBest) ? 'personalBests' : undefined,
    sortItems: sortNewestFirst,
    onPressItem: openCatch,
  };
}
