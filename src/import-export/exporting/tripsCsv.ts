import {
  calculateFillUps,
  calculatePurchaseCost,
  hasFuel,
  indexFuelByTrip,
} from '@domain/boats/fuelEfficiency';
import { applyTrackDistances, calculateTripHours, getEndedTrips } from '@domain/boats/tripLog';
import type { Trip } from '@domain/records/collections';
import type { Steps } from '@domain/steps';
import type { AppStore } from '@/store/appStore';
import { getProfile } from '@/store/profile';
import { getRecord, getRecords } from '@/store/records';
import { getTripTimeZone } from '@/trips/tripText';
import { createTimeColumns, formatCsv, type CsvColumn } from './csvText';

export function buildTripsCsv(store: AppStore): Steps<string> {
  const trips = applyTrackDistances(getRecords(store, 'trips'), getRecords(store, 'tracks'));
  const fuelByTrip = indexFuelByTrip(
    getRecords(store, 'boats').flatMap((boat) => calculateFillUps(getEndedTrips(boat.id, trips))),
  );
  const getTimeZone = (trip: Trip) => getTripTimeZone(trip, store.services.clock);
  const columns: CsvColumn<Trip>[] = [
    ...createTimeColumns<Trip>('Start', (trip) => trip.startAt, getTimeZone),
    ...createTimeColumns<Trip>('End', (trip) => trip.endAt, getTimeZone),
    { title: 'Boat', getValue: (trip) => getRecord(store, 'boats', trip.boatId)?.name },
    { title: 'Distance', quantity: 'distance', getValue: (trip) => trip.distanceNm },
    { title: 'Engine at start', quantity: 'engineHours', getValue: (trip) => trip.startHours },
    { title: 'Engine at end', quantity: 'engineHours', getValue: (trip) => trip.endHours },
    { title: 'Engine time', quantity: 'engineHours', getValue: calculateTripHours },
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
  ];
  const newestFirst = [...trips].sort((first, second) => second.startAt - first.startAt);
  return formatCsv(newestFirst, columns, getProfile(store).units);
}
