import { useRef } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { useLocalState } from '@/store/localState';
import { useSession } from '@/store/session';
import { useAppStore } from '@/store/StoreContext';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { useEditor } from '@/ui/forms/useEditor';
import { Row } from '@/ui/Row';
import { FormBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { useToast } from '@/ui/Toast';
import { signInSchema } from '../credentialSchemas';
import { pendingEmailState, requestEmailChange } from '../emailAddress';
import { useAuthAction } from '../hooks/useAuthAction';
import { AccountRow } from './AccountRow';
import { EmailField, PasswordField } from './CredentialFields';

const UNVERIFIED_TEXT =
  'Open the link we emailed you, so you know a password reset will reach you. Saltmark works either way.';

function VerificationSection() {
  const { auth } = useAppStore().services;
  const isVerified = useSession().user?.isEmailVerified;
  const showToast = useToast();
  const resend = useAuthAction('Couldn’t send the email', async () => {
    await auth.sendVerificationEmail();
    showToast({ message: 'Sent. Check your spam folder too.' });
  });

  return (
    <>
      <Section footer={isVerified ? undefined : UNVERIFIED_TEXT}>
        <AccountRow />
        {!isVerified && (
          <Row
            title="Send a new link"
            titleColor="action"
            isDisabled={resend.isPending}
            onPress={resend.runAction}
          />
        )}
      </Section>
      {!!resend.failure && <Banner severity="error" message={resend.failure} />}
    </>
  );
}

function ChangeEmailForm() {
  const store = useAppStore();
  const pendingEmail = useLocalState(pendingEmailState);
  const editor = useEditor({ schema: signInSchema });
  const passwordRef = useRef<TextInput>(null);
  const submit = useAuthAction('Couldn’t change your email', () => {
    // The keyboard would cover the outcome.
    Keyboard.dismiss();
    return editor.form.handleSubmit(({ email, password }) =>
      requestEmailChange(store, email, password),
    )();
  });

  return (
    <Section variant="plain">
      <Section title="Change your address">
        <EmailField
          editor={editor}
          name="email"
          label="New email"
          returnKeyType="next"
          onSubmitEditing={() => passwordRef.current?.focus()}
        />
        <PasswordField
          ref={passwordRef}
          editor={editor}
          name="password"
          onSubmitEditing={submit.runAction}
        />
      </Section>
      {!!submit.failure && <Banner severity="error" message={submit.failure} />}
      {!!pendingEmail && !submit.failure && (
        <Banner
          title="Check your email"
          message={`Open the link sent to ${pendingEmail}, then sign in with that address. No link is sent to an address that already has an account.`}
        />
      )}
      <Button label="Change Email" isPending={submit.isPending} onPress={submit.runAction} />
    </Section>
  );
}

export function EmailScreen() {
  return (
    <Sheet title="Email Address">
      <FormBody>
        <VerificationSection />
        <ChangeEmailForm />
      </FormBody>
    </Sheet>
  );
}
