import { act, screen } from '@testing-library/react-native';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { enterRedfish, waitForEditorToClose } from '@tests/catches/catchScreenActions';
import { pressButton, renderApp } from '@tests/support/renderApp';
import { readPhotoJpeg } from '@/photos/loadPhoto';
import { RemoteError } from '@/services/RemoteError';
import { getRecords } from '@/store/records';
import { JPEG, saveCatchWithPhotos } from './photoDevice';

test('Save waits for a photo that is being prepared', async () => {
  const device = await signUpInMemory();
  let resolvePick;
  device.services.photoPicker.pickPhotos = () => new Promise((resolve) => (resolvePick = resolve));
  device.services.network.setState('offline');
  await renderApp(device, '/catches');
  await enterRedfish('8');
  await pressButton('Library');
  await pressButton('Save');
  await act(async () => {});

  await act(async () => resolvePick({ status: 'picked', jpegs: [JPEG] }));
  await waitForEditorToClose();

  const [{ photoIds }] = getRecords(device.store, 'catches');
  expect(await readPhotoJpeg(device.store, photoIds[0])).toEqual(JPEG);
});

test('the editor explains that the photo backup is full', async () => {
  const device = await signUpInMemory();
  const error = new RemoteError('quotaExceeded', 'Simulated failure');
  jest.spyOn(device.services.mediaStore, 'put').mockRejectedValue(error);
  await saveCatchWithPhotos(device);
  await renderApp(device, '/catches/edit?id=catch-1');
  expect(await screen.findByText(/Your photo backup is full/)).toBeOnTheScreen();
});
