import type { ListRenderItemInfo } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Catch } from '@domain/records/collections';
import { formatDay } from '@domain/time/timeText';
import { useToday } from '@/ui/hooks/useToday';
import { IconDisc } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { ListHeading } from '@/ui/List';
import { Pressable } from '@/ui/Pressable';
import { RecordList } from '@/ui/RecordList';
import { SearchField } from '@/ui/SearchField';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { PRESSED_OPACITY } from '@/ui/theme/metrics';
import { findDayAtIndex, formatCatchCount, listLogPages } from '../catchLog';
import { openNewCatch } from '../catchRoutes';
import { useFilteredCatches } from '../hooks/useFilteredCatches';
import { CatchFilterBar } from './CatchFilterBar';
import { CatchRow } from './CatchRow';
import { NoCatches, NoMatchingCatches } from './NoCatches';

const PRELOAD_SCREEN_COUNT = 3;

const LINKS = [
  { label: 'Catch Map', icon: 'map', color: 'catches', href: '/catches/map' },
  { label: 'Personal Bests', icon: 'trophy', color: 'personalBests', href: '/catches/bests' },
  { label: 'What Works', icon: 'chart-bar', color: 'catches', href: '/catches/insights' },
  { label: 'Season Totals', icon: 'tally-mark-5', color: 'catches', href: '/catches/totals' },
  { label: 'Add from Photos', icon: 'image-plus', color: 'action', href: '/catches/from-photos' },
] as const;

function CatchLinks() {
  return (
    <View style={styles.links}>
      {LINKS.map(({ label, icon, color, href }) => (
        <Pressable
          key={href}
          role="button"
          aria-label={label}
          onPress={() => router.navigate(href)}
          style={({ pressed }) => [styles.link, pressed && { opacity: PRESSED_OPACITY }]}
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

type ListProps = { catches: readonly Catch[]; hasLinks: boolean; emptyState: ReactElement };

function CatchList({ catches, hasLinks, emptyState }: ListProps) {
  const today = useToday();
  const [pageCount, setPageCount] = useState(1);
  const rows = useMemo(() => listLogPages(catches, pageCount), [catches, pageCount]);

  function renderCatch({ item, index }: ListRenderItemInfo<Catch>) {
    const day = findDayAtIndex(rows, index);
    return (
      <>
        {day && (
          <ListHeading
            title={`${formatDay(day.date, today)} · ${formatCatchCount(day.catchCount)}`}
          />
        )}
        <CatchRow catchRecord={item} />
      </>
    );
  }

  return (
    <RecordList
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={renderCatch}
      onEndReached={() => rows.length < catches.length && setPageCount(pageCount + 1)}
      onEndReachedThreshold={PRELOAD_SCREEN_COUNT}
      ListHeaderComponent={hasLinks ? CatchLinks : undefined}
      ListEmptyComponent={emptyState}
    />
  );
}

export function CatchLogScreen() {
  const { matches, filter, appliedFilter, setFilter, countText, hasCatches } = useFilteredCatches();
  const toolbar = (
    <>
      <SearchField
        label="Search catches"
        placeholder="Species, bait, spot or notes"
        value={filter.query ?? ''}
        onChange={(query) => setFilter({ ...filter, query })}
      />
      <CatchFilterBar filter={filter} onChange={setFilter} />
    </>
  );
  return (
    <Sheet
      title="Catch Log"
      subtitle={hasCatches ? countText : undefined}
      left={hasCatches && <IconButton icon="plus" label="Add Catch" onPress={openNewCatch} />}
      toolbar={hasCatches && toolbar}
    >
      <CatchList
        // A new filter starts at the top of the list.
        key={JSON.stringify(appliedFilter)}
        catches={matches}
        hasLinks={!Object.values(appliedFilter).some(Boolean)}
        emptyState={
          hasCatches ? <NoMatchingCatches onClearFilters={() => setFilter({})} /> : <NoCatches />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 12,
    paddingHorizontal: 8,
    paddingTop: 12,
  },
  link: { flexGrow: 1, minWidth: 64, alignItems: 'center', gap: 4 },
});
