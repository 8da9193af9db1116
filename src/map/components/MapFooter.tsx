import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useUnits } from '@/ui/hooks/useUnits';
import { useTheme } from '@/ui/theme';
import { useMapRegion } from '../hooks/useMapRegion';
import { calculateScaleBar } from '../scaleBar';
import { HaloText } from './MapLabels';

/** Also that of Google's logo, which its terms require to stay visible at the left. */
export const MAP_FOOTER_HEIGHT = 32;

const WIDTH = 250;
const RIGHT_X = WIDTH - 2;

const CREDIT = '© OpenStreetMap contributors, GeoNames';
const CREDIT_HEIGHT = 13;

function useFooterTextStyle() {
  const { colors } = useTheme();
  return { color: colors.text, haloColor: colors.onAccent, textAnchor: 'end' } as const;
}

/** Credits the bundled coastline and names, at the right edge of its parent. */
export function MapCredit({ bottom }: { bottom: number }) {
  const textStyle = useFooterTextStyle();
  return (
    <View accessible role="img" aria-label={CREDIT} style={[styles.corner, { bottom }]}>
      <Svg width={WIDTH} height={CREDIT_HEIGHT}>
        <HaloText {...textStyle} text={CREDIT} x={RIGHT_X} y={9} fontSize={9} />
      </Svg>
    </View>
  );
}

function ScaleBar({ bottom }: { bottom: number }) {
  const textStyle = useFooterTextStyle();
  const { width: mapWidth } = useWindowDimensions();
  const { label, width } = calculateScaleBar(useMapRegion(), mapWidth, useUnits().units);
  const path = `M${RIGHT_X} 10v5h${-width}v-5`;
  return (
    <View accessible role="img" aria-label={`Scale, ${label}`} style={[styles.corner, { bottom }]}>
      <Svg width={WIDTH} height={MAP_FOOTER_HEIGHT - CREDIT_HEIGHT}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={path} stroke={textStyle.haloColor} strokeWidth={4} strokeOpacity={0.85} />
          <Path d={path} stroke={textStyle.color} strokeWidth={1.5} />
        </G>
        <HaloText {...textStyle} text={label} x={RIGHT_X - width - 6} y={16} fontSize={12} />
      </Svg>
    </View>
  );
}

/** The scale bar and the credit of a map as wide as the window, just below their parent. */
export function MapFooter() {
  return (
    <>
      <ScaleBar bottom={CREDIT_HEIGHT - MAP_FOOTER_HEIGHT} />
      <MapCredit bottom={-MAP_FOOTER_HEIGHT} />
    </>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: 0, pointerEvents: 'none' },
});
