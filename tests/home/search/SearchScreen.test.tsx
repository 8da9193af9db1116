import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { fillField, findMap, pressButton, renderApp } from '@tests/support/renderApp';
import { buildWreck, setBundledWrecks } from '@tests/support/wrecks';
import { createRegion } from '@/map/regions';
import { createSpot } from '@/spots/spotActions';

const FIELD_LABEL = 'Places, spots or coordinates';

let device;

beforeEach(async () => {
  device = await signUpInMemory();
  device.services.network.setState('offline');
  device.services.location.setPermission('granted');
  setBundledWrecks(device, [buildWreck({ name: 'Gray Tern', lat: 40, lon: -73.5 })]);
  await createSpot(device.store, { name: 'Tern Ledge', lat: 27.7, lon: -82.8 });
});

async function enterQuery(query) {
  await renderApp(device);
  await pressButton(/^Search/);
  await fillField(FIELD_LABEL, query);
}

test('an empty query shows example coordinates', async () => {
  await enterQuery('');
  expect(screen.getByText('27 30.000 N 82 30.000 W')).toBeOnTheScreen();
});

test("spots and wrecks are listed from the user's position outward, while offline", async () => {
  await enterQuery('tern');
  const [firstRow, secondRow] = await screen.findAllByRole('button', { name: / nm$/ });

  expect(firstRow).toHaveTextContent(/Tern Ledge.*6 nm/);
  expect(secondRow).toHaveTextContent(/Gray Tern/);
});

test('without location access, distances are from the center of the map', async () => {
  device.services.location.setPermission('denied');
  await enterQuery('tern');

  expect(await screen.findByText(/Distance from the map’s center/)).toBeOnTheScreen();
});

test('a wreck result closes search and opens Wreck Detail', async () => {
  await enterQuery('gray tern');
  await pressButton(/Gray Tern/);

  expect(await screen.findByRole('button', { name: 'Save as spot' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(FIELD_LABEL, { includeHiddenElements: true })).toBeNull();
});

test('a result moves the map to its position', async () => {
  await enterQuery('gray tern');
  await pressButton(/Gray Tern/);
  const map = await findMap();

  await waitFor(() => expect(map.props.region.lon).toBeCloseTo(-73.5));
  expect(map.props.region.lat).toBeCloseTo(40, 1);
});

test('after its sheet closes, a result moves out from under the controls at the top', async () => {
  const controlsHeight = 0.4 * Dimensions.get('window').height;
  await enterQuery('gray tern');
  await pressButton(/Gray Tern/);
  await screen.findByText('Save as spot');
  await pressButton('Close');

  fireEvent(await screen.findByText('Start Trip'), 'layout', {
    nativeEvent: { layout: { height: controlsHeight } },
  });

  const { lat, latSpan } = (await findMap()).props.region;
  expect(0.5 + (lat - 40) / latSpan).toBeCloseTo(0.7, 1);
});

test('a canyon is shown in a wide view', async () => {
  await enterQuery('Hudson Canyon');
  await pressButton(/^Hudson Canyon/);
  const map = await findMap();

  await waitFor(() => expect(map.props.region).toMatchObject({ lon: -72.2, lonSpan: 0.9 }));
});

test('a spot result opens the conditions at the spot', async () => {
  await enterQuery('ledge');
  await pressButton(/Saved spot/);

  expect(await screen.findAllByText(/^27° 42.000′ N/)).not.toHaveLength(0);
});

test("the keyboard's search key goes to typed coordinates", async () => {
  await enterQuery('26 30.000 N 84 15.000 W');
  fireEvent(screen.getByLabelText(FIELD_LABEL), 'submitEditing');
  const map = await findMap();

  await waitFor(() => expect(map.props.region.lon).toBeCloseTo(-84.25));
});

test.each([
  ['a coastal', '27.7, -82.8', 0.08],
  ['an offshore', '39.55, -72.45', 0.9],
])('%s position, %s, is shown in a view %d° wide', async (_, query, expectedLonSpan) => {
  await enterQuery(query);
  fireEvent(await findMap(), 'pan', createRegion({ lat: 30, lon: -80 }, 20));
  await pressButton(/Show on the map/);
  const map = await findMap();

  await waitFor(() => expect(map.props.region.lonSpan).toBeCloseTo(expectedLonSpan));
});

test('a latitude of 95 gives a message and no result', async () => {
  await enterQuery('95, -82.5');

  expect(await screen.findByText('Latitude can’t be more than 90°.')).toBeOnTheScreen();
  expect(screen.queryByText('Show on the map')).toBeNull();
});

test('a name with no match says what to try', async () => {
  await enterQuery('xylophone');
  expect(await screen.findByText(/^No place, wreck or saved spot matches/)).toBeOnTheScreen();
});
