import { listEngines } from '@domain/boats/engines';
import { calculatePurchaseCost, hasFuel, indexFuelByTrip } from '@domain/boats/fuelEfficiency';
import { applyTrackDistances, calculateTripHours, getTripReadings } from '@domain/boats/tripLog';
import type { Trip } from '@domain/records/collections';
import { ENGINE_NUMBERS } from '@domain/records/engineFields';
import type { Steps } from '@domain/steps';
import { getFuelLog } from '@/boats/boatRecords';
import type { AppStore } from '@/store/appStore';
import { getProfile } from '@/store/profile';
import { getRecord, getRecords } from '@/store/records';
import { getTripTimeZone } from '@/trips/tripText';
import { createTimeColumns, formatCsv, type CsvColumn } from './csvText';

export function buildTripsCsv(store: AppStore): Steps<string> {
  const trips = applyTrackDistances(getRecords(store, 'trips'), getRecords(store, 'tracks'));
  const boats = getRecords(store, 'boats');
  const fuelByTrip = indexFuelByTrip(boats.flatMap(({ id }) => getFuelLog(store, id).fillUps));
  const enginesByBoatId = new Map(
    boats.map((boat) => [boat.id, listEngines(boat, getRecords(store, 'meterReadings'))]),
  );
  const getEngines = (trip: Trip) => enginesByBoatId.get(trip.boatId) ?? [];

  function getReadings(trip: Trip, engineNumber: number) {
    const engine = getEngines(trip)[engineNumber - 1];
    return engine && getTripReadings(trip, engine);
  }

  function createReadingColumns(engineNumber: number): CsvColumn<Trip>[] {
    const name = engineNumber === 1 ? 'Engine' : `Engine ${engineNumber}`;
    return (['start', 'end'] as const).map((point) => ({
      title: `${name} at ${point}`,
      quantity: 'engineHours',
      getValue: (trip) => getReadings(trip, engineNumber)?.[`${point}Hours`],
    }));
  }

  const furtherEngineNumbers = ENGINE_NUMBERS.slice(1).filter((number) =>
    trips.some((trip) => trip[`endHours${number}`] !== undefined),
  );
  const getTimeZone = (trip: Trip) => getTripTimeZone(trip, store.services.clock.getTimeZone());
  const columns: CsvColumn<Trip>[] = [
    ...createTimeColumns<Trip>('Start', (trip) => trip.startAt, getTimeZone),
    ...createTimeColumns<Trip>('End', (trip) => trip.endAt, getTimeZone),
    { title: 'Boat', getValue: (trip) => getRecord(store, 'boats', trip.boatId)?.name },
    { title: 'Distance', quantity: 'distance', getValue: (trip) => trip.distanceNm },
    ...createReadingColumns(1),
    {
      title: 'Engine time',
      quantity: 'engineHours',
      getValue: (trip) => calculateTripHours(trip, getEngines(trip)),
    },
    { title: 'Fuel added', quantity: 'volume', getValue: (trip) => trip.fuelGal },
    { title: 'Fuel price', quantity: 'pricePerVolume', getValue: (trip) => trip.fuelPrice },
    { title: 'Fuel paid', quantity: 'money', getValue: calculatePurchaseCost },
    {
      title: 'Partial fill',
      getValue: (trip) => (hasFuel(trip) ? trip.isPartialFill === true : undefined),
    },
    { title: 'Trips on this fill', getValue: ({ id }) => fuelByTrip.get(id)?.fillUp.trips.length },
    {
      title: 'Economy',
      quantity: 'fuelEconomy',
      getValue: ({ id }) => fuelByTrip.get(id)?.fillUp.nmPerGal,
    },
    {
      title: 'Burn rate',
      quantity: 'fuelRate',
      getValue: ({ id }) => fuelByTrip.get(id)?.fillUp.galPerHour,
    },
    { title: 'Trip cost', quantity: 'money', getValue: ({ id }) => fuelByTrip.get(id)?.cost },
    { title: 'Notes', getValue: (trip) => trip.notes },
    ...furtherEngineNumbers.flatMap(createReadingColumns),
  ];
  const newestFirst = [...trips].sort((first, second) => second.startAt - first.startAt);
  return formatCsv(newestFirst, columns, getProfile(store).units);
}
