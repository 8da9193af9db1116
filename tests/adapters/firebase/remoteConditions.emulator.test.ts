import { createEmulatorDevice, signUpOnEmulator } from '@dev/devices/emulatorDevice';
import { calculateVersion } from '@domain/conditions/cacheDocument';
import { getCacheId } from '@domain/conditions/keys';

const KEY = { type: 'waterLevel', stationId: '8452660' };
const TILE_KEY = { type: 'tile', layer: 'chlorophyll', level: 'detail', south: 40, west: -72 };

let remoteConditions;

beforeAll(async () => {
  ({ remoteConditions } = (await signUpOnEmulator()).backend);
});

test('a refreshed key has a document whose content has the reported version', async () => {
  const [{ metadata }] = await remoteConditions.refreshKeys({ keys: [KEY] });

  const document = await remoteConditions.readDocument(KEY);

  expect(document).toMatchObject(metadata);
  expect(calculateVersion(document)).toBe(metadata.version);
});

test('a key that was never refreshed has no document', async () => {
  expect(await remoteConditions.readDocument({ ...KEY, stationId: '000' })).toBeNull();
});

test("the index of a product lists a stored document's version", async () => {
  const { version, fetchedAt } = await remoteConditions.readDocument(TILE_KEY);

  const index = await remoteConditions.readVersionIndex('chlorophyll');

  expect(index[getCacheId(TILE_KEY)]).toEqual({ version, fetchedAt });
});

test('a product that was never stored has an empty index', async () => {
  expect(await remoteConditions.readVersionIndex('sst_1999-01-01')).toEqual({});
});

test('a refresh while signed out is rejected as unauthenticated', async () => {
  const request = createEmulatorDevice().backend.remoteConditions.refreshKeys({ keys: [KEY] });

  await expect(request).rejects.toMatchObject({ kind: 'unauthenticated' });
});
