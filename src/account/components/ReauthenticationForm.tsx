import type { SignInCredential } from '@/services/auth';
import { useServices } from '@/services/ServicesContext';
import { useLocalState } from '@/store/localState';
import { useSession } from '@/store/session';
import { useSyncStatus } from '@/store/sync/syncStatus';
import type { ButtonProps } from '@/ui/Button';
import { useEditor, useFieldValue } from '@/ui/forms/useEditor';
import { Section } from '@/ui/Section';
import { PROVIDER_NAMES } from '../../services/auth';
import { pendingEmailState } from '../emailAddress';
import { AccountRow } from './AccountRow';
import { LoginSection, signInSchema, SubmitButton, useAuthAction } from './AuthForm';
import { PasswordResetButton } from './PasswordResetButton';

type Props = {
  submitLabel: string;
  /** Titles the dialog that reports a failure after the form has closed. */
  failureTitle?: string;
  submitVariant?: ButtonProps['variant'];
  onSubmit(credential: SignInCredential): Promise<void>;
};

/** Asks the signed-in user for a new credential from the provider of their session. */
export function ReauthenticationForm({
  submitLabel,
  failureTitle = 'Couldn’t sign in',
  submitVariant,
  onSubmit,
}: Props) {
  const { socialSignIn } = useServices();
  const { user } = useSession();
  const pendingEmail = useLocalState(pendingEmailState);
  const isSignInExpired = useSyncStatus().failure === 'signInExpired';
  // A change of address expires the sign-in. It can be made on another phone, so this is editable.
  const expectedEmail = (isSignInExpired && pendingEmail) || user?.email || undefined;
  const editor = useEditor({ schema: signInSchema, defaultValues: { email: expectedEmail } });
  const typedEmail = useFieldValue(editor, 'email');
  const socialProvider = user?.provider === 'password' ? undefined : user?.provider;

  const submitPassword = editor.form.handleSubmit(({ email, password }) =>
    onSubmit({ provider: 'password', email, password }),
  );

  const submit = useAuthAction(failureTitle, async () => {
    if (!socialProvider) return submitPassword();
    const credential = await socialSignIn.requestCredential(socialProvider);
    if (credential) await onSubmit(credential);
  });

  return (
    <Section variant="plain">
      {socialProvider ? (
        <Section footer={`${PROVIDER_NAMES[socialProvider]} will confirm it’s you.`}>
          <AccountRow />
        </Section>
      ) : (
        <LoginSection editor={editor} onSubmit={submit.runAction} />
      )}
      <SubmitButton label={submitLabel} variant={submitVariant} action={submit} />
      {!socialProvider && <PasswordResetButton initialEmail={typedEmail} />}
    </Section>
  );
}
