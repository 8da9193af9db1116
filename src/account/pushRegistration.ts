import { subscribe } from 'valtio';
import { z } from 'zod';
import type { PermissionStatus, Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { defineFeatureState } from '@/store/featureState';
import { defineLocalState, getLocalState, setLocalState } from '@/store/localState';
import { deleteRecord, getRecord, saveRecord } from '@/store/records';
import { getDeviceId } from '@/store/session';

const getRegistration = defineFeatureState(() => ({ isSuspended: false }));

/** True from a registration with the push service until `unregister` succeeds. */
const isRegisteredState = defineLocalState({
  name: 'isRegisteredForPushes',
  scope: 'device',
  schema: z.boolean(),
  defaultValue: false,
});

async function updatePushToken(store: AppStore): Promise<void> {
  const { notifications, pushGateway, network } = store.services;
  const uid = store.session.user?.uid;
  if (!uid || !network.isOnline()) return;

  const isPermitted = (await notifications.getPermission()) === 'granted';
  const token = isPermitted ? await pushGateway.register() : null;
  if (token !== null) await setLocalState(store, isRegisteredState, true);
  if (store.session.user?.uid !== uid || getRegistration(store).isSuspended) return;

  const deviceId = getDeviceId(store);
  if (token === null) {
    await deleteRecord(store, 'pushTokens', deviceId);
  } else if (token !== getRecord(store, 'pushTokens', deviceId)?.token) {
    await saveRecord(store, 'pushTokens', deviceId, { token });
  }
}

function requestTokenUpdate(store: AppStore): void {
  updatePushToken(store).catch((error) => {
    store.services.logger.logError('Update the push token', error);
  });
}

/** Keeps this device's `pushTokens` record current. It exists only while pushes are permitted. */
export function startPushRegistration(store: AppStore): Unsubscribe {
  const { lifecycle, network } = store.services;

  function resumeRegistration(): void {
    getRegistration(store).isSuspended = false;
    requestTokenUpdate(store);
  }

  const subscriptions = [
    subscribe(store.session, resumeRegistration),
    lifecycle.subscribeToForeground(() => requestTokenUpdate(store)),
    network.subscribe(() => requestTokenUpdate(store)),
  ];
  resumeRegistration();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Shows the system prompt if the user has not answered it, then registers for pushes. */
export async function requestNotificationPermission(store: AppStore): Promise<PermissionStatus> {
  const permission = await store.services.notifications.requestPermission();
  requestTokenUpdate(store);
  return permission;
}

/** Deletes this device's record and suspends registration until the session changes. */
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
  const { lifecycle, network, logger } = store.services;

  function requestUnregistration(): void {
    unregisterIfSignedOut(store).catch((error) => logger.logError('Unregister from pushes', error));
  }

  const subscriptions = [
    subscribe(store.session, requestUnregistration),
    lifecycle.subscribeToForeground(requestUnregistration),
    network.subscribe(requestUnregistration),
  ];
  requestUnregistration();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
