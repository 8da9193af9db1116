import { useNotificationPermission } from '@/account/hooks/useNotificationPermission';
import { useProfile } from '@/store/profile';
import { Banner } from '@/ui/Banner';
import { useAction } from '@/ui/hooks/useAction';

/** A phone that received its service items by sync has never asked for the permission. */
export function PermissionPrompt() {
  const { areServiceRemindersEnabled } = useProfile();
  const { permission, requestPermission } = useNotificationPermission();
  const allowNotifications = useAction('Couldn’t turn on reminders', requestPermission);
  if (!areServiceRemindersEnabled || permission !== 'undetermined') return null;
  return (
    <Banner
      message="Get a reminder on this phone when service is due."
      action={{ label: 'Allow Notifications', onPress: allowNotifications.run }}
    />
  );
}
