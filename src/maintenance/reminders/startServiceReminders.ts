import { MINUTE_MS } from '@domain/durations';
import { REMINDER_COLLECTIONS } from '@domain/maintenance/serviceReminders';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { combineSubscriptions, startTask } from '@/store/backgroundTask';
import { setLocalState } from '@/store/localState';
import { addSignOutHandler } from '@/store/session';
import { reminderLogState } from './reminderLog';
import { updateReminders } from './updateReminders';

/** Sign-out cancels the scheduled notifications, so they must not count as delivered later. */
function removeUndeliveredEntries(store: AppStore): Promise<void> {
  const nowMs = store.services.clock.getTimeMs();
  return setLocalState(store, reminderLogState, (log) =>
    log.filter(({ timeMs }) => timeMs <= nowMs),
  );
}

/** Shows "due soon" notifications, and "overdue" ones while this device has no push token. */
export function startServiceReminders(store: AppStore): Unsubscribe {
  const { stopTask } = startTask(store, {
    operation: 'Update the service reminders',
    // The app also enters the foreground when the system's permission prompt closes.
    triggers: [...REMINDER_COLLECTIONS, 'foreground'],
    retryDelayMs: 5 * MINUTE_MS,
    runTask: (signal) => updateReminders(store, signal),
  });

  return combineSubscriptions([
    stopTask,
    addSignOutHandler(store, () => removeUndeliveredEntries(store)),
  ]);
}
