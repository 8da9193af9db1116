import { useLocalState } from '@/store/localState';
import { useSession } from '@/store/session';
import { useAppStore } from '@/store/StoreContext';
import { Banner } from '@/ui/Banner';
import { useEditor } from '@/ui/forms/useEditor';
import { Row } from '@/ui/Row';
import { FormBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { useToast } from '@/ui/Toast';
import { pendingEmailState, requestEmailChange } from '../emailAddress';
import { AccountRow } from './AccountRow';
import { LoginSection, signInSchema, SubmitButton, useAuthAction } from './AuthForm';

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
  const submit = useAuthAction('Couldn’t change your email', () =>
    editor.form.handleSubmit(({ email, password }) => requestEmailChange(store, email, password))(),
  );

  return (
    <Section variant="plain">
      <LoginSection
        editor={editor}
        title="Change your address"
        emailLabel="New email"
        onSubmit={submit.runAction}
      />
      {!!pendingEmail && !submit.failure && (
        <Banner
          title="Check your email"
          message={`Open the link sent to ${pendingEmail}, then sign in with that address. No link is sent to an address that already has an account.`}
        />
      )}
      <SubmitButton label="Change Email" action={submit} />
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
