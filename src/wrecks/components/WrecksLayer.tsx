import { ClusteredMarkers } from '@/map/components/ClusteredMarkers';
import { useOpenMapDetail } from '@/map/hooks/useOpenMapDetail';
import { useAppStore } from '@/store/StoreContext';
import { useUnits } from '@/ui/hooks/useUnits';
import { getWrecks } from '../wreckCatalog';
import { summarizeWreck } from '../wreckText';

export function WrecksLayer() {
  const store = useAppStore();
  const { units } = useUnits();
  const openMapDetail = useOpenMapDetail();
  return (
    <ClusteredMarkers
      items={getWrecks(store)}
      color="wrecks"
      pluralName="wrecks"
      describeItem={(wreck) => ({
        label: wreck.name ?? 'Unknown wreck',
        subtitle: summarizeWreck(wreck, units),
        icon: 'sail-boat-sink',
      })}
      onPressItem={({ id, lat, lon }) => openMapDetail({ pathname: '/wreck', id, lat, lon })}
    />
  );
}
