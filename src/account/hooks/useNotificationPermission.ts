import { useEffect, useState } from 'react';
import type { PermissionStatus } from '@/services/system';
import { subscribeToEvent } from '@/store/events';
import { useAppStore } from '@/store/StoreContext';
import { requestNotificationPermission } from '../pushRegistration';

/** `permission` is undefined until it is read, and follows changes made in the system settings. */
export function useNotificationPermission() {
  const store = useAppStore();
  const [permission, setPermission] = useState<PermissionStatus>();

  useEffect(() => {
    const { notifications, logger } = store.services;
    function readPermission() {
      notifications
        .getPermission()
        .then(setPermission, (error) => logger.logError('Read the notification permission', error));
    }
    readPermission();
    return subscribeToEvent(store, 'foreground', readPermission);
  }, [store]);

  async function requestPermission() {
    setPermission(await requestNotificationPermission(store));
  }

  return { permission, requestPermission };
}
