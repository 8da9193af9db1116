import { findAmbiguousFill } from '@domain/boats/fuelEfficiency';
import type { Trip } from '@domain/records/collections';
import { updateRecord } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { Banner } from '@/ui/Banner';
import { useAction } from '@/ui/hooks/useAction';
import { formatTripDate } from '../tripText';

/** The editor could not ask what a fill covers if the trips before it were entered later. */
export function FuelCoveragePrompt({ trips }: { trips: readonly Trip[] }) {
  const store = useAppStore();
  const { clock, dialogs } = store.services;
  const chooseCoverage = useAction('Couldn’t save the trip', async ({ id }: Trip) => {
    const fuelCoverage = await dialogs.showDialog<Trip['fuelCoverage']>({
      title: 'What does this fuel cover?',
      buttons: [
        { label: 'Cancel', value: undefined, style: 'cancel' },
        { label: 'That Trip Only', value: 'trip' },
        { label: 'All Since the Last Fill-Up', value: 'sinceLastFill' },
      ],
    });
    if (fuelCoverage) await updateRecord(store, 'trips', id, { fuelCoverage });
  });

  const trip = findAmbiguousFill(trips);
  if (!trip) return null;
  return (
    <Banner
      severity="warning"
      message={`Does the fuel you added on ${formatTripDate(trip, clock)} also cover earlier trips? Economy and range depend on it.`}
      action={{ label: 'Choose Trips', onPress: () => chooseCoverage.run(trip) }}
    />
  );
}
