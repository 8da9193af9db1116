import { Image, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { FormBody } from '@/ui/forms/FormBody';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme/useTheme';
import { SignInForm } from './SignInForm';

export function SignInScreen() {
  const { colors, mode } = useTheme();
  return (
    <SafeAreaView edges={['top']} style={[styles.screen, { backgroundColor: colors.page }]}>
      <FormBody contentStyle={styles.content}>
        <View style={styles.brand}>
          {/* The icon is blue and white; the night theme has only reds and ambers. */}
          {mode !== 'night' && (
            <Image source={require('@assets/brand/icon.png')} style={styles.icon} aria-hidden />
          )}
          <Text role="heading" variant="display">
            Saltmark
          </Text>
          <Text color="secondaryText" align="center">
            Tides, waves, catches and your boat, even with no signal.
          </Text>
        </View>
        <SignInForm />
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
  brand: { alignItems: 'center', gap: 4, paddingHorizontal: 24 },
  icon: { width: 88, height: 88, borderRadius: 20, marginBottom: 10 },
});
