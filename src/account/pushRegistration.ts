import { subscribe } from 'valtio';
import type { PermissionStatus, Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { defineFeatureState } from '@/store/featureState';
import { deleteRecord, getRecord, saveRecord } from '@/store/records';
import { getDeviceId } from '@/store/session';

const getRegistration = defineFeatureState(() => ({ isSuspended: false }));

async function updatePushToken(store: AppStore): Promise<void> {
  const { notifications, pushGateway, network } = store.services;
  const uid = store.session.user?.uid;
  if (!uid || !network.isOnline()) return;

  const isPermitted = (await notifications.getPermission()) === 'granted';
  const token = isPermitted ? await pushGateway.register() : null;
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
