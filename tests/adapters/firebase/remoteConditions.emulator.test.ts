import { createEmulatorDevice, signUpOnEmulator } from '@dev/devices/emulatorDevice';
import { decodePayload } from '@domain/conditions/payloadCodec';
import { waitUntil } from '@tests/support/waitUntil';

const KEY = { type: 'marineZone', latTenths: 412, lonTenths: -711 };

test('a refreshed key has a document with the reported time and a decodable payload', async () => {
  const { remoteConditions } = (await signUpOnEmulator()).backend;
  let result;
  await waitUntil(async () => {
    [result] = await remoteConditions.refreshKeys([KEY]);
    return result.status === 'fresh';
  });

  const document = await remoteConditions.readDocument(KEY);

  expect(document.fetchedAt).toBe(result.fetchedAt);
  expect(decodePayload(KEY, document.payload).zoneId).toMatch(/^[A-Z]{2}Z\d{3}$/);
});

test('a key that was never refreshed has no document', async () => {
  const { remoteConditions } = (await signUpOnEmulator()).backend;

  expect(await remoteConditions.readDocument({ ...KEY, latTenths: -899 })).toBeNull();
});

test('a refresh while signed out is rejected as unauthenticated', async () => {
  const { remoteConditions } = createEmulatorDevice().backend;

  await expect(remoteConditions.refreshKeys([KEY])).rejects.toMatchObject({
    kind: 'unauthenticated',
  });
});
