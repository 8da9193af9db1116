import type { Wreck } from '@domain/wrecks';
import type { MarkerLayer } from '@/map/hooks/useMarkerGroups';
import { useOpenMapDetail } from '@/map/hooks/useOpenMapDetail';
import { useAppStore } from '@/store/StoreContext';
import { useUnits } from '@/ui/hooks/useUnits';
import { formatWreckAttributes, getWrecks } from './wrecks';

export const WRECK_GLYPH = { icon: 'sail-boat-sink', color: 'wrecks' } as const;

/** The catalog is not loaded until `isShown` is true. */
export function useWreckMarkerLayer(isShown: boolean): MarkerLayer<Wreck> {
  const store = useAppStore();
  const { units } = useUnits();
  const openMapDetail = useOpenMapDetail();
  return {
    items: isShown ? getWrecks(store) : undefined,
    ...WRECK_GLYPH,
    pluralName: 'wrecks',
    getItemAppearance: (wreck) => ({
      label: wreck.name ?? 'Unknown wreck',
      name: wreck.name,
      subtitle: formatWreckAttributes(wreck, units),
    }),
    onPressItem: ({ id, lat, lon }) => openMapDetail({ pathname: '/wreck', id, lat, lon }),
  };
}
