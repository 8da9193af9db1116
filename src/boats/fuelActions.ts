import { hasFuel, isTrip } from '@domain/boats/fuelEfficiency';
import {
  calculateFuelChecksum,
  findAdjacentFuel,
  type FillUp,
  type FuelLog,
  type LogEntry,
} from '@domain/boats/fuelLog';
import { formatInstantDate } from '@domain/time/timeText';
import { formatQuantity } from '@domain/units';
import type { AppStore } from '@/store/appStore';
import { getProfile } from '@/store/profile';
import { updateRecord } from '@/store/records';

/** States that the latest `fuelTripCount` of the present trips of a fill-up burned its fuel. */
export function saveFuelCoverage(
  store: AppStore,
  { fill, entries }: FillUp,
  fuelTripCount: number,
): Promise<void> {
  const fuelChecksum = calculateFuelChecksum(entries);
  return updateRecord(store, fill.collection, fill.id, { fuelTripCount, fuelChecksum });
}

/**
 * If saving `draft` would put the fuel of a trip next to a purchase, asks whether they are the same.
 * Resolves to the other entry if they are.
 */
export async function confirmDuplicateFuel(
  store: AppStore,
  log: FuelLog,
  draft: LogEntry,
): Promise<LogEntry | undefined | 'cancelled'> {
  const findCandidate = (entry: LogEntry | undefined) =>
    entry && hasFuel(entry) ? findAdjacentFuel(log, entry) : undefined;
  const candidate = findCandidate(draft);
  const previousCandidate = findCandidate(log.entries.find(({ id }) => id === draft.id));
  if (!candidate || candidate.id === previousCandidate?.id) return undefined;

  const { clock, dialogs } = store.services;
  const amountText = formatQuantity('volume', candidate.fuelGal, getProfile(store).units);
  const dateText = formatInstantDate(candidate.timeMs, clock.getTimeZone());
  const answer = await dialogs.showDialog({
    title: 'Is this the same fuel?',
    message: `Your ${isTrip(candidate) ? 'trip' : 'fill-up'} on ${dateText} already has ${amountText}. If it’s the same, only the fill-up is kept.`,
    buttons: [
      { label: 'Keep Editing', value: 'cancelled', style: 'cancel' },
      { label: 'More Fuel', value: 'additional' },
      { label: 'Same Fuel', value: 'duplicate' },
    ],
  });
  if (answer === 'additional') return undefined;
  return answer === 'duplicate' ? candidate : 'cancelled';
}
