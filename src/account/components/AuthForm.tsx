import { useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { z } from 'zod';
import { InputError } from '@domain/InputError';
import { RemoteError, type RemoteErrorKind } from '@/services/RemoteError';
import { useServices } from '@/services/ServicesContext';
import { Banner } from '@/ui/Banner';
import { Button, IconButton, type ButtonProps } from '@/ui/Button';
import { TextField } from '@/ui/forms/TextField';
import type { EditorState, FieldProps } from '@/ui/forms/useEditor';
import { useAction } from '@/ui/hooks/useAction';
import { Section } from '@/ui/Section';

const MIN_PASSWORD_LENGTH = 8;

export const emailSchema = z.object({
  email: z.email({
    pattern: z.regexes.unicodeEmail,
    error: 'Enter an email like name@example.com',
  }),
});

export const signInSchema = emailSchema.extend({ password: z.string('Enter your password') });

export const signUpSchema = emailSchema.extend({
  password: z.string(`Use at least ${MIN_PASSWORD_LENGTH} characters`).min(MIN_PASSWORD_LENGTH),
});

type EmailFieldProps<Values> = FieldProps<Values, string> & {
  returnKeyType: 'next' | 'send';
  onSubmitEditing(): void;
};

export function EmailField<Values>(props: EmailFieldProps<Values>) {
  return (
    <TextField
      {...props}
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      // iOS offers saved passwords only beside a `username` field.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
    />
  );
}

type LoginSectionProps = {
  editor: EditorState<z.infer<typeof signInSchema>>;
  title?: string;
  emailLabel?: string;
  isNewPassword?: boolean;
  onSubmit(): void;
};

/** The fields of `signInSchema` and `signUpSchema`. */
export function LoginSection(props: LoginSectionProps) {
  const { editor, title, emailLabel = 'Email', isNewPassword, onSubmit } = props;
  const passwordRef = useRef<TextInput>(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  return (
    <Section title={title}>
      <EmailField
        editor={editor}
        name="email"
        label={emailLabel}
        returnKeyType="next"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <TextField
        ref={passwordRef}
        editor={editor}
        name="password"
        label="Password"
        placeholder={isNewPassword ? `At least ${MIN_PASSWORD_LENGTH} characters` : 'Your password'}
        autoComplete={isNewPassword ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        secureTextEntry={!isPasswordVisible}
        keepsWhitespace
        onSubmitEditing={onSubmit}
        trailing={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isPasswordVisible ? 'Hide password' : 'Show password'}
            color="secondaryText"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
    </Section>
  );
}

/** The failures that the user can correct. `formatError` explains the others. */
const AUTH_ERROR_MESSAGES: Partial<Record<RemoteErrorKind, string>> = {
  invalidEmail: 'That email address doesn’t look right. Check it and try again.',
  invalidCredential: 'That email and password don’t match. Try again or reset your password.',
  emailInUse: 'That email already has an account. Sign in the way you did before.',
  weakPassword: 'That password is too easy to guess. Choose a longer one.',
  userDisabled: 'This account has been turned off and can’t sign in.',
  userMismatch: 'That’s a different account. Choose the one you use with Saltmark.',
  unauthenticated: 'Your sign-in couldn’t be confirmed. Please try again.',
  rateLimited: 'Too many tries. Wait a few minutes and try again.',
};

const OFFLINE_MESSAGE = 'You’re offline. Connect to the internet and try again.';

/** `useAction` for a request to the sign-in service. `failure` explains the last run's error. */
export function useAuthAction<Args extends unknown[]>(
  failureTitle: string,
  action: (...args: Args) => Promise<unknown>,
) {
  const { network } = useServices();
  const [failure, setFailure] = useState<string>();
  const clearFailure = () => setFailure(undefined);

  function throwInputError(error: unknown): never {
    if (!(error instanceof RemoteError)) throw error;
    const isOffline = error.kind === 'unavailable' && !network.isOnline();
    const message = isOffline ? OFFLINE_MESSAGE : AUTH_ERROR_MESSAGES[error.kind];
    throw message ? new InputError(message) : error;
  }

  async function runAction(...args: Args) {
    // The keyboard would cover the outcome.
    Keyboard.dismiss();
    clearFailure();
    await action(...args).catch(throwInputError);
  }

  return { ...useAction(failureTitle, runAction, setFailure), failure, clearFailure };
}

type SubmitButtonProps = Pick<ButtonProps, 'label' | 'variant'> & {
  action: { failure?: string; isPending: boolean; runAction(): void };
};

/** The button of a `useAuthAction`, below its failure. */
export function SubmitButton({ action, ...buttonProps }: SubmitButtonProps) {
  return (
    <>
      {!!action.failure && <Banner severity="error" message={action.failure} />}
      <Button {...buttonProps} isPending={action.isPending} onPress={action.runAction} />
    </>
  );
}
