import Papa from 'papaparse';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import {
  buildBoatFields,
  buildServiceItemFields,
  buildServiceRecordFields,
  buildTripFields,
} from '@tests/support/recordFields';
import { getEngines } from '@/boats/boatRecords';
import { shareExport } from '@/import-export/exporting/shareExport';
import { shareBoatHistory } from '@/ledger/historyDocument';
import { getLedgerEntries } from '@/ledger/ledgerEntries';
import { calculateLedgerTotals } from '@/ledger/ledgerTotals';
import { getRecord, saveRecord, updateRecord } from '@/store/records';

const boatId = 'boat-1';

let device, store;

const getBoat = () => getRecord(store, 'boats', boatId);
const getSharedText = () =>
  new TextDecoder().decode(device.services.sharing.sharedFiles.at(-1).bytes);
const calculateTotals = (year) =>
  calculateLedgerTotals(
    getLedgerEntries(store, getBoat()),
    getEngines(store, getBoat()),
    year,
    'UTC',
  );

async function exportHistory(includesCosts = true) {
  await shareBoatHistory(store, getBoat(), { includesCosts });
  return getSharedText();
}

async function exportRows(kind) {
  await shareExport(store, kind);
  return Papa.parse(getSharedText(), { header: true, skipEmptyLines: true }).data;
}

function buildTrip(date, fields) {
  const startAt = Date.parse(`${date}T14:00Z`);
  return buildTripFields({ startAt, endAt: Date.parse(`${date}T20:00Z`), ...fields });
}

beforeEach(async () => {
  device = await signUpInMemory({ timeMs: Date.UTC(2026, 6, 1, 16) });
  ({ store } = device);
  const position = { endLat: 27.6543, endLon: -82.7654 };
  const records = [
    [
      'boats',
      boatId,
      buildBoatFields({ hullId: 'ZZZ00234A121', engineHoursReadAt: Date.UTC(2025, 0, 2) }),
    ],
    ['trips', 'trip-1', buildTrip('2025-08-01', { startHours: 100, endHours: 106 })],
    [
      'trips',
      'trip-2',
      buildTrip('2026-05-01', {
        startHours: 106,
        endHours: 110,
        fuelGal: 20,
        fuelPrice: 5,
        ...position,
      }),
    ],
    [
      'fuelPurchases',
      'fuel-1',
      { boatId, purchasedAt: Date.UTC(2026, 4, 20, 16), fuelGal: 10, cost: 40 },
    ],
    ['serviceItems', 'service-item-1', buildServiceItemFields({ intervalHours: 100 })],
    ['serviceRecords', 'service-1', buildServiceRecordFields({ hours: 110, cost: 160 })],
    [
      'expenses',
      'repair-1',
      {
        boatId,
        category: 'repair',
        date: '2026-03-01',
        title: 'Bilge pump',
        cost: 300,
        vendor: 'Bay Marine',
      },
    ],
    ['expenses', 'slip-1', { boatId, category: 'storage', date: '2025-12-01', cost: 400 }],
    ['expenses', 'other-boat', { boatId: 'boat-2', category: 'gear', date: '2026-01-01', cost: 9 }],
  ];
  for (const record of records) await saveRecord(store, ...record);
});

test('the timeline has every kind of entry of one boat, newest first', () => {
  expect(getLedgerEntries(store, getBoat()).map(({ title }) => title)).toEqual([
    'Oil change',
    'Fill-up',
    'Trip',
    'Bilge pump',
    'Slip and storage',
    'Trip',
  ]);
});

describe('totals', () => {
  test('of a year divide its cost by its hours and trips', () => {
    expect(calculateTotals(2026)).toMatchObject({ cost: 600, costPerHour: 150, costPerTrip: 600 });
  });

  test('of all time include every year', () => {
    expect(calculateTotals()).toMatchObject({ cost: 1000, costPerHour: 100, costPerTrip: 500 });
  });

  test('count the fuel of trips and of fill-ups as one category', () => {
    expect(calculateTotals(2026).categories).toEqual([
      { category: 'repair', cost: 300 },
      { category: 'service', cost: 160 },
      { category: 'fuel', cost: 140 },
    ]);
  });

  test('count hours that were run without a logged trip', async () => {
    await updateRecord(store, 'serviceRecords', 'service-1', { hours: 126 });
    expect(calculateTotals(2026).hours).toBe(20);
  });

  test('of a year with no entries are missing, not zero', () => {
    expect(calculateTotals(2020)).toMatchObject({ cost: undefined, costPerHour: undefined });
  });
});

describe('the history', () => {
  test.each(['ZZZ00234A121', '110 h', 'Oil change', 'Bilge pump', 'Bay Marine', '$460.00'])(
    'has %s',
    async (text) => {
      expect(await exportHistory()).toContain(text);
    },
  );

  test('can leave out every cost', async () => {
    expect(await exportHistory(false)).not.toContain('$');
  });

  test('has no position', async () => {
    expect(await exportHistory()).not.toMatch(/27\.65|82\.76|°/);
  });

  test('keeps the user’s text as text', async () => {
    const markup = '<img src=x> & more';
    await updateRecord(store, 'boats', boatId, { name: markup, make: markup, hullId: markup });
    await updateRecord(store, 'expenses', 'repair-1', {
      title: markup,
      vendor: markup,
      note: markup,
    });
    await updateRecord(store, 'serviceItems', 'service-item-1', { task: markup });
    const html = await exportHistory();

    expect(html).not.toContain('<img');
    expect(html).toContain('&lt;img src=x&gt; &amp; more');
  });

  test('is shared as a PDF', async () => {
    await exportHistory();
    expect(device.services.sharing.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
  });
});

describe('CSV', () => {
  test('the ledger has a row for each entry', async () => {
    expect(await exportRows('ledger')).toContainEqual(
      expect.objectContaining({
        Date: '2026-03-01',
        Category: 'Repair',
        Description: 'Bilge pump',
        'Cost ($)': '300',
        Vendor: 'Bay Marine',
      }),
    );
  });

  test('the user’s text does not become a formula', async () => {
    await updateRecord(store, 'expenses', 'repair-1', {
      title: '=1+1',
      vendor: '@Bay',
      note: '-2',
    });
    expect(await exportRows('ledger')).toContainEqual(
      expect.objectContaining({ Description: "'=1+1", Vendor: "'@Bay", Note: "'-2" }),
    );
  });

  test('a service of two engines has a row for each, and its cost once', async () => {
    await updateRecord(store, 'boats', boatId, { engineCount: 2 });
    await updateRecord(store, 'serviceRecords', 'service-1', { hours2: 85 });
    expect(await exportRows('service')).toMatchObject([
      { Task: 'Oil change (Port)', 'Engine reading (h)': '110', 'Cost ($)': '160' },
      { Task: 'Oil change (Starboard)', 'Engine reading (h)': '85', 'Cost ($)': '' },
    ]);
  });

  test('a second engine’s trip readings follow the other columns', async () => {
    await updateRecord(store, 'boats', boatId, { engineCount: 2 });
    await updateRecord(store, 'trips', 'trip-2', { endHours2: 109 });
    const [row] = await exportRows('trips');
    expect(Object.entries(row).slice(-2)).toEqual([
      ['Engine 2 at start (h)', '106'],
      ['Engine 2 at end (h)', '109'],
    ]);
  });
});
