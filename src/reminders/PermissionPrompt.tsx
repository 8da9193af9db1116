import { useNotificationPermission } from '@/account/hooks/useNotificationPermission';
import { useProfile } from '@/store/profile';
import { Banner } from '@/ui/Banner';
import { useAction } from '@/ui/hooks/useAction';

/** A phone that received its records by sync has never asked for the permission. */
export function PermissionPrompt({ message }: { message: string }) {
  const { areServiceRemindersEnabled } = useProfile();
  const { permission, requestPermission } = useNotificationPermission();
  const allowNotifications = useAction('Couldn’t turn on reminders', requestPermission);
  if (!areServiceRemindersEnabled || permission !== 'undetermined') return null;
  return (
    <Banner
      message={message}
      action={{ label: 'Allow Notifications', onPress: allowNotifications.runAction }}
    />
  );
}
