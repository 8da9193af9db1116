import { closeSession, openSession } from '@/store/session';
import { defineDeviceState, defineSessionState, getSessionScope } from '@/store/sessionScope';
import { buildUser, openDevice } from './storeDevice';

const getSessionList = defineSessionState(() => []);
const getDeviceList = defineDeviceState(() => []);

test('session state lasts through a renewed sign-in', async () => {
  const { store } = await openDevice();
  getSessionList(store).push('value');
  await openSession(store, buildUser());
  expect(getSessionList(store)).toEqual(['value']);
});

test('the next account gets no session state, even one written after the sign-out', async () => {
  const { store } = await openDevice();
  getSessionList(store).push('before');
  await closeSession(store);
  getSessionList(store).push('after');
  await openSession(store, buildUser('user-2'));
  expect(getSessionList(store)).toEqual([]);
});

test('device state outlasts an account switch', async () => {
  const { store } = await openDevice();
  getDeviceList(store).push('value');
  await openSession(store, buildUser('user-2'));
  expect(getDeviceList(store)).toEqual(['value']);
});

test('an account switch aborts only the signal of the previous scope', async () => {
  const { store } = await openDevice();
  const { signal } = getSessionScope(store);
  await openSession(store, buildUser('user-2'));
  expect([signal.aborted, getSessionScope(store).signal.aborted]).toEqual([true, false]);
});
