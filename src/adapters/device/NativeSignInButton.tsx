import { GoogleSigninButton } from '@react-native-google-signin/google-signin';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { StyleSheet } from 'react-native';
import type { SignInButtonProps } from '@/services/auth';

export function NativeSignInButton({ provider, isDark, onPress }: SignInButtonProps) {
  if (provider === 'google') {
    return (
      <GoogleSigninButton
        size={GoogleSigninButton.Size.Wide}
        color={isDark ? 'dark' : 'light'}
        onPress={onPress}
        style={styles.google}
      />
    );
  }

  const { BLACK, WHITE } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={isDark ? WHITE : BLACK}
      cornerRadius={4}
      onPress={onPress}
      style={styles.apple}
    />
  );
}

const styles = StyleSheet.create({
  // Google's button has a fixed height, which includes a margin of 4 for its shadow.
  google: { width: '100%', height: 48 },
  apple: { height: 44, marginHorizontal: 4 },
});
