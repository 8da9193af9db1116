import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { findMap, pressButton, pressDialogButton, renderApp } from '@tests/support/renderApp';
import { getRecords } from '@/store/records';
import { createCsvFile, createFile, createNumberedCsvFile, importFile } from './importFile';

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
    expect(screen.getByLabelText('Map of 1 new spot')).toBeOnTheScreen();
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
    await screen.findByText('You already have every waypoint in this file.');
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });
});

test.each([
  ['West', -82.5],
  ['East', 82.5],
])('answering %s applies only to unsigned longitudes', async (answer, expectedLon) => {
  await chooseFile(createCsvFile('Reef,27.5,82.5', 'Ledge,27.6,-82.6'));
  await pressDialogButton(answer);
  await pressButton('Import');
  await screen.findByText('2 spots imported');
  expect(getSpots()).toMatchObject([{ lon: expectedLon }, { lon: -82.6 }]);
});

test('the result counts what was skipped', async () => {
  await chooseFile(createCsvFile('Reef,27.5,-82.5', 'Reef,27.5,-82.5', 'Ledge,27.6,'));
  await pressButton('Import');
  expect(
    await screen.findByText('Skipped 1 duplicate and 1 waypoint with a problem.'),
  ).toBeOnTheScreen();
});

test('a file with only a track says what to export instead', async () => {
  await chooseFile(createFile('trail.gpx', '<gpx><trk/></gpx>'));
  expect(
    await screen.findByText(/1 track but no waypoints.*export your waypoints/),
  ).toBeOnTheScreen();
});

test('reading shows progress and can be stopped', async () => {
  let resolveBytes;
  await chooseFile({
    ...REEF_FILE,
    readBytes: () => new Promise((resolve) => (resolveBytes = resolve)),
  });
  await screen.findByRole('progressbar', { name: 'Reading the file' });
  await pressButton('Stop');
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

test('Undo Import removes only the spots of that import', async () => {
  await importFile(device.store, REEF_FILE);
  await chooseFile(createCsvFile('Reef,40.1,-73.9', 'Ledge,40.2,-73.8'));
  await pressButton('Import');
  await pressButton('Undo Import');
  await pressDialogButton('Remove');
  await screen.findByRole('button', { name: 'Choose File' });
  expect(getSpots()).toMatchObject([{ name: 'Reef' }]);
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
    expect(screen.queryByRole('button', { name: /^Export/ })).toBeNull();
  });
});
