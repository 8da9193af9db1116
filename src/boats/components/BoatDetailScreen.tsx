import { router } from 'expo-router';
import { findBoatLocation } from '@domain/boats/boatLocation';
import type { Boat } from '@domain/records/collections';
import { formatNumber, MISSING_VALUE } from '@domain/text/numberText';
import { formatAge } from '@domain/time/timeText';
import { useRecord } from '@/store/useRecords';
import { HeaderButton } from '@/ui/HeaderBar';
import { useNow } from '@/ui/hooks/useNow';
import { useUnits } from '@/ui/hooks/useUnits';
import { MissingRecord } from '@/ui/navigation/MissingRecord';
import { Row } from '@/ui/Row';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { formatBoatModel, formatEngines } from '../boatText';
import { useFuelLog } from '../hooks/useFuelLog';
import { BoatPhoto } from './BoatPhoto';
import { BoatStats } from './BoatStats';
import { OverdueServiceBadge } from './OverdueServiceBadge';

function BoatFacts({ boat }: { boat: Boat }) {
  const { formatQuantity } = useUnits();
  return (
    <Section title="Details">
      <Row title="Length" value={formatQuantity('boatLength', boat.lengthFt)} />
      <Row title="Engines" value={formatEngines(boat)} />
      <Row title="Fuel capacity" value={formatQuantity('volume', boat.fuelCapacityGal)} />
      <Row title="Hull ID" value={boat.hullId ?? MISSING_VALUE} />
      <Row title="Registration" value={boat.registration ?? MISSING_VALUE} />
    </Section>
  );
}

function BoatDetail({ boat }: { boat: Boat }) {
  const { trips, fillUps } = useFuelLog(boat.id);
  const nowMs = useNow();
  const location = findBoatLocation(boat, trips);

  return (
    <Sheet
      title={boat.name}
      subtitle={formatBoatModel(boat)}
      left={<HeaderButton label="Edit" onPress={() => router.push(`/boats/edit?id=${boat.id}`)} />}
    >
      <ScrollBody>
        {!!boat.photoId && <BoatPhoto photoId={boat.photoId} />}
        <BoatStats boat={boat} fillUps={fillUps} />
        <Section>
          <Row
            title="Trips"
            icon="map-marker-path"
            iconColor="trips"
            value={formatNumber(trips.length)}
            hasChevron
            onPress={() => router.push(`/trips?boatId=${boat.id}`)}
          />
          <Row
            title="Service"
            icon="wrench"
            iconColor="service"
            hasChevron
            onPress={() => router.push(`/service?boatId=${boat.id}`)}
          >
            <OverdueServiceBadge boatId={boat.id} />
          </Row>
          <Row
            title="Location"
            icon="map-marker-radius"
            iconColor="boats"
            value={location ? formatAge(location.timeMs, nowMs) : 'Not set'}
            hasChevron
            onPress={() => router.push(`/boats/location?boatId=${boat.id}`)}
          />
        </Section>
        <BoatFacts boat={boat} />
      </ScrollBody>
    </Sheet>
  );
}

export function BoatDetailScreen({ id }: { id: string }) {
  const boat = useRecord('boats', id);
  return boat ? <BoatDetail boat={boat} /> : <MissingRecord recordType="boat" />;
}
