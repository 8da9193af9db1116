import { View } from 'react-native';
import { Icon } from '@/ui/Icon';
import type { ThemeColor } from '@/ui/theme';

type Props = { towardDeg: number; size: number; color?: ThemeColor };

/** Points where wind, waves or a current are going, with north up as on the map. */
export function DirectionArrow({ towardDeg, size, color = 'action' }: Props) {
  return (
    <View style={{ transform: [{ rotate: `${Math.round(towardDeg)}deg` }] }}>
      <Icon name="navigation" size={size} color={color} />
    </View>
  );
}
