import type { Wreck } from '@domain/wrecks';
import type { MarkerLayer } from '@/map/hooks/useMarkerGroups';
import { useOpenMapDetail } from '@/map/hooks/useOpenMapDetail';
import { useAppStore } from '@/store/StoreContext';
import { useUnits } from '@/ui/hooks/useUnits';
import { getWrecks } from './wreckCatalog';
import { summarizeWreck } from './wreckText';

/** The catalog is not loaded until `isShown` is true. */
export function useWreckMarkerLayer(isShown: boolean): MarkerLayer<Wreck> {
  const store = useAppStore();
  const { units } = useUnits();
  const openMapDetail = useOpenMapDetail();
  return {
    items: isShown ? getWrecks(store) : undefined,
    icon: 'sail-boat-sink',
    color: 'wrecks',
    pluralName: 'wrecks',
    describeItem: (wreck) => ({
      label: wreck.name ?? 'Unknown wreck',
      subtitle: summarizeWreck(wreck, units),
    }),
    onPressItem: ({ id, lat, lon }) => openMapDetail({ pathname: '/wreck', id, lat, lon }),
  };
}
