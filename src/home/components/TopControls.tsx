import { usePathname } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HomeRegionPrompt } from '@/account/components/HomeRegionPrompt';
import { ActiveTripCard } from '@/trips/components/ActiveTripCard';
import { RecordButton } from '@/trips/components/RecordButton';
import { SCREEN_MARGIN } from '@/ui/theme/metrics';
import { ToastOutlet } from '@/ui/toast/ToastOutlet';
import { SearchBar } from '../search/SearchBar';
import { ExpiredSignInCard } from './ExpiredSignInCard';
import { MapHint } from './MapHint';

const CONTROL_GAP = 8;

export function TopControls() {
  const insets = useSafeAreaInsets();
  // Two controls open a modal, which iOS cannot present from under an open sheet.
  const isSheetOpen = usePathname() !== '/';
  return (
    <View style={[styles.controls, { top: insets.top + CONTROL_GAP }]}>
      <SearchBar />
      <ActiveTripCard />
      {!isSheetOpen && <HomeRegionPrompt />}
      {!isSheetOpen && <ExpiredSignInCard />}
      <MapHint />
      <ToastOutlet />
      {!isSheetOpen && <RecordButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    gap: CONTROL_GAP,
    pointerEvents: 'box-none',
  },
});
