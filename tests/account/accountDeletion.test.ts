import { createMemoryDevice, signUpInMemory } from '@dev/devices/memoryDevice';
import { saveCatchWithPhotos } from '@tests/photos/photoDevice';
import { deleteAccount } from '@/account/accountDeletion';
import { signIn } from '@/account/signIn';
import { writeOverlayFile } from '@/map/raster/overlayFiles';
import { loadPhoto } from '@/photos/loadPhoto';
import { RemoteError } from '@/services/RemoteError';

const AUTHORIZATION = { code: 'code', bundleId: 'app.saltmark' };
const CREDENTIAL = { provider: 'apple', idToken: 'token', appleAuthorization: AUTHORIZATION };

test('no file remains, not even a thumbnail that was being created', async () => {
  const device = await signUpInMemory();
  const { store, services, login } = device;
  await saveCatchWithPhotos(device);
  await writeOverlayFile(store, Uint8Array.of(1));
  jest.spyOn(services.photoPicker, 'createThumbnail').mockImplementation(async () => {
    await deleteAccount(store, { provider: 'password', ...login });
    return Uint8Array.of(1);
  });

  await loadPhoto(store, 'photo-1', { variant: 'thumbnail' });

  expect([...services.documentFiles.contents, ...services.cacheFiles.contents]).toEqual([]);
});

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
    revokeAuthorization.mockRejectedValue(new RemoteError('unexpected', 'HTTP 400'));
    await deleteAccount(store, CREDENTIAL);
    expect(store.session.status).toBe('signedOut');
  });

  test('keeps the account if the revocation does not reach the server', async () => {
    revokeAuthorization.mockRejectedValue(new RemoteError('unavailable', 'Timeout'));
    await expect(deleteAccount(store, CREDENTIAL)).rejects.toThrow('Timeout');
    expect(await store.services.auth.resumeAccountDeletion(store.session.user.uid)).toBe(false);
  });
});
