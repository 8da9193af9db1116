import { screen, waitFor } from '@testing-library/react-native';
import { addEmulatorDevice, signUpOnEmulator } from '@dev/devices/emulatorDevice';
import { enterRedfish, saveEditor, takePhoto } from '@tests/catches/catchScreenActions';
import { JPEG } from '@tests/photos/photoDevice';
import { renderApp } from '@tests/support/renderApp';
import { waitUntil } from '@tests/support/waitUntil';
import { getRecords } from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';

async function pullCatchAndPhoto({ store }) {
  await syncNow(store);
  return getRecords(store, 'catches').length > 0 && getRecords(store, 'photos').length > 0;
}

test('a catch added offline reaches a second device with its photo after reconnecting', async () => {
  const firstDevice = await signUpOnEmulator();
  await syncNow(firstDevice.store);
  const secondDevice = await addEmulatorDevice(firstDevice);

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
