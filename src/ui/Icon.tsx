import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getDiscColors, useTheme, type DiscColor, type ThemeColor } from './theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap | 'powerboat';

// The icon font has no powerboat. This is a center console with a T-top and an outboard.
const POWERBOAT_PATH =
  'M4.4 13.6 23.6 11.2C22.6 15.4 19.8 18.6 15.6 18.6H5.2Z M7 5H16.4V6.7H7Z M8.6 6.7H10V12.3L8.6 12.5Z M12.6 6.7H14L14.5 8.9H15.6L16.8 11.4 11.4 12.1V9.6L13 8.9Z M0.5 10.6H3.8V14H3.2V19.4H1.6V14H0.5Z';

type Props = { name: IconName; size?: number; color?: ThemeColor };

type DiscProps = Omit<Props, 'color'> & { color?: DiscColor };

/** Until the font has loaded, icons are blank, and a marker's bitmap would stay so. */
export function useIsIconFontLoading(): boolean {
  const [isLoaded, error] = useFonts(MaterialCommunityIcons.font);
  return !isLoaded && !error;
}

function renderGlyph(name: IconName, size: number, hexColor: string) {
  if (name === 'powerboat') {
    return (
      <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
        <Path d={POWERBOAT_PATH} fill={hexColor} />
      </Svg>
    );
  }
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={hexColor} />;
}

/** Hidden from screen readers: the control that contains it carries the label. */
export function Icon({ name, size = 24, color = 'text' }: Props) {
  return renderGlyph(name, size, useTheme().colors[color]);
}

/** An icon that is readable on a surface of `color`. */
export function DiscGlyph({ name, size = 24, color = 'action' }: DiscProps) {
  return renderGlyph(name, size, getDiscColors(useTheme(), color).glyph);
}

export function IconDisc({ name, size = 32, color = 'action' }: DiscProps) {
  const theme = useTheme();
  const { fill, glyph } = getDiscColors(theme, color);
  const appearance = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: fill,
    // These two can equal the background.
    borderWidth: color === 'white' || color === 'black' ? 1 : 0,
    borderColor: theme.colors.tertiaryText,
  };
  return (
    <View style={[styles.disc, appearance]}>
      {renderGlyph(name, Math.round(size * 0.6), glyph)}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
});
