import { useMemo } from 'react';
import { formatCount } from '@domain/text/numberText';
import { useRecords } from '@/store/useRecords';
import { NoRecords, RecordList } from '@/ui/RecordList';
import { Sheet } from '@/ui/Sheet';
import { openNewCatch } from '../catchRoutes';
import { calculatePersonalBests } from '../personalBests';
import { SpeciesBestsRow } from './SpeciesBestsRow';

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
  const bests = useMemo(() => calculatePersonalBests(catches), [catches]);
  return (
    <Sheet
      title="Personal Bests"
      subtitle={bests.length > 0 ? formatCount(bests.length, 'species', 'species') : undefined}
    >
      <RecordList
        data={bests}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => <SpeciesBestsRow bests={item} />}
        ListEmptyComponent={NoBests}
      />
    </Sheet>
  );
}
