import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useIsHomeRegionPromptDue } from '@/account/homeRegion';
import type { AppStore } from '@/store/appStore';
import { defineLocalState, setLocalState, useLocalState } from '@/store/localState';
import { useAppStore } from '@/store/StoreContext';
import { FloatingCard } from '@/ui/Floating';
import { IconDisc } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { MAX_FIXED_TEXT_SCALE } from '@/ui/theme/metrics';

const isDismissedState = defineLocalState({
  name: 'isMapHintDismissed',
  scope: 'user',
  schema: z.boolean(),
  defaultValue: false,
});

function dismissHint(store: AppStore): void {
  setLocalState(store, isDismissedState, true).catch((error) =>
    store.services.logger.logError('Dismiss the map hint', error),
  );
}

/** Explains the map's two gestures until the user first opens Spot Detail. */
export function MapHint() {
  const store = useAppStore();
  const pathname = usePathname();
  const isDismissed = useLocalState(isDismissedState);
  const isHomeRegionPromptDue = useIsHomeRegionPromptDue();

  useEffect(() => {
    if (pathname === '/conditions') dismissHint(store);
  }, [store, pathname]);

  if (isDismissed || isHomeRegionPromptDue || pathname !== '/') return null;
  return (
    <FloatingCard style={styles.card}>
      <IconDisc name="gesture-tap" />
      <View accessible style={styles.texts}>
        <Text variant="rowTitle" maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}>
          Tap the water for conditions
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}>
          Touch and hold to save a spot.
        </Text>
      </View>
      <IconButton
        icon="close"
        label="Dismiss tip"
        color="secondaryText"
        onPress={() => dismissHint(store)}
      />
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 12, paddingRight: 4 },
  texts: { flex: 1, marginLeft: 10 },
});
