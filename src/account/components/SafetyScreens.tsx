import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAppStore } from '@/store/StoreContext';
import { Button } from '@/ui/Button';
import { useAction } from '@/ui/hooks/useAction';
import { Icon } from '@/ui/Icon';
import { ScrollBody } from '@/ui/ScrollBody';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { acceptDisclaimer } from '../disclaimer';

const PARAGRAPHS = [
  {
    title: 'Steer by official charts',
    text: 'The map shows no channels, shoals or hazards. Wreck positions and depths are approximate. Carry current charts and keep a lookout.',
  },
  {
    title: 'Forecasts can be wrong or old',
    text: 'Waves, wind, tides and currents are predictions, and warnings and notices can arrive late or not at all. Check the age of what you read, and listen to NOAA Weather Radio.',
  },
  {
    title: 'The skipper decides',
    text: 'You are responsible for your boat, your crew and the choice to go. Fishing ratings and checklists are only a guide.',
  },
  {
    title: 'Saltmark can’t call for help',
    text: 'Nobody is watching your position. In an emergency, call the Coast Guard on VHF channel 16 or dial 911.',
  },
];

function SafetyNotice() {
  return (
    <ScrollBody contentContainerStyle={styles.content}>
      <View style={styles.heading}>
        <Icon name="alert" size={56} color="warning" />
        <Text role="heading" variant="value" align="center">
          Not for navigation
        </Text>
      </View>
      {PARAGRAPHS.map(({ title, text }) => (
        <View key={title} style={styles.paragraph}>
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <Text variant="caption">{text}</Text>
        </View>
      ))}
    </ScrollBody>
  );
}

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

export function SafetyScreen() {
  return (
    <Sheet title="Safety Notice">
      <SafetyNotice />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { paddingHorizontal: 24, paddingTop: 24 },
  heading: { alignItems: 'center', gap: 8, marginBottom: 8 },
  paragraph: { gap: 4 },
  button: { marginHorizontal: 24, marginVertical: 16 },
});
