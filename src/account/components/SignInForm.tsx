import { useState } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import type { SocialProvider } from '@/services/auth';
import { useServices } from '@/services/ServicesContext';
import { useAppStore } from '@/store/StoreContext';
import { Button } from '@/ui/Button';
import { useEditor, useFieldValue } from '@/ui/forms/useEditor';
import { DISABLED_OPACITY, useTheme } from '@/ui/theme';
import { signIn, signInWithProvider, signUp } from '../signIn';
import { LoginSection, signInSchema, signUpSchema, SubmitButton, useAuthAction } from './AuthForm';
import { PasswordResetButton } from './PasswordResetButton';

type SignInMethod = 'password' | SocialProvider;

const SOCIAL_PROVIDERS: SocialProvider[] = Platform.OS === 'ios' ? ['apple', 'google'] : ['google'];

type ProviderButtonProps = {
  provider: SocialProvider;
  isPending: boolean;
  isDisabled: boolean;
  onPress(): void;
};

/** Adds the pending and disabled states to a provider's own button. */
function ProviderButton({ provider, isPending, isDisabled, onPress }: ProviderButtonProps) {
  const { SignInButton } = useServices();
  const { colors, isDark } = useTheme();
  if (isPending) {
    return (
      <ActivityIndicator aria-label="Signing in" color={colors.text} style={styles.provider} />
    );
  }

  return (
    <View style={[styles.provider, isDisabled && styles.disabled]}>
      <SignInButton provider={provider} isDark={isDark} onPress={onPress} />
    </View>
  );
}

export function SignInForm() {
  const store = useAppStore();
  const [isNewAccount, setIsNewAccount] = useState(false);
  const [lastMethod, setLastMethod] = useState<SignInMethod>();
  const editor = useEditor({ schema: isNewAccount ? signUpSchema : signInSchema });
  const typedEmail = useFieldValue(editor, 'email');

  const submitPassword = editor.form.handleSubmit(({ email, password }) =>
    isNewAccount
      ? signUp(store, email, password)
      : signIn(store, { provider: 'password', email, password }),
  );

  const submit = useAuthAction('Couldn’t sign in', (method: SignInMethod) => {
    setLastMethod(method);
    return method === 'password' ? submitPassword() : signInWithProvider(store, method);
  });
  const pendingMethod = submit.isPending ? lastMethod : undefined;
  const passwordAction = {
    failure: submit.failure,
    isPending: pendingMethod === 'password',
    runAction: () => submit.runAction('password'),
  };

  function toggleNewAccount() {
    editor.form.clearErrors();
    submit.clearFailure();
    setIsNewAccount(!isNewAccount);
  }

  return (
    <View style={styles.form}>
      <LoginSection
        editor={editor}
        isNewPassword={isNewAccount}
        onSubmit={passwordAction.runAction}
      />
      <SubmitButton label={isNewAccount ? 'Create Account' : 'Sign In'} action={passwordAction} />
      <View style={[styles.links, isNewAccount && styles.singleLink]}>
        {!isNewAccount && <PasswordResetButton initialEmail={typedEmail} />}
        <Button
          variant="plain"
          label={isNewAccount ? 'I Have an Account' : 'Sign Up'}
          onPress={toggleNewAccount}
        />
      </View>
      {SOCIAL_PROVIDERS.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          isPending={pendingMethod === provider}
          isDisabled={submit.isPending}
          onPress={() => submit.runAction(provider)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 12 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: -6,
    marginBottom: 6,
  },
  provider: { minHeight: 48, justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY, pointerEvents: 'none' },
  singleLink: { justifyContent: 'center' },
});
