import { act, screen, waitFor } from '@testing-library/react-native';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { buildTripFields } from '@tests/support/recordFields';
import { fillField, pressButton, pressDialogButton, renderApp } from '@tests/support/renderApp';
import { saveBoat } from '@tests/trips/tripSupport';
import { getRecord, getRecords, saveRecord } from '@/store/records';

const NOW_MS = Date.UTC(2026, 6, 1, 16);

let device;

const getBoat = () => getRecord(device.store, 'boats', 'boat-1');
const saveTrip = (id, fields) => saveRecord(device.store, 'trips', id, buildTripFields(fields));

beforeEach(async () => {
  device = await signUpInMemory({ timeMs: NOW_MS });
});

test('the editor saves every field and the photo', async () => {
  const entries = {
    Name: 'Slack Tide',
    Make: 'Sea Hunt',
    Model: 'Ultra 234',
    Year: '2021',
    Length: '23.5',
    'Hull ID': 'ZZZ00234A121',
    Registration: 'FL 0000 ZZ',
    'Engine make': 'Yamaha',
    'Engine model': 'F150',
    'Power per engine': '150',
    'Engine count': '2',
    'Fuel capacity': '85',
    'Engine hours': '212.4',
  };
  device.services.photoPicker.queuedResults.push({
    status: 'picked',
    jpegs: [new Uint8Array([1])],
  });
  await renderApp(device, '/boats');
  await pressButton('Add Boat');
  for (const [label, text] of Object.entries(entries)) await fillField(label, text);
  await pressButton('Library');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await pressButton('Save');

  expect(await screen.findByText('2021 Sea Hunt Ultra 234')).toBeOnTheScreen();
  expect(getRecords(device.store, 'boats')).toMatchObject([
    {
      name: 'Slack Tide',
      lengthFt: 23.5,
      hullId: 'ZZZ00234A121',
      registration: 'FL 0000 ZZ',
      engineMake: 'Yamaha',
      engineModel: 'F150',
      engineHp: 150,
      engineCount: 2,
      fuelCapacityGal: 85,
      engineHours: 212.4,
      photoId: expect.any(String),
    },
  ]);
});

describe('with a boat that has a 4-hour trip', () => {
  beforeEach(async () => {
    await saveBoat(device, { fuelCapacityGal: 90 });
    await saveTrip('trip-1', { startHours: 100, endHours: 104, distanceNm: 40, fuelGal: 20 });
    await renderApp(device, '/boats');
    await pressButton(/Skiff/);
  });

  test('the detail shows the range with a one-third reserve', async () => {
    expect(await screen.findByLabelText('Estimated range, 120 nm')).toBeOnTheScreen();
  });

  test('an edit of another field records no reading, even if a trip arrives meanwhile', async () => {
    await pressButton('Edit');
    await fillField('Name', 'Renamed');
    await act(() => saveTrip('trip-2', { startHours: 100, endHours: 103 }));
    await pressButton('Save');

    expect(await screen.findByLabelText('Engine hours, 107 h')).toBeOnTheScreen();
    expect(getBoat()).toMatchObject({ name: 'Renamed', engineHours: 100, engineHoursReadAt: 0 });
  });

  test('typed engine hours replace the derived total', async () => {
    await pressButton('Edit');
    await fillField('Engine hours', '100');
    await pressButton('Save');

    expect(await screen.findByLabelText('Engine hours, 100 h')).toBeOnTheScreen();
  });

  test('a confirmed deletion returns to the empty list', async () => {
    await pressButton('Edit');
    await pressButton('Delete Boat');
    await pressDialogButton('Delete');

    expect(await screen.findByText('No boats yet')).toBeOnTheScreen();
  });
});

describe('Boat Location', () => {
  beforeEach(() => saveBoat(device));

  test('"Update to my position" shows the time and the source', async () => {
    await renderApp(device, '/boats/location');
    await pressButton('Update to my position');

    expect(await screen.findByText('Today, 12:00 pm · Phone GPS')).toBeOnTheScreen();
    expect(getBoat()).toMatchObject({ lastLat: 27.6, lastLon: -82.8 });
  });

  test('"Update to my position" explains a denied permission', async () => {
    device.services.location.setPermission('denied');
    await renderApp(device, '/boats/location');
    await pressButton('Update to my position');

    expect(await screen.findByText('Location is off')).toBeOnTheScreen();
  });

  test('a manual pin sets the location', async () => {
    await renderApp(device, '/boats/location');
    await pressButton('Set Pin');
    await fillField('Coordinates', '27.5, -82.5');
    await pressButton('Done');

    await waitFor(() => expect(getBoat()).toMatchObject({ lastLat: 27.5, lastLon: -82.5 }));
    expect(await screen.findByText(/Manual pin/)).toBeOnTheScreen();
  });
});
