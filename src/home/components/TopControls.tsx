import { router, usePathname } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InstrumentPanel } from '@/navigation/components/InstrumentPanel';
import { SpotFilterNotice } from '@/spots/components/SpotFilterNotice';
import { useLocalState } from '@/store/localState';
import { RecordButton } from '@/trips/components/RecordButton';
import { RecordingAlert } from '@/trips/components/RecordingAlert';
import { FloatingButton, FloatingCard } from '@/ui/Floating';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import { MIN_TARGET_SIZE, PRESSED_OPACITY, SCREEN_MARGIN } from '@/ui/theme';
import { ToastOutlet } from '@/ui/Toast';
import { CrosshairReadout } from '../layers/CrosshairReadout';
import { layerSelectionState } from '../layers/layerSelection';
import { SearchBar } from '../search/SearchBar';
import { CameraPaddingView, QUICK_CATCH_BUTTON_SIZE } from './CameraPaddingView';
import { MapPrompts } from './MapPrompts';
import { MapSummary } from './MapSummary';

const CONTROL_GAP = 8;

function EmergencyButton() {
  return (
    <Pressable
      role="button"
      aria-label="SOS, emergency"
      onPress={() => router.navigate('/emergency')}
      style={({ pressed }) => pressed && { opacity: PRESSED_OPACITY }}
    >
      <FloatingCard style={styles.emergencyButton}>
        <Text variant="label" color="danger" allowFontScaling={false} style={styles.emergencyText}>
          SOS
        </Text>
      </FloatingCard>
    </Pressable>
  );
}

/** Under way, the instruments replace the search bar and the prompts. */
export function TopControls({ isUnderWay }: { isUnderWay: boolean }) {
  const insets = useSafeAreaInsets();
  // Two controls open a modal, which iOS cannot present from under an open sheet.
  const isSheetOpen = usePathname() !== '/';
  const { showsCrosshair } = useLocalState(layerSelectionState);
  const top = insets.top + CONTROL_GAP;
  return (
    <CameraPaddingView edge="top" offset={top} style={[styles.controls, { top }]}>
      {isUnderWay && !isSheetOpen ? <InstrumentPanel /> : <SearchBar />}
      {!isSheetOpen && (
        <View style={styles.buttonRow}>
          <RecordButton />
          <View style={styles.buttonRow}>
            {isUnderWay && (
              <FloatingButton
                icon="magnify"
                label="Search"
                onPress={() => router.navigate('/search')}
              />
            )}
            <EmergencyButton />
          </View>
        </View>
      )}
      <MapSummary isHidden={isSheetOpen || isUnderWay} />
      {showsCrosshair && !isSheetOpen && !isUnderWay && <CrosshairReadout />}
      <View style={[styles.cards, isUnderWay && styles.narrowCards]}>
        <RecordingAlert />
        <MapPrompts showsTips={!isUnderWay && !showsCrosshair} />
        {!isSheetOpen && !isUnderWay && <SpotFilterNotice />}
      </View>
      <ToastOutlet style={isUnderWay && styles.coveringToast} />
    </CameraPaddingView>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    gap: CONTROL_GAP,
    // On a small phone, the SOS button can reach the bottom controls.
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  cards: { gap: CONTROL_GAP, pointerEvents: 'box-none' },
  // Below the instruments, a card or a toast would take the taps meant for Quick Catch.
  narrowCards: { marginRight: QUICK_CATCH_BUTTON_SIZE + CONTROL_GAP },
  coveringToast: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    minHeight: 70,
    alignContent: 'center',
  },
  buttonRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: CONTROL_GAP,
    pointerEvents: 'box-none',
  },
  emergencyButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    padding: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  emergencyText: { fontWeight: '800' },
});
