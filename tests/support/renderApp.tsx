import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { restartDevice } from '@dev/devices/fakeDevice';
import { FakeDialogHost } from '@dev/fakes/FakeDialogHost';
import { acceptDisclaimer } from '@/account/disclaimer';
import { layerSelectionState, updateLayerSelection } from '@/home/layers/layerSelection';
import { getLocalState } from '@/store/localState';
import { restoreSession } from '@/store/session';
import { StoreProvider } from '@/store/StoreContext';
import { defineTrackTask } from '@/trips/recording/defineTrackTask';

// These run the app with the layer that a new account has.
const DEFAULT_LAYER_PATH_PATTERN = /[\\/](acceptance|samples|benchmarks)[\\/][^\\/]+$/;

/** Loading and drawing SST under every screen is slow. A selection that a test has stored stays. */
async function removeDefaultLayer(store) {
  if (!store.session.user || DEFAULT_LAYER_PATH_PATTERN.test(expect.getState().testPath)) return;
  const isDefault = getLocalState(store, layerSelectionState) === layerSelectionState.defaultValue;
  if (isDefault) await updateLayerSelection(store, { oceanLayer: null });
}

/**
 * Renders the whole app on `device` at `url`. Unlike `renderRouter` it keeps real timers, which the
 * emulator clients need. The router is global, so render one device at a time.
 */
export async function renderApp(device, url = '/', { isFirstLaunch = false } = {}) {
  defineTrackTask(device.store);
  await restoreSession(device.store);
  if (!isFirstLaunch) await acceptDisclaimer(device.store);
  await removeDefaultLayer(device.store);
  render(
    <StoreProvider store={device.store}>
      <ExpoRoot context={getMockContext('./src/app')} location={url} />
      <FakeDialogHost dialogs={device.services.dialogs} />
    </StoreProvider>,
  );
}

/** Unmounts the app and renders it again from what `device` has persisted. */
export async function restartApp(device, url = '/') {
  screen.unmount();
  await restartDevice(device);
  await renderApp(device, url);
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function pressDialogButton(name) {
  const dialog = await screen.findByTestId('dialog');
  fireEvent.press(within(dialog).getByRole('button', { name }));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Finds the topmost map, also while a sheet covers it. */
export async function findMap() {
  return (await screen.findAllByTestId('map', { includeHiddenElements: true })).at(-1);
}

/** Waits until the map's summary has its wind and advisories, and so has no request to send. */
export function waitForMapSummary() {
  return screen.findByLabelText(/^Conditions at the map’s center.* kt[^…]*$/);
}
