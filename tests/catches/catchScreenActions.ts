import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { JPEG } from '@tests/photos/photoDevice';
import { fillField, pressButton } from '@tests/support/renderApp';

/** Opens the editor from a list, and waits for its GPS position. */
export async function enterRedfish(weightText) {
  await pressButton('Add Catch');
  await pressButton('Redfish');
  await fillField('Weight', weightText);
  await screen.findByText(/27° 36\.000′ N/);
}

export async function takePhoto(device) {
  device.services.photoPicker.queuedResults.push({ status: 'picked', jpegs: [JPEG] });
  await pressButton('Camera');
  await screen.findByRole('button', { name: 'View photo 1' });
}

export function waitForEditorToClose() {
  return waitFor(() => expect(screen.queryAllByLabelText('Weight').length).toBe(0));
}

export async function saveEditor() {
  await pressButton('Save');
  await waitForEditorToClose();
}

export function createTapCounter() {
  const counter = {
    count: 0,
    /** `index` selects among buttons with the same name. */
    async pressButton(name, index = 0) {
      counter.count += 1;
      await fireEventAsync.press((await screen.findAllByRole('button', { name }))[index]);
    },
  };
  return counter;
}
