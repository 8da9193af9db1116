import { z } from 'zod';
import { StorageError } from '@/store/errors';
import { defineLocalState, getLocalState, setLocalState } from '@/store/localState';
import { openSession } from '@/store/session';
import { buildUser, launchStore, openDevice } from './storeDevice';

const userCount = defineLocalState({
  name: 'count',
  scope: 'user',
  schema: z.int(),
  defaultValue: 0,
});
const deviceCount = defineLocalState({ ...userCount, scope: 'device' });

test.each([userCount, deviceCount])('a $scope value survives a restart', async (definition) => {
  const { store, services } = await openDevice();
  await setLocalState(store, definition, 3);
  expect(getLocalState(await launchStore(services), definition)).toBe(3);
});

test('a second account reads device values but not user values', async () => {
  const { store } = await openDevice();
  await setLocalState(store, userCount, 3);
  await setLocalState(store, deviceCount, 4);

  await openSession(store, buildUser('user-2'));

  expect([getLocalState(store, userCount), getLocalState(store, deviceCount)]).toEqual([0, 4]);
});

test('concurrent updaters all apply', async () => {
  const { store } = await openDevice();
  await Promise.all([1, 2, 3].map((step) => setLocalState(store, userCount, (sum) => sum + step)));
  expect(getLocalState(store, userCount)).toBe(6);
});

test('a stored value that fails the schema reads as the default', async () => {
  const { services } = await openDevice();
  await services.storage.setItem('device/state/count', '{"value":"three"}');
  expect(getLocalState(await launchStore(services), deviceCount)).toBe(0);
});

test('a failed write leaves the value unchanged', async () => {
  const { store, services } = await openDevice();
  services.storage.setFull(true);

  await expect(setLocalState(store, userCount, 3)).rejects.toThrow(StorageError);

  expect(getLocalState(store, userCount)).toBe(0);
});

test('a value that Android could not read back is refused', async () => {
  const { store } = await openDevice();
  const textState = defineLocalState({
    name: 'text',
    scope: 'user',
    schema: z.string(),
    defaultValue: '',
  });

  await expect(setLocalState(store, textState, 'a'.repeat(2_200_000))).rejects.toThrow(
    StorageError,
  );
});
