import { useSession } from '@/store/session';
import { Row } from '@/ui/Row';
import { PROVIDER_NAMES } from '../authText';

export function AccountRow() {
  const { user } = useSession();
  if (!user) return null;
  const method = user.provider === 'password' ? 'Email' : PROVIDER_NAMES[user.provider];
  return (
    <Row
      icon="account"
      iconColor="action"
      title={user.email ?? 'Email not shared'}
      subtitle={`${method} sign-in`}
    />
  );
}
