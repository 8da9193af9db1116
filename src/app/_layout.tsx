import { SplashScreen, Stack } from 'expo-router';
import { useEffect } from 'react';
import { startDeletionRecovery } from '@/account/accountDeletion';
import { useIsDisclaimerAccepted } from '@/account/disclaimer';
import { startPushUnregistration } from '@/account/pushRegistration';
import { useIsBoatMoving } from '@/navigation/navigationState';
import { restoreSession, useSession } from '@/store/session';
import { useAppStore } from '@/store/StoreContext';
import { useRecordedTrip } from '@/trips/hooks/useRecording';
import { useThemeMode } from '@/ui/hooks/useThemeMode';
import { useIsIconFontLoading } from '@/ui/Icon';
import { CenteredPage, ErrorState } from '@/ui/States';
import { UiProvider } from '@/ui/UiProvider';

export { RecoveryScreen as ErrorBoundary } from '@/ui/States';

function RootStack() {
  const isSignedIn = useSession().status === 'signedIn';
  const isDisclaimerAccepted = useIsDisclaimerAccepted();
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={isDisclaimerAccepted && isSignedIn}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={isDisclaimerAccepted && !isSignedIn}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={!isDisclaimerAccepted}>
        <Stack.Screen name="disclaimer" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout() {
  const store = useAppStore();
  const { status } = useSession();
  const isLoading = useIsIconFontLoading() || status === 'loading';
  const isRecording = useRecordedTrip() !== undefined;
  const isBoatMoving = useIsBoatMoving();
  const themeMode = useThemeMode(isRecording || isBoatMoving);

  useEffect(() => void restoreSession(store), [store]);
  useEffect(() => startDeletionRecovery(store), [store]);
  useEffect(() => startPushUnregistration(store), [store]);
  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <UiProvider mode={themeMode}>
      {status === 'failed' ? (
        <CenteredPage>
          <ErrorState
            title="Couldn’t open your records"
            message="Nothing has been deleted. Free some space on this phone, then try again."
            onRetry={() => restoreSession(store)}
          />
        </CenteredPage>
      ) : (
        <RootStack />
      )}
    </UiProvider>
  );
}
