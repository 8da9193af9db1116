import { useSession } from '@/store/session';
import { Badge } from '@/ui/Badge';
import { Row } from '@/ui/Row';
import { PROVIDER_NAMES } from '../../services/auth';

/** `onPressEmail` applies only to an account that signs in with an email and a password. */
export function AccountRow({ onPressEmail }: { onPressEmail?(): void }) {
  const { user } = useSession();
  if (!user) return null;
  const { provider, email, isEmailVerified } = user;
  const onPress = provider === 'password' ? onPressEmail : undefined;
  return (
    <Row
      icon="account"
      iconColor="action"
      title={email ?? 'Email not shared'}
      subtitle={`${provider === 'password' ? 'Email' : PROVIDER_NAMES[provider]} sign-in`}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    >
      {provider === 'password' && !isEmailVerified && (
        <Badge label="Not verified" icon="email-alert-outline" color="warning" />
      )}
    </Row>
  );
}
