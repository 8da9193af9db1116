import { router } from 'expo-router';
import { hasFuel, type TripFuel } from '@domain/boats/fuelEfficiency';
import type { Trip } from '@domain/records/collections';
import { MISSING_VALUE } from '@domain/text/numberText';
import { useServices } from '@/services/ServicesContext';
import { useUnits } from '@/ui/hooks/useUnits';
import { Row } from '@/ui/Row';
import { formatTripDay, formatTripDuration } from '../tripText';

export function TripRow({ trip, fuel }: { trip: Trip; fuel: TripFuel | undefined }) {
  const { clock } = useServices();
  const { formatQuantity } = useUnits();
  const facts = [
    formatQuantity('distance', trip.distanceNm),
    fuel?.fillUp.nmPerGal
      ? formatQuantity('fuelEconomy', fuel.fillUp.nmPerGal)
      : formatTripDuration(trip),
  ];
  return (
    <Row
      icon={hasFuel(trip) ? 'gas-station' : 'map-marker-path'}
      iconColor="trips"
      title={formatTripDay(trip, clock)}
      subtitle={facts.filter((text) => text !== MISSING_VALUE).join(' · ')}
      value={fuel?.cost === undefined ? undefined : formatQuantity('money', fuel.cost)}
      hasChevron
      onPress={() => router.push(`/trips/detail?id=${trip.id}`)}
    />
  );
}
