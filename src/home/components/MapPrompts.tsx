import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useTrayCatch } from '@/catches/components/CatchTray';
import type { AppStore } from '@/store/appStore';
import { defineLocalState, setLocalState, useLocalState } from '@/store/localState';
import { useAppStore } from '@/store/StoreContext';
import { useSyncStatus } from '@/store/sync/syncStatus';
import { IconButton, type ButtonAction } from '@/ui/Button';
import { FloatingCard } from '@/ui/Floating';
import { useAction } from '@/ui/hooks/useAction';
import { IconDisc, type IconName } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import { MAX_FIXED_TEXT_SCALE, PRESSED_OPACITY, type ThemeColor } from '@/ui/theme';
import { closeSetup, useIsSetupOffered } from '../setup/accountSetup';

const isHintDismissedState = defineLocalState({
  name: 'isMapHintDismissed',
  scope: 'user',
  schema: z.boolean(),
  defaultValue: false,
});

function dismissHint(store: AppStore): void {
  setLocalState(store, isHintDismissedState, true).catch((error) =>
    store.services.logger.logError('Dismiss the map hint', error),
  );
}

type PromptCardProps = {
  icon: IconName;
  color?: ThemeColor;
  title: string;
  message: string;
  onPress?(): void;
  dismissal?: ButtonAction;
};

function PromptCard({
  icon,
  color = 'action',
  title,
  message,
  onPress,
  dismissal,
}: PromptCardProps) {
  return (
    <FloatingCard isOpaque style={styles.card}>
      <Pressable
        role={onPress && 'button'}
        onPress={onPress}
        style={({ pressed }) => [
          styles.content,
          pressed && onPress && { opacity: PRESSED_OPACITY },
        ]}
      >
        <IconDisc name={icon} color={color} />
        <View style={styles.texts}>
          <Text
            variant="rowTitle"
            color={onPress ? color : 'text'}
            maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
          >
            {title}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}>
            {message}
          </Text>
        </View>
      </Pressable>
      {dismissal && <IconButton {...dismissal} icon="close" color="secondaryText" />}
    </FloatingCard>
  );
}

/** Shows only the most important prompt, since a second card would cover Quick Catch on a small phone. */
export function MapPrompts({ showsTips }: { showsTips: boolean }) {
  const store = useAppStore();
  const pathname = usePathname();
  const isSignInExpired = useSyncStatus().failure === 'signInExpired';
  const isSetupOffered = useIsSetupOffered();
  const isHintDismissed = useLocalState(isHintDismissedState);
  const isTrayOpen = useTrayCatch() !== undefined;
  const setupDismissal = useAction('Couldn’t close this card', () => closeSetup(store));

  // A user who has opened Spot Detail no longer needs the hint.
  useEffect(() => {
    if (pathname === '/conditions') dismissHint(store);
  }, [store, pathname]);

  if (pathname !== '/') return null;
  // With an expired sign-in every conditions request fails, and Try Again cannot help.
  if (isSignInExpired) {
    return (
      <PromptCard
        icon="account-alert"
        color="warning"
        title="Sign-in expired"
        message="Sign in again to update conditions."
        onPress={() => router.navigate('/settings/sync')}
      />
    );
  }
  if (!showsTips || isTrayOpen) return null;
  if (isSetupOffered) {
    return (
      <PromptCard
        icon="powerboat"
        title="Set up Saltmark"
        message="Your waters, spots and boat"
        onPress={() => router.navigate('/setup')}
        dismissal={{ label: 'Skip setup', onPress: setupDismissal.runAction }}
      />
    );
  }
  if (isHintDismissed) return null;
  return (
    <PromptCard
      icon="gesture-tap"
      title="Tap the water for conditions"
      message="Touch and hold to save a spot."
      dismissal={{ label: 'Dismiss tip', onPress: () => dismissHint(store) }}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: 4 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 10,
    paddingLeft: 12,
  },
  texts: { flex: 1 },
});
