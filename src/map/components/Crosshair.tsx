import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '@/ui/theme';

/** Marks the center of its parent. */
export function Crosshair() {
  const { colors } = useTheme();
  const shape = (
    <>
      <Circle r={16} />
      <Circle r={0.5} />
      <Path d="M0 -28V-9M0 9V28M-28 0H-9M9 0H28" />
    </>
  );

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <Svg width={64} height={64} viewBox="-32 -32 64 64" fill="none" strokeLinecap="round">
        <G stroke={colors.onAccent} strokeWidth={6}>
          {shape}
        </G>
        <G stroke={colors.action} strokeWidth={3}>
          {shape}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
