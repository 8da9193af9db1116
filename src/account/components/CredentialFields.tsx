import { useState, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { IconButton } from '@/ui/Button';
import { TextField } from '@/ui/forms/TextField';
import type { FieldProps } from '@/ui/forms/useEditor';
import { MIN_PASSWORD_LENGTH } from '../credentialSchemas';

type Props<Values> = Omit<FieldProps<Values, string>, 'label'> & { onSubmitEditing(): void };

export function EmailField<Values>({
  label = 'Email',
  ...props
}: Props<Values> & { label?: string; returnKeyType: 'next' | 'send' }) {
  return (
    <TextField
      {...props}
      label={label}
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

export function PasswordField<Values>({
  isNew = false,
  ...props
}: Props<Values> & { ref?: Ref<TextInput>; isNew?: boolean }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...props}
      label="Password"
      placeholder={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : 'Your password'}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      secureTextEntry={!isVisible}
      keepsWhitespace
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          color="secondaryText"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
