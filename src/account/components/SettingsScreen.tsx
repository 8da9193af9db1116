import { router } from 'expo-router';
import type { UnitSystem } from '@domain/units';
import { updateProfile, useProfile } from '@/store/profile';
import { useAppStore } from '@/store/StoreContext';
import { confirmAction } from '@/ui/dialogs';
import { useAction, useOpenWebPage } from '@/ui/hooks/useAction';
import type { Option } from '@/ui/options';
import { Row } from '@/ui/Row';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Sheet } from '@/ui/Sheet';
import { ThemePicker } from '@/ui/ThemePicker';
import { getAppVersion } from '../appVersion';
import { formatSignOutConfirmation, signOut } from '../signOut';
import { AccountRow } from './AccountRow';
import { HomeRegionSection } from './HomeRegionSection';
import { ReminderSection } from './ReminderSection';
import { SyncStatusRow } from './SyncStatusRow';

const UNIT_OPTIONS: Option<UnitSystem>[] = [
  { value: 'imperial', label: 'Imperial' },
  { value: 'metric', label: 'Metric' },
];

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
