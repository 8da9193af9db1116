import { router } from 'expo-router';
import { formatHours } from '@domain/boats/engineHours';
import { listEngines } from '@domain/boats/engines';
import { hasFuel } from '@domain/boats/fuelEfficiency';
import { createTripEntry, findAdjacentFuel, type FuelLog } from '@domain/boats/fuelLog';
import { calculateTripHours } from '@domain/boats/tripLog';
import type { Catch, Trip } from '@domain/records/collections';
import { joinText } from '@domain/text/joinText';
import { formatTime } from '@domain/time/timeText';
import { useFuelLog } from '@/boats/boatRecords';
import { FuelStats } from '@/boats/components/BoatStats';
import { MapPreview } from '@/map/components/MapPreview';
import { getDeviceId } from '@/store/session';
import { useAppStore } from '@/store/StoreContext';
import { useRecord, useRecords } from '@/store/useRecords';
import { Banner } from '@/ui/Banner';
import { usePhoneTime } from '@/ui/hooks/useNow';
import { useUnits } from '@/ui/hooks/useUnits';
import { Row } from '@/ui/Row';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { HeaderButton, Sheet } from '@/ui/Sheet';
import { StatCell, StatGrid } from '@/ui/StatCell';
import { LoadingState } from '@/ui/States';
import { Text } from '@/ui/Text';
import { useRecordingState } from '../hooks/useRecording';
import { useLoadedTrack, useTripCatches } from '../hooks/useTripContents';
import {
  formatFuelNote,
  formatMeterReadings,
  formatTripDay,
  formatTripDuration,
  formatTripTimes,
  getTripTimeZone,
} from '../tripText';
import { RecordingFailureBanner } from './RecordingAlert';
import { TripMapContent } from './TrackLayer';

function TrackPreview({ trip, catches }: { trip: Trip; catches: readonly Catch[] }) {
  const store = useAppStore();
  const { status, points } = useLoadedTrack(trip);
  const { failure } = useRecordingState();

  if (status === 'loading') return <LoadingState label="Loading track…" />;
  if (status === 'failed')
    return (
      <Banner severity="warning" message="Couldn’t load the track. Open the trip again to retry." />
    );
  if (points.length > 0) {
    return (
      <MapPreview
        accessibilityLabel="Show track on map"
        positions={points}
        height={220}
        onPress={() => router.navigate(`/trips/map?id=${trip.id}`)}
      >
        <TripMapContent points={points} catches={catches} />
      </MapPreview>
    );
  }
  if (!trip.recordingDeviceId) return null;
  if (trip.recordingDeviceId !== getDeviceId(store)) {
    return <Banner message="No track has arrived from the phone that recorded this trip." />;
  }
  if (failure === 'storageFull') return <RecordingFailureBanner />;
  return <Banner message="No GPS positions were saved for this trip." />;
}

function CatchesSection({ catches, timeZone }: { catches: Catch[]; timeZone: string }) {
  const { formatQuantity } = useUnits();
  return (
    <Section title="Catches">
      {catches.length === 0 && (
        <Row title="None logged during this trip" titleColor="secondaryText" />
      )}
      {catches.map(({ id, species, caughtAt, weightLb, isPersonalBest }) => (
        <Row
          key={id}
          icon={isPersonalBest ? 'trophy' : 'fish'}
          iconColor={isPersonalBest ? 'personalBests' : 'catches'}
          title={species}
          subtitle={formatTime(caughtAt, timeZone)}
          value={weightLb === undefined ? undefined : formatQuantity('weight', weightLb)}
          hasChevron
          onPress={() => router.navigate(`/catches/edit?id=${id}`)}
        />
      ))}
    </Section>
  );
}

function BoatSection({ trip }: { trip: Trip }) {
  const boat = useRecord('boats', trip.boatId);
  const readings = useRecords('meterReadings');
  const engines = boat ? listEngines(boat, readings) : [];
  return (
    <Section>
      <Row title="Boat" value={boat?.name} />
      <Row
        title="Engine time"
        subtitle={formatMeterReadings(trip, engines).join('\n')}
        value={formatHours(calculateTripHours(trip, engines))}
      />
    </Section>
  );
}

function FuelSection({ trip, fuelLog }: { trip: Trip; fuelLog: FuelLog }) {
  const { formatQuantity } = useUnits();
  const purchase = findAdjacentFuel(fuelLog, createTripEntry(trip, []));
  const { id, boatId, fuelGal, fuelPrice, isPartialFill } = trip;
  return (
    <Section>
      {(hasFuel(trip) || !purchase) && (
        <Row
          title="Fuel added"
          subtitle={joinText([
            fuelPrice !== undefined && formatQuantity('pricePerVolume', fuelPrice),
            hasFuel(trip) && isPartialFill && 'Partial fill',
          ])}
          value={formatQuantity('volume', fuelGal)}
        />
      )}
      {purchase && (
        <Row
          title="Fill-up in the ledger"
          value={formatQuantity('volume', purchase.fuelGal)}
          hasChevron
          onPress={() => router.navigate(`/ledger/fuel?id=${purchase.id}`)}
        />
      )}
      <Row
        title="Trip cost"
        subtitle="The fuel it burned"
        value={formatQuantity('money', fuelLog.fuelByTripId.get(id)?.cost)}
      />
      {hasFuel(trip) && (
        <Row
          title="Add Fuel Receipt"
          titleColor="action"
          onPress={() => router.navigate(`/ledger/fuel?boatId=${boatId}&tripId=${id}`)}
        />
      )}
    </Section>
  );
}

export function TripDetailScreen({ trip }: { trip: Trip }) {
  const phoneTime = usePhoneTime();
  const { formatQuantityParts } = useUnits();
  const fuelLog = useFuelLog(trip.boatId);
  const fillUp = fuelLog.fuelByTripId.get(trip.id)?.fillUp;
  const catches = useTripCatches(trip);

  return (
    <Sheet
      title={formatTripDay(trip, phoneTime)}
      subtitle={formatTripTimes(trip, phoneTime)}
      left={
        <HeaderButton label="Edit" onPress={() => router.navigate(`/trips/edit?id=${trip.id}`)} />
      }
    >
      <ScrollBody>
        <TrackPreview trip={trip} catches={catches} />
        <Section variant="plain" footer={formatFuelNote(trip, fillUp)}>
          <StatGrid>
            <StatCell label="Distance" {...formatQuantityParts('distance', trip.distanceNm)} />
            <StatCell label="Duration" value={formatTripDuration(trip)} />
          </StatGrid>
          <FuelStats totals={fillUp} />
        </Section>
        <BoatSection trip={trip} />
        <FuelSection trip={trip} fuelLog={fuelLog} />
        <CatchesSection catches={catches} timeZone={getTripTimeZone(trip, phoneTime.timeZone)} />
        {!!trip.notes && (
          <Section title="Notes" variant="padded">
            <Text selectable>{trip.notes}</Text>
          </Section>
        )}
      </ScrollBody>
    </Sheet>
  );
}
