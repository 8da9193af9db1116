import { StyleSheet, View } from 'react-native';
import { joinText } from '@domain/text/joinText';
import { formatCount } from '@domain/text/numberText';
import { formatDate } from '@domain/time/timeText';
import { useRecords } from '@/store/useRecords';
import { useUnits } from '@/ui/hooks/useUnits';
import { IconDisc } from '@/ui/Icon';
import { NoRecords, RecordList } from '@/ui/List';
import { Pressable } from '@/ui/Pressable';
import { useBodyStyle } from '@/ui/ScrollBody';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { CARD_RADIUS, PRESSED_OPACITY, SCREEN_MARGIN, useTheme } from '@/ui/theme';
import { openCatch, openNewCatch } from '../catchRoutes';
import { formatCatchSize } from '../catchText';
import { getCatchDate } from '../catchTimes';
import { calculatePersonalBests, listBestCatches, type BestCatch } from '../personalBests';
import { CatchImage, useLeadPhotoId } from './CatchImage';

const TILE_MARGIN = 6;

function BestTile({ speciesName, catchRecord, measurements }: BestCatch) {
  const { colors } = useTheme();
  const { units, formatQuantity } = useUnits();
  const photoId = useLeadPhotoId(catchRecord);
  const { isPersonalBest } = catchRecord;
  const sizeText = formatCatchSize(catchRecord, units);
  const dateText = formatDate(getCatchDate(catchRecord));
  const rankText = joinText(measurements.map(({ label }) => label));
  const recordTexts = measurements.map(
    ({ label, quantity, field }) =>
      `${label} ${speciesName}, ${formatQuantity(quantity, catchRecord[field])}`,
  );
  const nameTexts = recordTexts.length > 0 ? recordTexts : [speciesName, sizeText || 'Add a size'];

  return (
    <Pressable
      role="button"
      aria-label={joinText([...nameTexts, isPersonalBest && 'Trophy', dateText], ', ')}
      onPress={() => openCatch(catchRecord)}
      style={({ pressed }) => [
        styles.tile,
        { backgroundColor: colors.grouped },
        pressed && styles.pressed,
      ]}
    >
      <CatchImage photoId={photoId} variant="thumbnail" style={styles.image} />
      {isPersonalBest && (
        <View style={styles.trophy}>
          <IconDisc name="trophy" size={28} color="personalBests" />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={2}>
          {speciesName}
        </Text>
        <Text variant="rowTitle" color={sizeText ? 'catches' : 'action'}>
          {sizeText || 'Add a size'}
        </Text>
        <Text variant="axis">
          {joinText([rankText || (isPersonalBest && 'Trophy'), dateText], '\n')}
        </Text>
      </View>
    </Pressable>
  );
}

function NoBests() {
  return (
    <NoRecords
      collection="catches"
      icon="trophy"
      color="personalBests"
      title="No personal bests yet"
      message="Log a catch with its weight or length to see your best of each species."
      action={{ label: 'Add Catch', onPress: openNewCatch }}
    />
  );
}

export function PersonalBestsScreen() {
  const catches = useRecords('catches');
  const { paddingBottom } = useBodyStyle();
  const bests = calculatePersonalBests(catches);
  const tiles = bests.flatMap(listBestCatches);
  return (
    <Sheet
      title="Personal Bests"
      subtitle={bests.length > 0 ? formatCount(bests.length, 'species', 'species') : undefined}
    >
      <RecordList
        data={tiles}
        numColumns={2}
        keyExtractor={({ catchRecord }) => catchRecord.id}
        renderItem={({ item }) => <BestTile {...item} />}
        ItemSeparatorComponent={null}
        ListEmptyComponent={NoBests}
        contentContainerStyle={{ padding: SCREEN_MARGIN - TILE_MARGIN, paddingBottom }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, margin: TILE_MARGIN, borderRadius: CARD_RADIUS, overflow: 'hidden' },
  pressed: { opacity: PRESSED_OPACITY },
  image: { aspectRatio: 8 / 7 },
  trophy: { position: 'absolute', top: 8, right: 8 },
  texts: { padding: 10, gap: 2 },
});
