import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { buildSpotFields } from '@tests/support/recordFields';
import {
  fillField,
  findMap,
  pressButton,
  pressDialogButton,
  renderApp,
} from '@tests/support/renderApp';
import { getRecord, getRecords, saveRecords } from '@/store/records';

const PIN_POSITION = { lat: 27.5, lon: -82.9 };
let device;

beforeEach(async () => {
  device = await signUpInMemory();
  device.services.network.setState('offline');
  device.services.location.setPosition({ lat: 27.6, lon: -82.8 });
});

async function renderWithSpots(url) {
  await saveRecords(device.store, 'spots', [
    {
      id: 'near',
      fields: buildSpotFields({ name: 'Rock Pile', note: 'Snapper', lat: 27.66, lon: -82.8 }),
    },
    { id: 'far', fields: buildSpotFields({ name: 'Amberjack Ledge', lat: 26, lon: -84 }) },
  ]);
  await renderApp(device, url);
}

async function expectListedNames(expectedNames) {
  const getNames = () =>
    screen.queryAllByText(/^(Rock Pile|Amberjack Ledge)$/).map(({ props }) => props.children);
  await waitFor(() => expect(getNames()).toEqual(expectedNames));
}

describe('a new spot', () => {
  const renderEditor = () => renderApp(device, '/spots/edit?lat=27.5&lon=-82.9');

  test('is saved offline from a long press on the map', async () => {
    await renderApp(device);
    fireEvent(await findMap(), 'longPress', PIN_POSITION);
    await pressButton('Save spot');
    await fillField('Name', ' Grouper Hole ');
    await pressButton('Save');
    await screen.findByRole('heading', { name: 'Grouper Hole' });
    expect(getRecords(device.store, 'spots')).toMatchObject([
      { name: 'Grouper Hole', ...PIN_POSITION },
    ]);
  });

  test.each([
    ['  ', 'Name is required'],
    ['a'.repeat(61), 'Name must be 60 characters or fewer'],
  ])('named "%s" is refused with "%s"', async (name, message) => {
    await renderEditor();
    await fillField('Name', name);
    await pressButton('Save');
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('needs a position', async () => {
    await renderApp(device, '/spots');
    await pressButton('Add spot');
    await pressButton('Save');
    expect(await screen.findByText('Choose a position')).toBeOnTheScreen();
  });

  test('starts with the name and note of its link', async () => {
    await renderApp(device, '/spots/edit?lat=27.5&lon=-82.9&name=Barge&note=80%20ft');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Barge');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('80 ft');
  });

  test('keeps its typed name when storage is full', async () => {
    await renderEditor();
    await fillField('Name', 'Grouper Hole');
    device.services.storage.setFull(true);
    await pressButton('Save');
    await screen.findByText(/storage is full/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Grouper Hole');
  });
});

test('the coordinates of a pin can be copied', async () => {
  await renderApp(device, '/pin?lat=27.5&lon=-82.9');
  await pressButton(/^Copy coordinates/);
  await screen.findByText('Coordinates copied');
  expect(device.services.clipboard.copiedTexts).toEqual(['27° 30.000′ N, 82° 54.000′ W']);
});

test('a marker opens the detail of its spot', async () => {
  await renderWithSpots('/');
  await pressButton('Rock Pile');
  expect(await screen.findByRole('heading', { name: 'Rock Pile' })).toBeOnTheScreen();
});

test('a spot can be moved to typed coordinates', async () => {
  await renderWithSpots('/spots');
  await pressButton('Actions for Rock Pile');
  await pressDialogButton('Edit Spot');
  await pressButton(/^Position/);
  await fillField('Coordinates', '27 45.000 N 83 15.000 W');
  await pressButton('Done');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Saved Spots' });
  expect(getRecord(device.store, 'spots', 'near')).toMatchObject({
    name: 'Rock Pile',
    lat: 27.75,
    lon: -83.25,
  });
});

test('deleting in the editor returns to the list', async () => {
  await renderWithSpots('/spots');
  await pressButton('Actions for Rock Pile');
  await pressDialogButton('Edit Spot');
  await screen.findByLabelText('Name');
  await pressButton('Delete Spot');
  await pressDialogButton('Delete');
  await expectListedNames(['Amberjack Ledge']);
});

describe('the list', () => {
  test('explains the long press when it is empty', async () => {
    await renderApp(device, '/spots');
    expect(await screen.findByText(/^Touch and hold the map to drop a pin/)).toBeOnTheScreen();
  });

  test('shows range and bearing', async () => {
    await renderWithSpots('/spots');
    expect(await screen.findByText('3.6 nm · 000°T')).toBeOnTheScreen();
  });

  test('shows coordinates when location is denied', async () => {
    device.services.location.setPermission('denied');
    await renderWithSpots('/spots');
    expect(await screen.findByText('27° 39.600′ N, 82° 48.000′ W')).toBeOnTheScreen();
  });

  test('sorts by name or by distance', async () => {
    await renderWithSpots('/spots');
    await expectListedNames(['Amberjack Ledge', 'Rock Pile']);
    fireEvent.press(screen.getByRole('radio', { name: 'Nearest' }));
    await expectListedNames(['Rock Pile', 'Amberjack Ledge']);
  });

  test('narrows to the search', async () => {
    await renderWithSpots('/spots');
    await fillField('Search spots', 'snap');
    await expectListedNames(['Rock Pile']);
  });

  test('a tap moves the map and opens Spot Detail', async () => {
    await renderWithSpots('/spots');
    fireEvent.press(await screen.findByText('Amberjack Ledge'));
    await screen.findByRole('heading', { name: 'Amberjack Ledge' });
    expect((await findMap()).props.region.lon).toBeCloseTo(-84);
  });

  test('a long press deletes after a confirmation', async () => {
    await renderWithSpots('/spots');
    fireEvent(await screen.findByText('Rock Pile'), 'longPress');
    await pressDialogButton('Delete Spot');
    await screen.findByText('Delete “Rock Pile”?');
    await pressDialogButton('Delete');
    await expectListedNames(['Amberjack Ledge']);
  });
});
