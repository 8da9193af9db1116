import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { restartDevice, signInDevice } from '@dev/devices/fakeDevice';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { saveCatchWithPhotos } from '@tests/photos/photoDevice';
import { buildBoatFields, buildCatchFields } from '@tests/support/recordFields';
import {
  fillField,
  findMap,
  pressButton,
  pressDialogButton,
  renderApp,
} from '@tests/support/renderApp';
import { redirectSystemPath } from '@/app/+native-intent';
import { deleteRecord, getRecords, saveRecord } from '@/store/records';
import { closeSession } from '@/store/session';
import {
  createCsvFile,
  createFile,
  createNumberedCsvFile,
  createTrackFile,
  importFile,
  loadFixtureFile,
} from './importFile';

const REEF_FILE = createCsvFile('Reef,40.1,-73.9');
let device;

const getSpots = () => getRecords(device.store, 'spots');

beforeEach(async () => {
  device = await signUpInMemory();
  device.services.network.setState('offline');
});

async function chooseFile(file) {
  jest.spyOn(device.services.documentPicker, 'pickDocument').mockResolvedValue(file);
  await renderApp(device, '/import-export');
  await pressButton('Choose File');
}

describe('the preview', () => {
  test('lists the new spots without saving them', async () => {
    await chooseFile(
      createFile(
        'marks.gpx',
        '<gpx><wpt lat="27.5" lon="-82.5"><name>Bob &amp; Al</name></wpt></gpx>',
      ),
    );
    await screen.findByText('Bob & Al');
    expect(screen.getByLabelText('Map of the new spots')).toBeOnTheScreen();
    expect(getSpots()).toEqual([]);
  });

  test('gives the reason for a skipped row', async () => {
    await chooseFile(createCsvFile('Reef,27.5,-82.5', 'Ledge,27.6,'));
    fireEvent.press(await screen.findByRole('radio', { name: '1 problem' }));
    await screen.findByText('Row 3: Ledge');
    expect(screen.getByText('The longitude is missing.')).toBeOnTheScreen();
  });

  test('offers no import for a file that is already imported', async () => {
    await importFile(device.store, REEF_FILE);
    await chooseFile(REEF_FILE);
    await screen.findByText('You already have everything in this file.');
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });
});

test('an answer applies only to unsigned longitudes', async () => {
  await chooseFile(createCsvFile('Reef,27.5,82.5', 'Guam,13.4,+144.6'));
  await pressButton(/^West/);
  await pressButton('Import');
  await screen.findByText('2 spots imported');
  expect(getSpots()).toMatchObject([{ lon: -82.5 }, { lon: 144.6 }]);
});

test('the result counts what was skipped', async () => {
  await chooseFile(createCsvFile('Reef,27.5,-82.5', 'Reef,27.5,-82.5', 'Ledge,27.6,'));
  await pressButton('Import');
  expect(await screen.findByText('Skipped 1 duplicate and 1 with a problem.')).toBeOnTheScreen();
});

test('a file with only an undated track says what to export instead', async () => {
  await chooseFile(createFile('trail.gpx', '<gpx><trk/></gpx>'));
  expect(
    await screen.findByText(/1 undated track but no waypoints.*export your waypoints/),
  ).toBeOnTheScreen();
});

test('reading shows progress and can be cancelled', async () => {
  let resolveBytes;
  await chooseFile({
    ...REEF_FILE,
    readBytes: () => new Promise((resolve) => (resolveBytes = resolve)),
  });
  await screen.findByRole('progressbar', { name: 'Reading the file' });
  await pressButton('Cancel');
  await act(async () => resolveBytes(REEF_FILE.bytes));
  expect(await screen.findByRole('button', { name: 'Choose File' })).toBeOnTheScreen();
});

test('an import that fills the storage reports its count and can be continued', async () => {
  const { storage } = device.services;
  const { multiSet } = storage;
  const multiSetSpy = jest
    .spyOn(storage, 'multiSet')
    .mockImplementation((entries) =>
      getSpots().length > 0 ? Promise.reject(new Error('The disk is full')) : multiSet(entries),
    );
  await chooseFile(createNumberedCsvFile(300));
  await pressButton('Import');
  await screen.findByText(/storage is full/);
  await pressDialogButton('OK');
  await screen.findByText('250 of 300 spots imported');

  multiSetSpy.mockRestore();
  await pressButton('Import the Rest');
  await screen.findByText('300 spots imported');
  expect(getSpots()).toHaveLength(300);
});

