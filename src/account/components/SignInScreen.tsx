import type { ComponentProps } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSnapshot } from 'valtio';
import { useAppStore } from '@/store/StoreContext';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { useOpenWebPage } from '@/ui/hooks/useAction';
import { FormBody } from '@/ui/ScrollBody';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { getSignOutReport, type SignOutOutcome } from '../signOut';
import { SignInForm } from './SignInForm';

const OUTCOME_BANNERS: Record<SignOutOutcome, ComponentProps<typeof Banner>> = {
  erased: {
    title: 'Signed out',
    message: 'Your records are safe in your account and were removed from this phone.',
  },
  kept: {
    severity: 'warning',
    title: 'Your records are still on this phone',
    message: 'Some aren’t backed up yet. Sign in here again with a signal to finish.',
  },
  erasureFailed: {
    severity: 'warning',
    title: 'Couldn’t remove your records from this phone',
    message: 'They’re safe in your account. Saltmark tries again the next time it starts.',
  },
  accountDeleted: {
    title: 'Your account was deleted',
    message: 'Everything you saved in Saltmark has been erased.',
  },
};

export function SignInScreen() {
  const store = useAppStore();
  const { outcome } = useSnapshot(getSignOutReport(store));
  const openWebPage = useOpenWebPage();
  const { colors, mode } = useTheme();
  return (
    <SafeAreaView edges={['top']} style={[styles.screen, { backgroundColor: colors.page }]}>
      <FormBody contentStyle={styles.content}>
        <View style={styles.brand}>
          {/* The icon is blue and white; the night theme has only reds and ambers. */}
          {mode !== 'night' && !outcome && (
            <Image source={require('@assets/brand/icon.png')} style={styles.icon} aria-hidden />
          )}
          <Text role="heading" variant="display">
            Saltmark
          </Text>
          <Text color="secondaryText" align="center">
            Tides, waves, catches and your boat, even with no signal.
          </Text>
        </View>
        <View style={styles.form}>
          {outcome && <Banner {...OUTCOME_BANNERS[outcome]} />}
          <SignInForm />
          <Button
            variant="plain"
            label="Privacy Policy"
            onPress={() => openWebPage(store.services.privacyPolicyUrl)}
          />
        </View>
      </FormBody>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: 24,
    gap: 28,
  },
  form: { gap: 12 },
  brand: { alignItems: 'center', gap: 4, paddingHorizontal: 24 },
  icon: { width: 88, height: 88, borderRadius: 20, marginBottom: 10 },
});
