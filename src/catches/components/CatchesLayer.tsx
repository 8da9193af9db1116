import type { Catch } from '@domain/records/collections';
import { formatDate } from '@domain/time/timeText';
import { joinText } from '@/conditions/calculations/conditionsText';
import { ClusteredMarkers } from '@/map/components/ClusteredMarkers';
import { useServices } from '@/services/ServicesContext';
import { useRecords } from '@/store/useRecords';
import { useUnits } from '@/ui/hooks/useUnits';
import { openCatch } from '../catchRoutes';
import { describeSize } from '../catchText';
import { formatCatchTime, getCatchDate } from '../catchTimes';

export function CatchMarkers({ catches }: { catches: readonly Catch[] }) {
  const { clock } = useServices();
  const { units } = useUnits();
  const phoneTimeZone = clock.getTimeZone();
  return (
    <ClusteredMarkers<Catch>
      items={catches}
      color="catches"
      pluralName="catches"
      describeItem={(catchRecord) => ({
        label: joinText([catchRecord.species, catchRecord.isPersonalBest && 'personal best'], ', '),
        subtitle: joinText([
          describeSize(catchRecord, units),
          `${formatDate(getCatchDate(catchRecord))}, ${formatCatchTime(catchRecord, phoneTimeZone)}`,
        ]),
        icon: catchRecord.isPersonalBest ? 'trophy' : 'fish',
        color: catchRecord.isPersonalBest ? 'personalBests' : undefined,
      })}
      getClusterColor={(members) =>
        members.some(({ isPersonalBest }) => isPersonalBest) ? 'personalBests' : undefined
      }
      onPressItem={openCatch}
    />
  );
}

export function CatchesLayer() {
  return <CatchMarkers catches={useRecords('catches')} />;
}