test('Show on Map moves the map to the imported spots', async () => {
  await chooseFile(REEF_FILE);
  await pressButton('Import');
  await pressButton('Show on Map');
  await screen.findByRole('button', { name: 'Reef' });
  expect((await findMap()).props.region.lon).toBeCloseTo(-73.9);
});

test('a waypoint’s depth is shown in the detail of its spot', async () => {
  await chooseFile(loadFixtureFile('waypoint-depth.gpx'));
  await pressButton('Import');
  await pressButton('Show on Map');
  await pressButton('Twin Ledges');
  await screen.findByRole('heading', { name: 'Twin Ledges' });
  expect(screen.getByText(/\b62 ft/)).toBeOnTheScreen();
});

test('Undo Import removes only the spots of that import', async () => {
  await importFile(device.store, REEF_FILE);
  await chooseFile(createCsvFile('Reef,40.1,-73.9', 'Ledge,40.2,-73.8'));
  await pressButton('Import');
  await pressButton('Undo Import');
  await pressDialogButton('Remove');
  await screen.findByRole('button', { name: 'Choose File' });
  expect(getSpots()).toMatchObject([{ name: 'Reef' }]);
});

test('the last import can be undone after a restart', async () => {
  await importFile(device.store, REEF_FILE);
  await restartDevice(device);
  await renderApp(device, '/import-export');
  await pressButton(/^1 spot imported/);
  await pressButton('Undo Import');
  await pressDialogButton('Remove');
  await screen.findByText('Import undone');
  expect(getSpots()).toEqual([]);
});

describe('columns', () => {
  async function chooseRole(columnPattern, roleName) {
    await pressButton(columnPattern);
    await fillField('Search', roleName);
    fireEvent.press(await screen.findByRole('radio', { name: roleName }));
  }

  test('are shown with their roles, and the unused ones are named', async () => {
    await chooseFile(createFile('marks.csv', 'Name,Lat,Lon,Depth,County\nReef,27.5,-83.1,62,Lee'));
    await screen.findByLabelText('Depth is read as Depth, feet');
    expect(screen.getByText('Not imported: County')).toBeOnTheScreen();
  });

  test('can be chosen for a file whose titles are not recognized', async () => {
    await chooseFile(createFile('log.csv', 'Fecha,Pez\n2026-06-13,Robalo'));
    await pressButton('Choose Columns');
    fireEvent.press(await screen.findByRole('radio', { name: 'Catches' }));
    await chooseRole(/^Fecha/, 'Date');
    await chooseRole(/^Pez/, 'Species');
    await pressButton('Done');
    expect(await screen.findByText(/has 1 catch with no position/)).toBeOnTheScreen();
  });
});

describe('a catch log', () => {
  test('is recognized and imported with no question', async () => {
    await chooseFile(loadFixtureFile('catch-log.csv'));
    await screen.findByText('Jun 13, 2026, 7:42 am\n8.25 lb · 27.5 in');
    await pressButton('Import');
    await pressButton('Show Catch Log');
    expect(await screen.findByRole('button', { name: /Snook/ })).toBeOnTheScreen();
    expect(getSpots()).toEqual([]);
  });

  test('with ambiguous dates and no positions takes one answer for each', async () => {
    await chooseFile(createFile('log.csv', 'Date,Species\n3/4/2025,Snook\n5/4/2025,Tarpon'));
    await pressButton(/^Day first/);
    await pressButton(/^Choose a location/);
    await fillField('Coordinates', '27.5, -82.5');
    await pressButton('Done');
    await pressButton('Import');
    await screen.findByText('2 catches imported');
    expect(getRecords(device.store, 'catches')).toMatchObject([
      { lat: 27.5, lon: -82.5, caughtAt: Date.parse('2025-04-03T12:00-04:00') },
      { lat: 27.5, lon: -82.5, caughtAt: Date.parse('2025-04-05T12:00-04:00') },
    ]);
  });
});

test('tracks become trips of the boat that the user chooses', async () => {
  await saveRecord(device.store, 'boats', 'boat-1', buildBoatFields());
  await saveRecord(device.store, 'boats', 'boat-2', buildBoatFields({ name: 'Reel Time' }));
  await chooseFile(createTrackFile('2026-06-13T11:00Z'));
  await pressButton(/^Save 1 track as a trip/);
  fireEvent.press(await screen.findByRole('radio', { name: 'Reel Time' }));
  await pressButton('Import');
  await screen.findByText('1 trip imported');
  expect(getRecords(device.store, 'trips')).toMatchObject([{ boatId: 'boat-2' }]);
});

