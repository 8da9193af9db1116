import { router } from 'expo-router';
import { hasFuel, type TripFuel } from '@domain/boats/fuelEfficiency';
import type { Boat, Trip } from '@domain/records/collections';
import { formatCount, MISSING_VALUE } from '@domain/text/numberText';
import { FuelAlert, MeterAlerts } from '@/boats/components/BoatAlerts';
import { BoatSheet } from '@/boats/components/BoatSheet';
import { BoatStats } from '@/boats/components/BoatStats';
import { useFuelLog } from '@/boats/hooks/useFuelLog';
import { IconButton } from '@/ui/Button';
import { usePhoneTime } from '@/ui/hooks/useNow';
import { useUnits } from '@/ui/hooks/useUnits';
import { ListHeader, ListHeading, NoRecords, RecordList } from '@/ui/List';
import { Row } from '@/ui/Row';
import { formatTripDay, formatTripDuration } from '../tripText';
import { EfficiencyChart } from './EfficiencyChart';
import { TripControls } from './TripControls';

function TripRow({ trip, fuel }: { trip: Trip; fuel: TripFuel | undefined }) {
  const phoneTime = usePhoneTime();
  const { formatQuantity } = useUnits();
  const subtitleParts = [
    formatQuantity('distance', trip.distanceNm),
    fuel?.fillUp.nmPerGal
      ? formatQuantity('fuelEconomy', fuel.fillUp.nmPerGal)
      : formatTripDuration(trip),
  ];
  return (
    <Row
      icon={hasFuel(trip) ? 'gas-station' : 'map-marker-path'}
      iconColor="trips"
      title={formatTripDay(trip, phoneTime)}
      subtitle={subtitleParts.filter((text) => text !== MISSING_VALUE).join(' · ')}
      value={fuel?.cost === undefined ? undefined : formatQuantity('money', fuel.cost)}
      hasChevron
      onPress={() => router.navigate(`/trips/detail?id=${trip.id}`)}
    />
  );
}

function TripList({ boat }: { boat: Boat }) {
  const { trips, fillUps, fuelByTripId } = useFuelLog(boat.id);
  const newestTrips = [...trips].reverse();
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
            <MeterAlerts boat={boat} />
            <FuelAlert fillUps={fillUps} />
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
          onPress={() => router.navigate(`/trips/edit?boatId=${boat.id}`)}
        />
      )}
    >
      {(boat) => <TripList boat={boat} />}
    </BoatSheet>
  );
}
