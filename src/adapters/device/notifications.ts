import * as Notifications from 'expo-notifications';
import type { Href } from 'expo-router';
import { Platform } from 'react-native';
import type { LocalNotifications } from '@/services/notifications';
import type { Clock } from '@/services/system';

// Equals `defaultChannel` in config/createAppConfig.js, so that pushes use the same channel.
const CHANNEL_ID = 'service-reminders';

// iOS rejects a trigger that is not in the future, after truncating it to whole seconds.
const MIN_DELAY_MS = 2000;

/** A server push has only a title and a body, and is always a service reminder. */
function getTapHref({ trigger, content }: Notifications.NotificationRequest): Href | undefined {
  const isPush = trigger && 'type' in trigger && trigger.type === 'push';
  return isPush ? '/service' : (content.data?.href as Href | undefined);
}

export function createLocalNotifications(clock: Clock): LocalNotifications {
  // Without a handler, a notification that arrives in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  function createTrigger(timeMs = 0): Notifications.NotificationTriggerInput {
    if (timeMs < clock.getTimeMs() + MIN_DELAY_MS) return { channelId: CHANNEL_ID };
    const type = Notifications.SchedulableTriggerInputTypes.DATE;
    return { type, date: timeMs, channelId: CHANNEL_ID };
  }

  return {
    async getPermission() {
      // Android reports `denied` even before the first prompt, when `canAskAgain` is still true.
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      await createAndroidChannel();
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },

    async scheduleNotification({ id, title, body, href, timeMs }) {
      await createAndroidChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { href } },
        trigger: createTrigger(timeMs),
      });
    },

    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async cancelAllNotifications() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null) {
        const href = response && getTapHref(response.notification.request);
        if (!href) return;
        // The next subscriber would otherwise receive this tap again.
        Notifications.clearLastNotificationResponse();
        listener(href);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}

async function createAndroidChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}
