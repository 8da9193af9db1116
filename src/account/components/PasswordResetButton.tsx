import { useState } from 'react';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { useEditor } from '@/ui/forms/useEditor';
import { FormBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { ModalSheet } from '@/ui/Sheet';
import { EmptyState } from '@/ui/States';
import { EmailField, emailSchema, SubmitButton, useAuthAction } from './AuthForm';

type Props = { initialEmail?: string };

function PasswordResetSheet({ initialEmail, onClose }: Props & { onClose(): void }) {
  const { auth } = useServices();
  const editor = useEditor({ schema: emailSchema, defaultValues: { email: initialEmail } });
  const [recipient, setRecipient] = useState<string>();

  const sendLink = useAuthAction('Couldn’t send the link', () =>
    editor.form.handleSubmit(async ({ email }) => {
      await auth.sendPasswordReset(email);
      setRecipient(email);
    })(),
  );

  return (
    <ModalSheet title="Reset Password" onClose={onClose}>
      {recipient ? (
        <EmptyState
          icon="email-check-outline"
          color="success"
          title="Check your email"
          message={`If ${recipient} has an account, a link to choose a new password is on its way.`}
          action={{ label: 'Done', onPress: onClose }}
        />
      ) : (
        <FormBody>
          <Section footer="We’ll email you a link to choose a new password.">
            <EmailField
              editor={editor}
              name="email"
              label="Email"
              returnKeyType="send"
              onSubmitEditing={sendLink.runAction}
            />
          </Section>
          <SubmitButton label="Send Link" action={sendLink} />
        </FormBody>
      )}
    </ModalSheet>
  );
}

export function PasswordResetButton({ initialEmail }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="plain" label="Forgot Password?" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PasswordResetSheet initialEmail={initialEmail} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
