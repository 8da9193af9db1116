import { createMemoryDevice } from '@dev/devices/memoryDevice';
import { deleteAccount } from '@/account/accountDeletion';
import { signIn } from '@/account/signIn';
import { AuthError } from '@/services/auth';

const AUTHORIZATION = { code: 'code', bundleId: 'app.saltmark' };
const CREDENTIAL = { provider: 'apple', idToken: 'token', appleAuthorization: AUTHORIZATION };

describe('deleting an Apple account', () => {
  let store, revokeAuthorization;

  beforeEach(async () => {
    ({ store } = createMemoryDevice());
    revokeAuthorization = jest.spyOn(store.services.auth, 'revokeAppleAuthorization');
    await signIn(store, CREDENTIAL);
  });

  test('revokes its authorization', async () => {
    await deleteAccount(store, CREDENTIAL);
    expect(revokeAuthorization).toHaveBeenCalledWith(AUTHORIZATION);
  });

  test('continues if the revocation is refused', async () => {
    revokeAuthorization.mockRejectedValue(new AuthError('unknown', 'HTTP 400'));
    await deleteAccount(store, CREDENTIAL);
    expect(store.session.status).toBe('signedOut');
  });

  test('keeps the account if the revocation does not reach the server', async () => {
    revokeAuthorization.mockRejectedValue(new AuthError('unavailable', 'Timeout'));
    await expect(deleteAccount(store, CREDENTIAL)).rejects.toThrow('Timeout');
    expect(await store.services.auth.resumeAccountDeletion(store.session.user.uid)).toBe(false);
  });
});
