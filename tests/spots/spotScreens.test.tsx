import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { findStation } from '@domain/conditions/stations';
import { buildSpotInputs } from '@tests/store/storeDevice';
import { buildSpotFields } from '@tests/support/recordFields';
import {
  fillField,
  findMap,
  pressButton,
  pressDialogButton,
  renderApp,
} from '@tests/support/renderApp';
import { parseWaypointText } from '@/import-export/importing/readImportFile';
import { deleteSpots } from '@/spots/spotActions';
import { updateSpotFilter } from '@/spots/spotFilter';
import { listSpotGroups } from '@/spots/spotList';
import { subscribeToEvent } from '@/store/events';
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
    {
      id: 'far',
      fields: buildSpotFields({
        name: 'Amberjack Ledge',
        lat: 26,
        lon: -84,
        group: 'Offshore',
        depthFt: 180,
      }),
    },
  ]);
  await renderApp(device, url);
}

async function expectListedNames(expectedNames) {
  const getNames = () =>
    screen.queryAllByText(/^(Rock Pile|Amberjack Ledge)$/).map(({ props }) => props.children);
  await waitFor(() => expect(getNames()).toEqual(expectedNames));
}

async function chooseOption(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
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

  test('stores its symbol, color, depth, group and favorite flag', async () => {
    await renderEditor();
    await fillField('Name', 'Grouper Hole');
    await fillField('Depth', '62');
    await fillField('Group', 'Offshore');
    fireEvent(screen.getByRole('switch', { name: 'Favorite' }), 'valueChange', true);
    fireEvent.press(screen.getByRole('radio', { name: 'Reef' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Yellow' }));
    await pressButton('Save');
    await screen.findByRole('heading', { name: 'Grouper Hole' });
    expect(getRecords(device.store, 'spots')).toMatchObject([
      { symbol: 'reef', color: 'yellow', depthFt: 62, group: 'Offshore', isFavorite: true },
    ]);
  });

  test('keeps the tide station that was chosen before saving', async () => {
    const { lat, lon } = findStation('tide', '8724405');
    await renderApp(device, `/conditions?lat=${lat}&lon=${lon}&name=Barge`);
    await pressButton(/^Tide station, Saddlebunch Keys/);
    fireEvent.press(await screen.findByText('Perky'));
    await screen.findByLabelText(/^Tide station, Perky/);
    await pressButton('Save spot');
    await pressButton('Save');
    await waitFor(() =>
      expect(getRecords(device.store, 'spots')).toMatchObject([{ tideStationId: '8724378' }]),
    );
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

test('a pin states its approximate depth', async () => {
  device.services.network.setState('online');
  await renderApp(device, '/pin?lat=27.5&lon=-83.2');
  expect(await screen.findByText(/^Depth about \d+ ft$/)).toBeOnTheScreen();
});

test('a marker opens the detail of its spot', async () => {
  await renderWithSpots('/');
  await pressButton('Rock Pile');
  expect(await screen.findByRole('heading', { name: 'Rock Pile' })).toBeOnTheScreen();
});

test('a spot can be moved to typed coordinates', async () => {
  await renderWithSpots('/spots');
  fireEvent(await screen.findByText('Rock Pile'), 'longPress');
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
  fireEvent(await screen.findByText('Rock Pile'), 'longPress');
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
    expect(await screen.findByText(/^3\.6 nm · 00[5-9]°M$/)).toBeOnTheScreen();
  });

  test('shows coordinates when location is denied', async () => {
    device.services.location.setPermission('denied');
    await renderWithSpots('/spots');
    expect(await screen.findByText('27° 39.600′ N, 82° 48.000′ W')).toBeOnTheScreen();
  });

  test('sorts by name or by distance', async () => {
    await renderWithSpots('/spots');
    await expectListedNames(['Amberjack Ledge', 'Rock Pile']);
    await pressButton('A to Z');
    await expectListedNames(['Rock Pile', 'Amberjack Ledge']);
  });

  test('narrows to the search', async () => {
    await renderWithSpots('/spots');
    await fillField('Search spots', 'snap');
    await expectListedNames(['Rock Pile']);
  });

  test('shows a spot’s depth and group', async () => {
    await renderWithSpots('/spots');
    expect(await screen.findByText(/180 ft deep · Offshore/)).toBeOnTheScreen();
  });

  test('one tap makes a favorite, which the Favorites filter keeps', async () => {
    await renderWithSpots('/spots');
    await pressButton('Add Rock Pile to favorites');
    await pressButton('Favorites');
    await expectListedNames(['Rock Pile']);
  });

  test('narrows to a group', async () => {
    await renderWithSpots('/spots');
    await pressButton('Group');
    await chooseOption(/^Offshore/);
    await expectListedNames(['Amberjack Ledge']);
  });

  test('a filter that matches nothing can be cleared', async () => {
    await renderWithSpots('/spots');
    await pressButton('Favorites');
    await pressButton('Show All Spots');
    await expectListedNames(['Amberjack Ledge', 'Rock Pile']);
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

describe('selected spots', () => {
  const listGroups = () => ['near', 'far'].map((id) => getRecord(device.store, 'spots', id).group);

  async function selectAllSpots() {
    await renderWithSpots('/spots');
    await pressButton('Select spots');
    await pressButton('Select all');
  }

  async function moveToNewGroup(expectedCount = 2) {
    await pressButton('Move');
    await fillField('Search', 'Winter');
    await chooseOption('Use “Winter”');
    await screen.findByText(`Moved ${expectedCount} spots to Winter`);
  }

  async function deleteSelection() {
    await pressButton('Delete');
    await pressDialogButton('Delete');
    await screen.findByText(/^Deleted/);
  }

  test('move to a new group', async () => {
    await selectAllSpots();
    await moveToNewGroup();
    expect(listGroups()).toEqual(['Winter', 'Winter']);
  });

  test('return to their groups after Undo', async () => {
    await selectAllSpots();
    await moveToNewGroup();
    await pressButton('Undo');
    await waitFor(() => expect(listGroups()).toEqual([undefined, 'Offshore']));
  });

  test('do not include those that the filter hides', async () => {
    await updateSpotFilter(device.store, { group: 'Offshore' });
    await selectAllSpots();
    await deleteSelection();
    expect(getRecords(device.store, 'spots')).toMatchObject([{ name: 'Rock Pile' }]);
  });

  test('come back when their deletion is undone', async () => {
    await selectAllSpots();
    await deleteSelection();
    await pressButton('Undo');
    await expectListedNames(['Amberjack Ledge', 'Rock Pile']);
  });

  test('offer no Undo if they were deleted while the confirmation was open', async () => {
    await selectAllSpots();
    await pressButton('Delete');
    await screen.findByTestId('dialog');
    await deleteSpots(device.store, ['near', 'far']);

    await pressDialogButton('Delete');

    await screen.findByText('No spots yet');
    expect(screen.queryByText(/^Deleted/)).toBeNull();
  });

  describe('if storage fills after the first 300 of 301', () => {
    const listSpots = () => getRecords(device.store, 'spots');

    beforeEach(async () => {
      await saveRecords(device.store, 'spots', buildSpotInputs(299));
      await selectAllSpots();
      const unsubscribe = subscribeToEvent(device.store, 'spots', () => {
        device.services.storage.setFull(true);
        unsubscribe();
      });
    });

    test('come back when the partial deletion is undone', async () => {
      await deleteSelection();
      expect(screen.getByTestId('dialog')).toHaveTextContent(/Deleted 300 spots.*storage is full/);
      device.services.storage.setFull(false);
      await pressDialogButton('Undo');
      await waitFor(() => expect(listSpots().length).toBe(301));
    });

    test('come back when a failed Undo is tried again', async () => {
      await deleteSelection();
      await pressDialogButton('Undo');
      await screen.findByText('Couldn’t undo');
      device.services.storage.setFull(false);
      await pressDialogButton('Try Again');
      await waitFor(() => expect(listSpots().length).toBe(301));
    });

    test('return to their groups when the partial move is undone', async () => {
      await moveToNewGroup(300);
      device.services.storage.setFull(false);
      await pressDialogButton('Undo');
      await waitFor(() => expect(listSpotGroups(listSpots())).toEqual(['Offshore']));
    });
  });

  test('are the only ones in the exported file', async () => {
    const { sharing } = device.services;
    await renderWithSpots('/spots');
    await pressButton('Select spots');
    fireEvent.press(await screen.findByRole('checkbox', { name: /^Rock Pile/ }));
    await pressButton('Export');
    await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));

    const [{ bytes }] = sharing.sharedFiles;
    expect(parseWaypointText(Buffer.from(bytes).toString(), 'gpx').waypoints).toMatchObject([
      { name: 'Rock Pile' },
    ]);
  });
});
