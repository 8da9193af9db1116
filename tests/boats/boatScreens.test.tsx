import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { hasFuel } from '@domain/boats/fuelEfficiency';
import { HOUR_MS } from '@domain/durations';
import { buildTripFields } from '@tests/support/recordFields';
import { fillField, pressButton, pressDialogButton, renderApp } from '@tests/support/renderApp';
import { saveBoat } from '@tests/trips/tripSupport';
import { getLedgerEntries } from '@/ledger/ledgerEntries';
import { subscribeToEvent } from '@/store/events';
import { getRecord, getRecords, saveRecord } from '@/store/records';

const NOW_MS = Date.UTC(2026, 6, 1, 16);

let device;

const getBoat = () => getRecord(device.store, 'boats', 'boat-1');
const saveTrip = (id, fields) => saveRecord(device.store, 'trips', id, buildTripFields(fields));

async function addPhoto() {
  const jpegs = [new Uint8Array([1])];
  device.services.photoPicker.queuedResults.push({ status: 'picked', jpegs });
  await pressButton('Library');
  await screen.findByLabelText('Remove photo 1');
}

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
  await renderApp(device, '/boats');
  await pressButton('Add Boat');
  for (const [label, text] of Object.entries(entries)) await fillField(label, text);
  await addPhoto();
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
  });

  test('the detail shows the range with a one-third reserve', async () => {
    expect(await screen.findByLabelText('Estimated range, 120 nm')).toBeOnTheScreen();
  });

  test('an edit of another field records no reading, even if a trip arrives meanwhile', async () => {
    await pressButton('Edit');
    await fillField('Name', 'Renamed');
    await act(() => saveTrip('trip-2', { startHours: 104, endHours: 107 }));
    await pressButton('Save');

    expect(await screen.findByLabelText('Engine hours, 107 h')).toBeOnTheScreen();
    expect(getBoat()).toMatchObject({ name: 'Renamed', engineHours: 100, engineHoursReadAt: 0 });
  });

  test('lower hours can be those of a new meter', async () => {
    await pressButton('Edit');
    await fillField('Engine hours', '0');
    await pressButton('Save');
    await pressDialogButton('New Meter');

    expect(await screen.findByLabelText('Engine hours, 0 h, 104 h lifetime')).toBeOnTheScreen();
  });

  test('deleting the entry of a new meter restores the hours', async () => {
    await pressButton('Add New Hour Meter');
    await pressButton('Save');
    await pressButton(/^Hour meter replaced/);
    await pressButton('Delete Entry');
    await pressDialogButton('Delete');

    expect(await screen.findByLabelText('Engine hours, 104 h')).toBeOnTheScreen();
  });

  describe('and a trip with impossible hours', () => {
    beforeEach(() => act(() => saveTrip('trip-2', { startHours: 104, endHours: 1080 })));

    test('the boat leads to that trip', async () => {
      await pressButton(/^Open the trip/);
      expect(await screen.findByText('104 h to 1,080 h')).toBeOnTheScreen();
    });

    test('confirming the hours ends the warning', async () => {
      await pressButton('1,080 h Is Right');
      await waitFor(() =>
        expect(screen.queryByText('Check the engine hours')).not.toBeOnTheScreen(),
      );
    });
  });

  test('a confirmed deletion returns to the empty list', async () => {
    await pressButton('Edit');
    await pressButton('Delete Boat');
    await pressDialogButton('Delete');

    expect(await screen.findByText('No boats yet')).toBeOnTheScreen();
  });
});

test('each engine of a new boat can have its own hours', async () => {
  await renderApp(device, '/boats');
  await pressButton('Add Boat');
  await fillField('Name', 'Twin');
  await fillField('Engine hours', '104');
  await fillField('Engine count', '2');
  await fillField('Starboard hours', '85');
  await pressButton('Save');

  expect(await screen.findByLabelText('Starboard hours, 85 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Port hours, 104 h')).toBeOnTheScreen();
});

