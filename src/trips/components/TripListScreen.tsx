import { router } from 'expo-router';
import { useMemo } from 'react';
import type { Boat } from '@domain/records/collections';
import { formatCount } from '@domain/text/numberText';
import { BoatSheet } from '@/boats/components/BoatSheet';
import { BoatStats } from '@/boats/components/BoatStats';
import { useFuelLog } from '@/boats/hooks/useFuelLog';
import { IconButton } from '@/ui/IconButton';
import { ListHeading } from '@/ui/List';
import { ListHeader } from '@/ui/ListHeader';
import { NoRecords, RecordList } from '@/ui/RecordList';
import { EfficiencyChart } from './EfficiencyChart';
import { FuelCoveragePrompt } from './FuelCoveragePrompt';
import { TripControls } from './TripControls';
import { TripRow } from './TripRow';

function TripList({ boat }: { boat: Boat }) {
  const { trips, fillUps, fuelByTripId } = useFuelLog(boat.id);
  const newestTrips = useMemo(() => [...trips].reverse(), [trips]);
  const hasTrips = trips.length > 0;

  return (
    <RecordList
      data={newestTrips}
      keyExtractor={(trip) => trip.id}
      renderItem={({ item }) => <TripRow trip={item} fuel={fuelByTripId.get(item.id)} />}
      ListHeaderComponent={
        <>
          <ListHeader>
            <TripControls boat={boat} />
            <FuelCoveragePrompt trips={trips} />
            {hasTrips && <BoatStats boat={boat} fillUps={fillUps} />}
            {fillUps.length > 1 && <EfficiencyChart fillUps={fillUps} />}
          </ListHeader>
          {hasTrips && <ListHeading title={formatCount(trips.length, 'trip')} />}
        </>
      }
      ListEmptyComponent={
        <NoRecords
          collection="trips"
          icon="map-marker-path"
          color="trips"
          title="No past trips yet"
          message="Record your track from the dock, or tap + to enter a trip you’ve already made."
        />
      }
    />
  );
}

export function TripListScreen({ boatId }: { boatId?: string }) {
  return (
    <BoatSheet
      title="Trips"
      boatId={boatId}
      renderLeft={(boat) => (
        <IconButton
          icon="plus"
          label="Add trip"
          onPress={() => router.push(`/trips/edit?boatId=${boat.id}`)}
        />
      )}
    >
      {(boat) => <TripList boat={boat} />}
    </BoatSheet>
  );
}
