import { screen } from '@testing-library/react-native';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { createCsvFile, importFile } from '@tests/import-export/importFile';
import { fillField, pressButton, renderApp } from '@tests/support/renderApp';
import { buildWreck, setBundledWrecks } from '@tests/support/wrecks';
import { updateLayerSelection } from '@/home/layers/layerSelection';
import { createSpot } from '@/spots/spotActions';
import { updateSpotFilter } from '@/spots/spotFilter';

const POSITION = { lat: 27.6, lon: -82.9 };
let device;

const findMarker = (name) => screen.findByRole('button', { name });

beforeEach(async () => {
  device = await signUpInMemory();
  device.services.network.setState('offline');
});

async function renderMap() {
  await renderApp(device);
  await screen.findByRole('button', { name: 'Layers' });
}

test('a spot and a wreck have their names printed on the map', async () => {
  setBundledWrecks(device, [buildWreck({ name: 'Gray Tern', lat: 27.4, lon: -82.9 })]);
  await updateLayerSelection(device.store, { showsWrecks: true });
  await createSpot(device.store, { name: 'Rock Pile', ...POSITION });
  await renderMap();

  expect(await screen.findByText('Rock Pile', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(await screen.findByText('Gray Tern', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a searched wreck stays on the map, outside the cluster of its neighbors', async () => {
  const names = ['Barge', 'Gray Tern', 'Tug'];
  setBundledWrecks(
    device,
    names.map((name) => buildWreck({ id: name, name, ...POSITION })),
  );
  await renderMap();
  await pressButton(/^Search/);
  await fillField('Places, spots or coordinates', 'gray tern');
  await pressButton(/^Gray Tern/);
  await screen.findByRole('button', { name: 'Save as spot' });
  await pressButton('Close');

  expect(await findMarker('Gray Tern and 2 wrecks')).toBeOnTheScreen();
});

test.each([
  ['saving', (store) => createSpot(store, { name: 'Reef', ...POSITION })],
  ['importing', (store) => importFile(store, createCsvFile('Reef,27.6,-82.9'))],
])('%s a spot shows it, although the layer was off and a filter was set', async (_, addSpot) => {
  await updateLayerSelection(device.store, { showsSpots: false });
  await updateSpotFilter(device.store, { isFavorite: true });
  await renderMap();
  await addSpot(device.store);

  expect(await findMarker('Reef')).toBeOnTheScreen();
});

describe('with a filter', () => {
  beforeEach(async () => {
    await createSpot(device.store, { name: 'Rock Pile', ...POSITION, isFavorite: true });
    await createSpot(device.store, { name: 'Ledge', lat: 27.4, lon: -82.9 });
    await updateSpotFilter(device.store, { isFavorite: true });
    await renderMap();
    await findMarker('Rock Pile');
  });

  test('the map omits the other spots and says so', async () => {
    expect(screen.getByText('1 of 2 spots')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Ledge' })).toBeNull();
  });

  test('Show All brings them back', async () => {
    await pressButton('Show All');
    expect(await findMarker('Ledge')).toBeOnTheScreen();
  });
});
