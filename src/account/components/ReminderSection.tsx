import { updateProfile, useProfile } from '@/store/profile';
import { useAppStore } from '@/store/StoreContext';
import { Banner } from '@/ui/Banner';
import { useAction } from '@/ui/hooks/useAction';
import { SwitchRow } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

export function ReminderSection() {
  const store = useAppStore();
  const isEnabled = useProfile().areServiceRemindersEnabled;
  const { permission, requestPermission } = useNotificationPermission();

  const setEnabled = useAction('Couldn’t change reminders', async (isOn: boolean) => {
    await updateProfile(store, { areServiceRemindersEnabled: isOn });
    if (isOn) await requestPermission();
  });
  const openSettings = useAction('Couldn’t open phone settings', () =>
    store.services.links.openAppSettings(),
  );

  return (
    <Section variant="plain">
      <Section>
        <SwitchRow
          icon="bell"
          iconColor="service"
          title="Service reminders"
          subtitle="When service is due, or papers or gear expire"
          isOn={isEnabled}
          onChange={setEnabled.runAction}
        />
      </Section>
      {isEnabled && permission === 'undetermined' && (
        <Banner
          message="Reminders need your permission to send notifications."
          action={{ label: 'Allow Notifications', onPress: () => setEnabled.runAction(true) }}
        />
      )}
      {isEnabled && permission === 'denied' && (
        <Banner
          severity="warning"
          message="This phone blocks notifications from Saltmark, so you won’t get reminders."
          action={{ label: 'Open Phone Settings', onPress: openSettings.runAction }}
        />
      )}
    </Section>
  );
}
