import { StyleSheet } from 'react-native';
import { useAppStore } from '@/store/StoreContext';
import { useRecords } from '@/store/useRecords';
import { Button } from '@/ui/Button';
import { FloatingCard } from '@/ui/Floating';
import { useAction } from '@/ui/hooks/useAction';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { MAX_FIXED_TEXT_SCALE } from '@/ui/theme';
import { clearSpotFilter, useFilteredSpots } from '../spotFilter';
import { formatSpotCount } from '../spotList';

/** Says over the map that the filter hides spots, which would otherwise seem to be lost. */
export function SpotFilterNotice() {
  const store = useAppStore();
  const spots = useRecords('spots');
  const shownCount = useFilteredSpots(spots).length;
  const clear = useAction('Couldn’t clear the filter', () => clearSpotFilter(store));

  if (shownCount === spots.length) return null;
  return (
    <FloatingCard style={styles.card}>
      <Icon name="filter-variant" size={20} color="spots" />
      <Text variant="label" maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE} style={styles.count}>
        {formatSpotCount(shownCount, spots.length)}
      </Text>
      <Button
        label="Show All"
        variant="plain"
        maxTextScale={MAX_FIXED_TEXT_SCALE}
        onPress={clear.runAction}
      />
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 0,
    paddingLeft: 12,
    paddingRight: 6,
  },
  count: { flexShrink: 1 },
});
