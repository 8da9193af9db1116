import { router } from 'expo-router';
import { useState } from 'react';
import { hasFuel, type TripFuel } from '@domain/boats/fuelEfficiency';
import type { FillUp } from '@domain/boats/fuelLog';
import type { Boat, Trip } from '@domain/records/collections';
import { formatCount, MISSING_VALUE } from '@domain/text/numberText';
import { getLocalDate } from '@domain/time/localDates';
import { formatMonthDay } from '@domain/time/timeText';
import { convertToDisplay, getUnitSymbol } from '@domain/units';
import { useFuelLog } from '@/boats/boatRecords';
import { FuelAlert, MeterAlerts } from '@/boats/components/BoatAlerts';
import { BoatSheet } from '@/boats/components/BoatSheet';
import { BoatStats } from '@/boats/components/BoatStats';
import { IconButton } from '@/ui/Button';
import { LineChart } from '@/ui/charts/LineChart';
import { usePhoneTime, usePhoneTimeZone } from '@/ui/hooks/useNow';
import { useUnits } from '@/ui/hooks/useUnits';
import { ListHeader, ListHeading, NoRecords, RecordList } from '@/ui/List';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';
import { formatTripDay, formatTripDuration } from '../tripText';
import { TripControls } from './TripControls';

const MAX_POINT_COUNT = 24;
const MAX_TICK_COUNT = 4;
const QUANTITIES = ['fuelEconomy', 'fuelRate'] as const;

function EfficiencyChart({ fillUps }: { fillUps: readonly FillUp[] }) {
  const timeZone = usePhoneTimeZone();
  const { units, formatQuantity } = useUnits();
  const [quantity, setQuantity] = useState<(typeof QUANTITIES)[number]>('fuelEconomy');

  const points = fillUps
    .flatMap(({ fill: { timeMs }, nmPerGal, galPerHour, isConfirmed }) => {
      const value = quantity === 'fuelEconomy' ? nmPerGal : galPerHour;
      return value === undefined || !isConfirmed ? [] : { timeMs, value };
    })
    .slice(-MAX_POINT_COUNT)
    .map(({ timeMs, value }, index) => ({
      x: index,
      y: convertToDisplay(quantity, value, units),
      label: formatMonthDay(getLocalDate(timeMs, timeZone)),
      valueText: formatQuantity(quantity, value),
    }));
  const readouts = points.map(({ label, valueText }) => `${label} · ${valueText}`);
  const tickStep = Math.ceil(points.length / MAX_TICK_COUNT);

  return (
    <Section title="Efficiency by fill-up" variant="padded">
      <SegmentedControl
        label="Efficiency measure"
        options={QUANTITIES.map((value) => ({ value, label: getUnitSymbol(value, units) }))}
        value={quantity}
        onChange={setQuantity}
      />
      {points.length < 2 ? (
        <Text variant="caption" align="center">
          The chart appears after two fill-ups with{' '}
          {quantity === 'fuelEconomy' ? 'distances' : 'engine hours'}.
        </Text>
      ) : (
        <LineChart
          accessibilityLabel={`Efficiency chart. ${readouts.join(', ')}`}
          series={[{ points, color: 'trips', isFilled: true, hasDots: true }]}
          xTicks={points.filter(({ x }) => (points.length - 1 - x) % tickStep === 0)}
          includesZero
          formatPoint={(_point, index) => readouts[index] ?? ''}
          height={160}
        />
      )}
    </Section>
  );
}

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
