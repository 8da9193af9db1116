import { useMemo } from 'react';
import { calculateFillUps, indexFuelByTrip } from '@domain/boats/fuelEfficiency';
import { applyTrackDistances, getEndedTrips } from '@domain/boats/tripLog';
import { useRecords } from '@/store/useRecords';

/** Returns a boat's ended trips and its fill-ups, both oldest first. */
export function useFuelLog(boatId: string) {
  const allTrips = useRecords('trips');
  const tracks = useRecords('tracks');
  return useMemo(() => {
    const trips = applyTrackDistances(getEndedTrips(boatId, allTrips), tracks);
    const fillUps = calculateFillUps(trips);
    return { trips, fillUps, fuelByTripId: indexFuelByTrip(fillUps) };
  }, [boatId, allTrips, tracks]);
}
