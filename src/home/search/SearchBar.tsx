import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { FloatingCard } from '@/ui/Floating';
import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import { MAX_FIXED_TEXT_SCALE, MIN_TARGET_SIZE, PRESSED_OPACITY } from '@/ui/theme';

export const SEARCH_PLACEHOLDER = 'Places, spots or coordinates';

/** Looks like a search field over the map, and opens the search screen. */
export function SearchBar() {
  return (
    <Pressable
      role="button"
      aria-label={`Search: ${SEARCH_PLACEHOLDER}`}
      onPress={() => router.navigate('/search')}
      style={({ pressed }) => pressed && { opacity: PRESSED_OPACITY }}
    >
      <FloatingCard style={styles.bar}>
        <Icon name="magnify" size={22} color="secondaryText" />
        <Text
          color="secondaryText"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
          style={styles.placeholder}
        >
          {SEARCH_PLACEHOLDER}
        </Text>
      </FloatingCard>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  placeholder: { flex: 1 },
});