describe('from the map, offline', () => {
  let tapCount;

  function tapButton(name) {
    tapCount += 1;
    return pressButton(name);
  }

  /** A field that does not take the focus by itself costs a tap. */
  async function typeText(label, text) {
    if (!(await screen.findByLabelText(label)).props.autoFocus) tapCount += 1;
    await fillField(label, text);
  }

  beforeEach(async () => {
    tapCount = 0;
    device.services.network.setState('offline');
    await saveBoat(device);
    await saveTrip('trip-1', { distanceNm: 40 });
    await saveRecord(device.store, 'papers', 'paper-1', { kind: 'license', number: 'L-4417' });
    await renderApp(device);
    await tapButton('Menu');
  });

  test('a repair with a cost takes at most 6 taps', async () => {
    await tapButton(/^Boats/);
    await tapButton('Add Repair');
    await typeText('Description', 'Bilge pump');
    await typeText('Cost', '189.50');
    await tapButton('Save');

    expect(await screen.findByRole('button', { name: /^Bilge pump/ })).toHaveTextContent(
      /\$189\.50/,
    );
    expect(tapCount).toBeLessThanOrEqual(6);
  });

  test('a fill-up with a cost takes at most 5 taps', async () => {
    await tapButton(/^Boats/);
    await tapButton('Add Fuel');
    await typeText('Fuel added', '20');
    await typeText('Total cost', '90');
    await tapButton('Save');

    expect(await screen.findByLabelText('Average economy, 2.0 nm/gal')).toBeOnTheScreen();
    expect(tapCount).toBeLessThanOrEqual(5);
  });

  test('a paper is readable in 3 taps', async () => {
    await tapButton(/^Safety and Papers/);
    await tapButton(/^Fishing license/);

    await screen.findByRole('heading', { name: 'Fishing license' });
    expect(screen.getByText('L-4417')).toBeOnTheScreen();
    expect(tapCount).toBeLessThanOrEqual(3);
  });
});

describe('the ledger', () => {
  const saveExpense = (date, cost) =>
    saveRecord(device.store, 'expenses', date, {
      boatId: 'boat-1',
      category: 'storage',
      date,
      cost,
    });

  beforeEach(() => saveBoat(device));

  test('adds an expense with a receipt', async () => {
    await renderApp(device, '/ledger');
    await pressButton('Add entry');
    fireEvent.press(await screen.findByRole('radio', { name: 'Expense' }));
    await fillField('Cost', '40');
    await fillField('Vendor', 'Bay Marine');
    await addPhoto();
    await pressButton('Save');

    expect(await screen.findByText('Jul 1 · Bay Marine · 1 receipt')).toBeOnTheScreen();
  });

  test('shows the totals of the selected year', async () => {
    await saveExpense('2025-03-01', 400);
    await saveExpense('2026-03-01', 450);
    await renderApp(device, '/ledger');
    await pressButton('2025');

    expect(
      await screen.findByLabelText('Cost by category: Slip and storage $400.00'),
    ).toBeOnTheScreen();
  });

  test.each(['54', '$54'])('shows a cost typed as %s with one leading symbol', async (text) => {
    await renderApp(device, '/ledger/fuel?boatId=boat-1');
    await fillField('Total cost', text);

    expect(screen.getByLabelText('Total cost')).toHaveDisplayValue('$54');
  });

  test('says that fuel added during a trip counts toward the next fill', async () => {
    await saveTrip('a', { startAt: NOW_MS - HOUR_MS, endAt: NOW_MS + HOUR_MS });
    await renderApp(device, '/ledger/fuel?boatId=boat-1');

    expect(await screen.findByText(/^Fuel added during a trip counts/)).toBeOnTheScreen();
  });

  test('asks before a first fill-up is spread over many trips', async () => {
    for (const id of ['a', 'b', 'c', 'd']) await saveTrip(id, { distanceNm: 40 });
    await renderApp(device, '/boats');
    await pressButton('Add Fuel');
    await fillField('Fuel added', '20');
    await pressButton('Save');

    await screen.findByRole('button', { name: 'Choose Trips' });
    expect(screen.getByLabelText('Average economy, not available')).toBeOnTheScreen();
  });

  test('does not spread a fill-up over many trips because one has no distance yet', async () => {
    await saveTrip('a', { distanceNm: 40, fuelGal: 20 });
    for (const id of ['b', 'c', 'd']) await saveTrip(id, { distanceNm: 40 });
    await saveTrip('e');
    await renderApp(device, '/boats');
    await pressButton('Add Fuel');
    await fillField('Fuel added', '20');
    await pressButton('Save');
    await screen.findByRole('button', { name: /^Fill-up/ });
    await act(() => saveTrip('e', { distanceNm: 40 }));

    expect(screen.getByLabelText(/^Average economy/)).toHaveTextContent(/2\.0/);
  });
});

