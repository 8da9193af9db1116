import { router, type Href } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { IconDisc, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { PRESSED_OPACITY, useIsLargeText, type ThemeColor } from './theme';

export type ScreenLink = { label: string; icon: IconName; color: ThemeColor; href: Href };

/** The screens behind an overview, side by side. A label's last word is on a line of its own. */
export function LinkBar({ links }: { links: readonly ScreenLink[] }) {
  const minWidth = useIsLargeText() ? '33%' : 64;
  return (
    <View style={styles.bar}>
      {links.map(({ label, icon, color, href }) => (
        <Pressable
          key={label}
          role="button"
          aria-label={label}
          onPress={() => router.navigate(href)}
          style={({ pressed }) => [
            styles.link,
            { minWidth },
            pressed && { opacity: PRESSED_OPACITY },
          ]}
        >
          <IconDisc name={icon} color={color} size={40} />
          <Text variant="axis" color="text" align="center">
            {label.replace(/ (\w+)$/, '\n$1')}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12, marginHorizontal: -8 },
  link: { flexGrow: 1, alignItems: 'center', gap: 4 },
});
