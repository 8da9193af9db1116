import { createIsolatedClient, signUpOnEmulator } from '@dev/devices/emulatorDevice';
import { createFakePushGateway } from '@dev/fakes/fakeNotifications';
import { requirePushAvailability } from '@/adapters/firebase/requirePushAvailability';

const client = createIsolatedClient();
const gateway = requirePushAvailability(client, createFakePushGateway('token-1'));

beforeAll(() => signUpOnEmulator({ client }));
afterEach(() => jest.restoreAllMocks());

test('returns the token if the deployment can push', async () => {
  expect(await gateway.register()).toBe('token-1');
});

test('returns no token if the deployment cannot push', async () => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(Response.json({ result: false }));
  expect(await gateway.register()).toBeNull();
});

test('rejects if the server is unreachable, so that a stored token is kept', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('fetch failed'));
  await expect(gateway.register()).rejects.toMatchObject({ kind: 'unavailable' });
});
