import { formatHours } from '@domain/boats/engineHours';
import {
  calculateMaxHoursSince,
  listMeterConflicts,
  type EngineLog,
  type MeterRecords,
} from '@domain/boats/engineLog';
import type { Boat, RecordFields } from '@domain/records/collections';
import type { AppStore } from '@/store/appStore';
import { getCorrectedTimeMs } from '@/store/serverClock';
import { confirmAction } from '@/ui/dialogs';
import { getEngines, getMeterRecords } from './boatRecords';
import { formatMeterConflict } from './boatText';

function confirmImplausibleHours(store: AppStore, message: string): Promise<boolean> {
  return confirmAction(store.services.dialogs, {
    title: 'Check the hours',
    message,
    cancelLabel: 'Keep Editing',
    confirmLabel: 'Save Anyway',
  });
}

/** Resolves to false if saving `draft` would add a conflict, and the user wants to correct it. */
export async function confirmReadings<Name extends 'trips' | 'serviceRecords' | 'meterReadings'>(
  store: AppStore,
  boat: Boat,
  collection: Name,
  draft: RecordFields<Name> & { id: string },
): Promise<boolean> {
  const timeZone = store.services.clock.getTimeZone();
  const listMessages = (records: MeterRecords) =>
    getEngines(store, boat, records).flatMap((engine) =>
      listMeterConflicts(engine)
        .filter(({ kind }) => kind !== 'upgradeMismatch')
        .filter(({ event, earlier }) => [event.source.id, earlier?.source.id].includes(draft.id))
        .map((conflict) => formatMeterConflict(conflict, engine, timeZone)),
    );

  const records = getMeterRecords(store);
  const storedRecords: readonly { id: string }[] = records[collection];
  const draftRecords = [
    ...storedRecords.filter(({ id }) => id !== draft.id),
    { updatedAt: getCorrectedTimeMs(store), ...draft },
  ];
  const knownMessages = new Set(listMessages(records));
  const newMessage = listMessages({ ...records, [collection]: draftRecords }).find(
    (message) => !knownMessages.has(message),
  );
  return newMessage === undefined || confirmImplausibleHours(store, newMessage);
}

/** Resolves to what typed `hours` of `engine` mean, after asking if they cannot simply be right. */
export async function classifyTypedHours(
  store: AppStore,
  engine: EngineLog,
  hours: number,
): Promise<'reading' | 'newMeter' | 'cancelled'> {
  const { name = 'The engine', meterHours, steps } = engine;
  const message = `${name} had ${formatHours(meterHours)}, and you entered ${formatHours(hours)}.`;
  if (hours < meterHours) {
    const answer = await store.services.dialogs.showDialog({
      title: 'Why are the hours lower?',
      message: `${message} With a new meter, every service task keeps its remaining hours.`,
      buttons: [
        { label: 'Keep Editing', value: 'cancelled' as const, style: 'cancel' },
        { label: 'New Meter', value: 'newMeter' as const },
        { label: 'Correction', value: 'reading' as const },
      ],
    });
    return answer ?? 'cancelled';
  }

  const lastEvent = steps.at(-1)?.event;
  const maxIncreaseHours = lastEvent
    ? calculateMaxHoursSince(lastEvent, getCorrectedTimeMs(store))
    : Infinity;
  if (hours - meterHours <= maxIncreaseHours) return 'reading';
  const question = `${message} Has it run ${formatHours(hours - meterHours)} since?`;
  return (await confirmImplausibleHours(store, question)) ? 'reading' : 'cancelled';
}
