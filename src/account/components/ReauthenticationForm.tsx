import type { SignInCredential } from '@/services/auth';
import { useServices } from '@/services/ServicesContext';
import { useSession } from '@/store/session';
import { Banner } from '@/ui/Banner';
import { Button, type ButtonProps } from '@/ui/Button';
import { useEditor } from '@/ui/forms/useEditor';
import { Section } from '@/ui/Section';
import { PROVIDER_NAMES } from '../authText';
import { passwordSchema } from '../credentialSchemas';
import { useAuthAction } from '../hooks/useAuthAction';
import { AccountRow } from './AccountRow';
import { PasswordField } from './CredentialFields';
import { PasswordResetButton } from './PasswordResetButton';

type Props = {
  submitLabel: string;
  submitVariant?: ButtonProps['variant'];
  onSubmit(credential: SignInCredential): Promise<void>;
};

/** Asks the signed-in user for a new credential from the provider of their session. */
export function ReauthenticationForm({ submitLabel, submitVariant, onSubmit }: Props) {
  const { socialSignIn } = useServices();
  const { user } = useSession();
  const editor = useEditor({ schema: passwordSchema });
  const socialProvider = user?.provider === 'password' ? undefined : user?.provider;

  const submitPassword = editor.form.handleSubmit(({ password }) =>
    onSubmit({ provider: 'password', email: user?.email ?? '', password }),
  );

  const submit = useAuthAction(submitLabel, async () => {
    if (!socialProvider) return submitPassword();
    const credential = await socialSignIn.requestCredential(socialProvider);
    if (credential) await onSubmit(credential);
  });

  return (
    <Section variant="plain">
      <Section
        footer={socialProvider && `${PROVIDER_NAMES[socialProvider]} will confirm it’s you.`}
      >
        <AccountRow />
        {!socialProvider && (
          <PasswordField editor={editor} name="password" onSubmitEditing={submit.run} />
        )}
      </Section>
      {!!submit.failure && <Banner severity="error" message={submit.failure} />}
      <Button
        label={submitLabel}
        variant={submitVariant}
        isPending={submit.isPending}
        onPress={submit.run}
      />
      {!socialProvider && <PasswordResetButton initialEmail={user?.email ?? undefined} />}
    </Section>
  );
}
