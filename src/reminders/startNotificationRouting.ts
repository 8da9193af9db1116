import { router } from 'expo-router';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';

/** Opens the route of a tapped notification above the current screen, which keeps unsaved edits. */
export function startNotificationRouting(store: AppStore): Unsubscribe {
  return store.services.notifications.subscribeToTaps((href) => router.push(href));
}