test('a fishing license belongs to no boat', async () => {
  await saveBoat(device);
  await renderApp(device, '/papers');
  await pressButton('Add Paper');
  await pressButton('Fishing license');
  await fillField('Number', 'L-4417');
  await pressButton('Save');
  await screen.findByText('L-4417');

  expect(getRecords(device.store, 'papers')[0].boatId).toBeUndefined();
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

describe('20 gal for $100 after a 40 nm trip', () => {
  const TRIP = { startAt: NOW_MS - 6 * HOUR_MS, endAt: NOW_MS - 2 * HOUR_MS, distanceNm: 40 };

  function savePurchase(id, fields) {
    const purchase = { boatId: 'boat-1', purchasedAt: NOW_MS, fuelGal: 20, ...fields };
    return saveRecord(device.store, 'fuelPurchases', id, purchase);
  }

  beforeEach(() => saveBoat(device));

  test('count once if entered with the trip and then as a fill-up', async () => {
    await saveTrip('trip-1', { ...TRIP, fuelGal: 20, fuelPrice: 5 });
    await renderApp(device, '/boats');
    await pressButton('Add Fuel');
    await fillField('Fuel added', '20');
    await fillField('Total cost', '100');
    await pressButton('Save');
    await pressDialogButton('Same Fuel');

    expect(await screen.findByLabelText(/^Average economy/)).toHaveTextContent(/2\.0/);
    expect(screen.getByText('$100.00 in 2026')).toBeOnTheScreen();
  });

  test('count once if entered as a fill-up and then with the trip', async () => {
    await savePurchase('fuel-1', { cost: 100 });
    await saveTrip('trip-1', TRIP);
    await renderApp(device, '/trips/edit?id=trip-1&hasJustEnded=true');
    await fillField('Fuel added', '20');
    await fillField('Fuel price', '5');
    await pressButton('Save');
    await pressDialogButton('Same Fuel');

    expect(await screen.findByText('$100.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Economy, 2.0 nm/gal')).toBeOnTheScreen();
  });

  describe('count once if storage fills after the first write', () => {
    const listFuelEntries = () => getLedgerEntries(device.store, getBoat()).filter(hasFuel);

    async function saveAsSameFuel() {
      const { store, services } = device;
      await pressButton('Save');
      subscribeToEvent(store, 'localEdit', () => services.storage.setFull(true));
      await pressDialogButton('Same Fuel');
      await waitFor(() => expect(services.logger.entries).not.toEqual([]));
    }

    beforeEach(() => device.services.network.setState('offline'));

    test('of a new fill-up', async () => {
      await saveTrip('trip-1', { ...TRIP, fuelGal: 20, fuelPrice: 5 });
      await renderApp(device, '/ledger/fuel?boatId=boat-1');
      await fillField('Fuel added', '20');
      await saveAsSameFuel();

      expect(listFuelEntries()).toMatchObject([{ fuelGal: 20, cost: 100 }]);
    });

    test('of an edited trip', async () => {
      await savePurchase('fuel-1');
      await saveTrip('trip-1', TRIP);
      await renderApp(device, '/trips/edit?id=trip-1');
      await fillField('Fuel added', '20');
      await fillField('Fuel price', '5');
      await saveAsSameFuel();

      expect(listFuelEntries()).toMatchObject([{ fuelGal: 20, cost: 100 }]);
    });
  });

  test('keep the receipt of a fill-up that turns out to be the same fuel', async () => {
    await saveTrip('trip-1', { ...TRIP, fuelGal: 20 });
    await renderApp(device, '/ledger/fuel?boatId=boat-1');
    await fillField('Fuel added', '20');
    await addPhoto();
    await pressButton('Save');
    await pressDialogButton('Same Fuel');
    await waitFor(() => expect(getRecords(device.store, 'photos')).toHaveLength(1));

    const [{ id, ownerId }] = getRecords(device.store, 'photos');
    expect(getRecord(device.store, 'fuelPurchases', ownerId).photoIds).toEqual([id]);
  });

  test('have no fields in the editor of the trip once they have moved', async () => {
    await saveTrip('trip-1', TRIP);
    await savePurchase('trip-1-fuel');
    await renderApp(device, '/trips/edit?id=trip-1');

    expect(await screen.findByText('Fill-up in the ledger')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Fuel added/)).toBeNull();
  });

  test('become one fill-up when the trip gets their receipt', async () => {
    await saveTrip('trip-1', { ...TRIP, fuelGal: 20, fuelPrice: 5 });
    await renderApp(device, '/trips/detail?id=trip-1');
    await pressButton('Add Fuel Receipt');
    await addPhoto();
    await pressButton('Save');
    await screen.findByText('Fill-up in the ledger');

    expect(getLedgerEntries(device.store, getBoat())).toMatchObject([
      { category: 'fuel', fuelGal: 20, cost: 100, photoIds: [expect.any(String)] },
      { category: 'trip', fuelGal: undefined, cost: undefined },
    ]);
  });
});
