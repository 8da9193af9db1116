import { act, renderHook } from '@testing-library/react-native';
import type { AppStore } from '@/store/appStore';
import { updateProfile, useProfile } from '@/store/profile';
import { closeSession, useSession } from '@/store/session';
import { StoreProvider } from '@/store/StoreContext';
import { useSyncStatus } from '@/store/sync/syncStatus';
import { useRecord, useRecords } from '@/store/useRecords';
import { openDevice, saveSpot } from './storeDevice';

function renderStoreHook<Result>(store: AppStore, useValue: () => Result) {
  return renderHook(useValue, {
    wrapper: ({ children }) => <StoreProvider store={store}>{children}</StoreProvider>,
  });
}

test('useRecords shows a saved record', async () => {
  const { store } = await openDevice();
  const { result } = renderStoreHook(store, () => useRecords('spots'));

  await act(() => saveSpot(store, 'reef'));

  expect(result.current).toMatchObject([{ id: 'reef' }]);
});

test('useRecord re-renders only for its own record', async () => {
  const { store } = await openDevice();
  const renderedNames: unknown[] = [];
  renderStoreHook(store, () => renderedNames.push(useRecord('spots', 'reef')?.name));

  await act(() => saveSpot(store, 'reef'));
  await act(() => saveSpot(store, 'ledge'));

  expect(renderedNames).toEqual([undefined, 'reef']);
});

test('useProfile shows a changed setting', async () => {
  const { store } = await openDevice();
  const { result } = renderStoreHook(store, useProfile);

  await act(() => updateProfile(store, { units: 'metric' }));

  expect(result.current.units).toBe('metric');
});

test('useSyncStatus counts a pending record', async () => {
  const { store } = await openDevice();
  const { result } = renderStoreHook(store, () => useSyncStatus().pendingCount);

  await act(() => saveSpot(store, 'reef'));

  expect(result.current).toBe(1);
});

test('the session and its records close in one render', async () => {
  const { store } = await openDevice();
  await saveSpot(store, 'reef');
  const renders: unknown[] = [];
  renderStoreHook(store, () => renders.push([useSession().status, useRecords('spots').length]));

  await act(() => closeSession(store));

  expect(renders).toEqual([
    ['signedIn', 1],
    ['signedOut', 0],
  ]);
});
