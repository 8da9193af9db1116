import { screen, waitFor } from '@testing-library/react-native';
import { createEmulatorDevice, createIsolatedClient } from '@dev/devices/emulatorDevice';
import { signInDevice, signUpDevice } from '@dev/devices/fakeDevice';
import { routeThroughNetwork } from '@dev/fakes/fakeNetwork';
import { enterRedfish, saveEditor, takePhoto } from '@tests/catches/catchScreenActions';
import { JPEG } from '@tests/photos/photoDevice';
import { renderApp } from '@tests/support/renderApp';
import { waitUntil } from '@tests/support/waitUntil';
import { createFirestoreMediaStore } from '@/adapters/firebase/firestoreMediaStore';
import { RemoteError } from '@/services/RemoteError';
import { getRecords } from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';

/** Uses the production MediaStore, so that two devices share nothing but the emulators. */
function createDevice(login) {
  const client = createIsolatedClient();
  const device = createEmulatorDevice({ client, login });
  const { documentFiles, network } = device.services;
  device.services.mediaStore = routeThroughNetwork(
    createFirestoreMediaStore(client, documentFiles.readUri),
    network,
    () => new RemoteError('unavailable', 'The network is offline'),
  );
  return device;
}

async function pullCatchAndPhoto({ store }) {
  await syncNow(store);
  return getRecords(store, 'catches').length > 0 && getRecords(store, 'photos').length > 0;
}

test('a catch added offline reaches a second device with its photo after reconnecting', async () => {
  const firstDevice = await signUpDevice(createDevice());
  await syncNow(firstDevice.store);
  const secondDevice = await signInDevice(createDevice(firstDevice.login));

  firstDevice.services.network.setState('offline');
  await renderApp(firstDevice, '/catches');
  await enterRedfish('8.2');
  await takePhoto(firstDevice);
  await saveEditor();
  expect(await screen.findByText('Photo pending')).toBeOnTheScreen();

  firstDevice.services.network.setState('online');
  await waitFor(() => expect(screen.queryByText('Photo pending')).not.toBeOnTheScreen());
  await waitUntil(() => pullCatchAndPhoto(secondDevice));
  screen.unmount();

  await renderApp(secondDevice, '/catches');
  expect(await screen.findByText('8.2 lb')).toBeOnTheScreen();
  const [{ uri }] = (await screen.findByTestId('photo')).props.source;
  expect(await secondDevice.services.cacheFiles.readUri(uri)).toEqual(JPEG);
});
