import { router } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import type { Catch } from '@domain/records/collections';
import { useLocalState } from '@/store/localState';
import { useAppStore } from '@/store/StoreContext';
import { formatError } from '@/ui/errorText';
import { FloatingButton } from '@/ui/Floating';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { useToast } from '@/ui/Toast';
import { logQuickCatch, saveCompleteDrafts } from '../quickCatch/quickCatchActions';
import {
  findQuickCatchPrompt,
  getFixRequests,
  quickCatchDraftsState,
  setTrayCatchId,
} from '../quickCatch/quickCatchDrafts';

const BUTTON_SIZE = 64;
const BADGE_SIZE = 26;

export function useQuickCatchStatus() {
  const drafts = useLocalState(quickCatchDraftsState);
  // Synchronous, so that a new draft is never rendered without its fix request.
  const { draftIds } = useSnapshot(getFixRequests(useAppStore()), { sync: true });
  return { prompt: findQuickCatchPrompt(drafts, draftIds), locatingCount: draftIds.length };
}

/** Returns a function that confirms a saved quick catch by opening the tray. */
export function useAnnounceCatch(): (savedCatch: Catch | undefined) => void {
  const store = useAppStore();
  const playHaptic = useHaptics();
  return (savedCatch) => {
    if (!savedCatch) return;
    playHaptic('success');
    setTrayCatchId(store, savedCatch.id);
  };
}

/** Logs a catch per tap. It stays enabled while earlier taps wait for a fix, and counts them. */
export function QuickCatchButton() {
  const store = useAppStore();
  const { colors } = useTheme();
  const showToast = useToast();
  const playHaptic = useHaptics();
  const announceCatch = useAnnounceCatch();
  const { prompt, locatingCount } = useQuickCatchStatus();
  const hasPrompt = prompt !== undefined;

  // A route and not a modal, because iOS cannot present a modal from under an open sheet.
  useEffect(() => {
    if (hasPrompt) router.navigate('/catches/quick');
  }, [hasPrompt]);

  useEffect(() => {
    saveCompleteDrafts(store).catch((error) =>
      store.services.logger.logError('Save the quick catches of the previous launch', error),
    );
  }, [store]);

  async function logCatch() {
    playHaptic('impact');
    // The tray or the Undo of the previous catch would appear to belong to this tap.
    setTrayCatchId(store, undefined);
    showToast(null);
    try {
      announceCatch(await logQuickCatch(store));
    } catch (error) {
      store.services.logger.logError('Log a quick catch', error);
      playHaptic('warning');
      showToast({ message: `Couldn’t log the catch. ${formatError(error)}` });
    }
  }

  return (
    <View style={styles.frame}>
      <FloatingButton
        icon={locatingCount > 0 ? 'crosshairs-gps' : 'fish'}
        label={locatingCount > 0 ? `Quick catch, ${locatingCount} waiting for GPS` : 'Quick catch'}
        color="catches"
        isFilled
        size={BUTTON_SIZE}
        onPress={logCatch}
      />
      <View
        aria-hidden
        style={[styles.badge, { backgroundColor: colors.grouped, borderColor: colors.catches }]}
      >
        {locatingCount > 0 ? (
          <Text variant="label" allowFontScaling={false}>
            {locatingCount}
          </Text>
        ) : (
          <Icon name="plus-thick" size={16} color="catches" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: BUTTON_SIZE, height: BUTTON_SIZE },
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
