import { useServices } from '@/services/ServicesContext';
import { useLocalState } from '@/store/localState';
import { useTheme } from '@/ui/theme';
import { listOutlinePoints } from '../areaBounds';
import { areasState } from '../offlineAreas';

const LINE_WIDTH = 2;

/** Outlines every saved area. Render it inside a `ThemedMap`. */
export function AreaOutlines() {
  const { Polyline } = useServices().map;
  const { colors } = useTheme();
  return useLocalState(areasState).map(({ id, bounds }) => (
    <Polyline
      key={id}
      points={listOutlinePoints(bounds)}
      color={colors.secondaryText}
      width={LINE_WIDTH}
    />
  ));
}
