import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAppStore } from '@/store/StoreContext';
import { Button } from '@/ui/Button';
import { useAction } from '@/ui/hooks/useAction';
import { useTheme } from '@/ui/theme/useTheme';
import { acceptDisclaimer } from '../disclaimer';
import { SafetyNotice } from './SafetyNotice';

export function SafetyAgreementScreen() {
  const store = useAppStore();
  const { colors } = useTheme();
  const accept = useAction('Couldn’t continue', () => acceptDisclaimer(store));

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.page }]}>
      <SafetyNotice />
      <Button label="I Understand" onPress={accept.runAction} style={styles.button} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  button: { marginHorizontal: 24, marginVertical: 16 },
});