describe('a file that another app opens', () => {
  const FILE_URI = 'content://mail/attachments/7';

  /** Returns the route that the router would open. */
  function openFile({ isLaunch }) {
    device.services.documentPicker.filesByUri.set(FILE_URI, REEF_FILE);
    return redirectSystemPath({ path: FILE_URI, initial: isLaunch });
  }

  test('is previewed when it launches the app', async () => {
    await renderApp(device, openFile({ isLaunch: true }));
    expect(await screen.findByText('1 spot to import')).toBeOnTheScreen();
  });

  test.each([
    ['/catches', 'Catch Log'],
    ['/import-export', 'Import and Export'],
  ])('is previewed while the app shows %s', async (route, title) => {
    await renderApp(device, route);
    await screen.findByRole('heading', { name: title });
    expect(openFile({ isLaunch: false })).toBeNull();
    expect(await screen.findByText('1 spot to import')).toBeOnTheScreen();
  });

  test('waits until the user has signed in', async () => {
    await closeSession(device.store);
    await renderApp(device, openFile({ isLaunch: true }));
    await screen.findByLabelText('Email');
    device.services.network.setState('online');
    await signInDevice(device);
    expect(await screen.findByText('1 spot to import')).toBeOnTheScreen();
  });

  test('does not affect the app’s own links', () => {
    expect(redirectSystemPath({ path: 'saltmark://catches', initial: true })).toBe(
      'saltmark://catches',
    );
  });
});

describe('a backup', () => {
  test('that Export Everything shared is restored through Choose File', async () => {
    await saveCatchWithPhotos(device);
    await renderApp(device, '/import-export');
    await pressButton('Export Everything');
    const { sharing, documentPicker } = device.services;
    await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
    await deleteRecord(device.store, 'catches', 'catch-1');

    documentPicker.queuedFiles.push({ name: 'backup.zip', bytes: sharing.sharedFiles[0].bytes });
    await pressButton('Choose File');
    await pressButton('Restore');
    await screen.findByText('Backup restored');
    expect(getRecords(device.store, 'catches')).toMatchObject([{ id: 'catch-1' }]);
  });

  test('can be restored again after the storage was full', async () => {
    await chooseFile(loadFixtureFile('backup-v1.zip'));
    device.services.documentFiles.isFull = true;
    await pressButton('Restore');
    await pressDialogButton('OK');
    await screen.findByText('Your last restore didn’t finish');

    device.services.documentFiles.isFull = false;
    await pressButton('Restore');
    expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  });

  test('leaves no copy on the phone once its preview is cancelled', async () => {
    const removeCopy = jest.fn();
    await chooseFile({ ...loadFixtureFile('backup-v1.zip'), removeCopy });
    await screen.findByText('In this backup');
    expect(removeCopy).not.toHaveBeenCalled();
    await pressButton('Cancel');
    await waitFor(() => expect(removeCopy).toHaveBeenCalled());
  });

  test('names the catch whose photo is not on the phone', async () => {
    await saveRecord(device.store, 'catches', 'catch-1', buildCatchFields({ photoIds: ['a'] }));
    await renderApp(device, '/import-export');
    await pressButton('Export Everything');
    await screen.findByText('Exported without 1 photo');
    expect(await screen.findByText('Catch · Redfish · Jun 15, 2026')).toBeOnTheScreen();
  });
});

describe('an export row', () => {
  test('opens the share sheet', async () => {
    await importFile(device.store, REEF_FILE);
    await renderApp(device, '/import-export');
    await pressButton('Export Spots, 1');
    await waitFor(() => expect(device.services.sharing.sharedFiles).toHaveLength(1));
  });

  test('reports full storage', async () => {
    await importFile(device.store, REEF_FILE);
    await renderApp(device, '/import-export');
    device.services.cacheFiles.isFull = true;
    await pressButton('Export Spots, 1');
    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  });

  test('is not a button while it has no records', async () => {
    await renderApp(device, '/import-export');
    await screen.findByLabelText('Export Catches, None yet');
    expect(screen.queryByRole('button', { name: /^Export .*,/ })).toBeNull();
  });
});
