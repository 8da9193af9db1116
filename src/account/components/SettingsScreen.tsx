import { router } from 'expo-router';
import type { UnitSystem } from '@domain/units';
import { useUploadCounts } from '@/photos/photoQueue';
import { updateProfile, useProfile } from '@/store/profile';
import { useAppStore } from '@/store/StoreContext';
import { useSyncStatus } from '@/store/sync/syncStatus';
import { Banner } from '@/ui/Banner';
import { confirmAction } from '@/ui/dialogs';
import { useAction, useOpenWebPage } from '@/ui/hooks/useAction';
import { useCorrectedNow } from '@/ui/hooks/useNow';
import type { Option } from '@/ui/options';
import { Row, SwitchRow, type RowProps } from '@/ui/Row';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Sheet } from '@/ui/Sheet';
import { ThemePicker } from '@/ui/ThemePicker';
import { getAppVersion } from '../appVersion';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { formatSignOutConfirmation, signOut } from '../signOut';
import { formatLastSync, summarizeSyncStatus, type SyncSummary } from '../syncStatusText';
import { AccountRow } from './AccountRow';
import { HomeRegionSection } from './HomeRegionSection';

const UNIT_OPTIONS: Option<UnitSystem>[] = [
  { value: 'imperial', label: 'Imperial' },
  { value: 'metric', label: 'Metric' },
];

const SYNC_ICONS: Record<SyncSummary['state'], Pick<RowProps, 'icon' | 'iconColor'>> = {
  synced: { icon: 'cloud-check', iconColor: 'success' },
  waiting: { icon: 'cloud-sync', iconColor: 'action' },
  offline: { icon: 'cloud-off-outline', iconColor: 'secondaryText' },
  failed: { icon: 'cloud-alert', iconColor: 'warning' },
};

/** Summarizes the sync status, and opens the Sync screen. */
function SyncStatusRow() {
  const status = useSyncStatus();
  const nowMs = useCorrectedNow();
  const { state, title } = summarizeSyncStatus(status, useUploadCounts());

  return (
    <Row
      {...SYNC_ICONS[state]}
      title={title}
      subtitle={formatLastSync(status.lastSyncedAt, nowMs)}
      hasChevron
      onPress={() => router.navigate('/settings/sync')}
    />
  );
}

function ReminderSection() {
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

function SignOutRow() {
  const store = useAppStore();
  const signOutAction = useAction('Couldn’t sign out', () => signOut(store));
  const confirmation = useAction('Couldn’t sign out', async () => {
    const isConfirmed = await confirmAction(store.services.dialogs, {
      title: 'Sign out?',
      message: await formatSignOutConfirmation(store),
      confirmLabel: 'Sign Out',
    });
    if (isConfirmed) await signOutAction.runAction();
  });

  return (
    <Row
      title={signOutAction.isPending ? 'Signing out…' : 'Sign out'}
      titleColor="action"
      isDisabled={confirmation.isPending}
      onPress={confirmation.runAction}
    />
  );
}

export function SettingsScreen() {
  const store = useAppStore();
  const profile = useProfile();
  const openWebPage = useOpenWebPage();
  const changeUnits = useAction('Couldn’t change the units', (units: UnitSystem) =>
    updateProfile(store, { units }),
  );

  return (
    <Sheet title="Settings">
      <ScrollBody>
        <Section title="Your records">
          <SyncStatusRow />
          <Row
            icon="swap-vertical"
            title="Import and Export"
            subtitle="Spots, catches and full backups"
            hasChevron
            onPress={() => router.navigate('/import-export')}
          />
        </Section>
        <Section title="Units" variant="plain">
          <SegmentedControl
            label="Units"
            options={UNIT_OPTIONS}
            value={profile.units}
            onChange={changeUnits.runAction}
          />
        </Section>
        <Section
          title="Theme"
          variant="plain"
          footer="Auto follows the sun. After dark it turns red only while you’re under way."
        >
          <ThemePicker />
        </Section>
        <HomeRegionSection />
        <ReminderSection />
        <Section title="Account">
          <AccountRow onPressEmail={() => router.navigate('/settings/email')} />
          <SignOutRow />
        </Section>
        <Section title="About">
          <Row
            title="Safety notice"
            hasChevron
            onPress={() => router.navigate('/settings/safety')}
          />
          <Row
            title="Data credits"
            hasChevron
            onPress={() => router.navigate('/settings/credits')}
          />
          <Row
            title="Privacy policy"
            hasChevron
            onPress={() => openWebPage(store.services.privacyPolicyUrl)}
          />
          <Row title="Version" value={getAppVersion()} />
        </Section>
        <Section>
          <Row
            title="Delete account"
            titleColor="danger"
            hasChevron
            onPress={() => router.navigate('/settings/delete-account')}
          />
        </Section>
      </ScrollBody>
    </Sheet>
  );
}
