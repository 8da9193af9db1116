import { z } from 'zod';
import type { PermissionStatus, Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { startTask } from '@/store/backgroundTask';
import { emitEvent } from '@/store/events';
import { defineLocalState, getLocalState, setLocalState } from '@/store/localState';
import { deleteRecord, getRecord, saveRecord } from '@/store/records';
import { getDeviceId } from '@/store/session';
import { defineSessionState } from '@/store/sessionScope';

const getRegistration = defineSessionState(() => ({ isSuspended: false }));

/** True from a registration with the push service until `unregister` succeeds. */
const isRegisteredState = defineLocalState({
  name: 'isRegisteredForPushes',
  scope: 'device',
  schema: z.boolean(),
  defaultValue: false,
});

async function updatePushToken(store: AppStore, signal: AbortSignal): Promise<void> {
  const { notifications, pushGateway } = store.services;
  const isPermitted = (await notifications.getPermission()) === 'granted';
  const token = isPermitted ? await pushGateway.register() : null;
  if (token !== null) await setLocalState(store, isRegisteredState, true);
  if (signal.aborted || getRegistration(store).isSuspended) return;

  const deviceId = getDeviceId(store);
  if (token === null) {
    await deleteRecord(store, 'pushTokens', deviceId);
  } else if (token !== getRecord(store, 'pushTokens', deviceId)?.token) {
    await saveRecord(store, 'pushTokens', deviceId, { token });
  }
}

/** Keeps this device's `pushTokens` record current. It exists only while pushes are permitted. */
export function startPushRegistration(store: AppStore): Unsubscribe {
  return startTask(store, {
    operation: 'Update the push token',
    triggers: ['foreground', 'reconnect', 'notificationPermission'],
    requiresNetwork: true,
    runTask: (signal) => updatePushToken(store, signal),
  }).stopTask;
}

/** Shows the system prompt if the user has not answered it, then registers for pushes. */
export async function requestNotificationPermission(store: AppStore): Promise<PermissionStatus> {
  const permission = await store.services.notifications.requestPermission();
  emitEvent(store, 'notificationPermission');
  return permission;
}

/** Deletes this device's record and suspends registration for the rest of the session. */
export function removePushToken(store: AppStore): Promise<void> {
  getRegistration(store).isSuspended = true;
  return deleteRecord(store, 'pushTokens', getDeviceId(store));
}

async function unregisterIfSignedOut(store: AppStore): Promise<void> {
  if (store.session.status !== 'signedOut' || !getLocalState(store, isRegisteredState)) return;
  await store.services.pushGateway.unregister();
  // A user who signed in meanwhile is registering again.
  await setLocalState(store, isRegisteredState, store.session.status !== 'signedOut');
}

/**
 * Unregisters a signed-out device from the push service, and retries until that succeeds. After an
 * offline sign-out, the server still has the token and would keep sending that user's reminders.
 */
export function startPushUnregistration(store: AppStore): Unsubscribe {
  return startTask(store, {
    operation: 'Unregister from pushes',
    scope: 'device',
    triggers: ['foreground', 'reconnect'],
    runTask: () => unregisterIfSignedOut(store),
  }).stopTask;
}
