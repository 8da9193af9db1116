import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { DAY_MS } from '@domain/durations';
import { createFixedProvider } from '@tests/support/fixedProviders';
import { buildDistrictNotices, buildNotice, buildStoredFeed } from '@tests/support/notices';
import {
  buildBoatFields,
  buildCatchFields,
  buildFloatPlanFields,
  buildPlanFields,
  buildRunFields,
  buildServiceItemFields,
  buildSpotFields,
} from '@tests/support/recordFields';
import { pressButton, renderApp } from '@tests/support/renderApp';
import { areasState } from '@/offline-areas/offlineAreas';
import { setLocalState } from '@/store/localState';
import { saveRecord } from '@/store/records';

const NOW_MS = Date.UTC(2026, 5, 15, 16);

let device;
const saveFields = (collection, id, fields) => saveRecord(device.store, collection, id, fields);

beforeEach(async () => {
  device = await signUpInMemory({ timeMs: NOW_MS });
  device.services.network.setState('offline');
});

describe('at most three taps from the map open', () => {
  // A boat's page has a "+ Service" chip above its Service link.
  async function pressLastButton(name) {
    fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
  }

  /** The first heading is the title of the screen. */
  function expectTitle(title) {
    return waitFor(() => expect(screen.getAllByRole('heading')[0]).toHaveTextContent(title));
  }

  /** A link is the title of a screen, and the name of its button if that differs. */
  async function expectScreens(menuRow, links, overviewTitle = menuRow) {
    await renderApp(device);
    await pressButton('Menu');
    await pressButton(menuRow);
    await expectTitle(overviewTitle);
    for (const [title, buttonName = title] of links) {
      await pressLastButton(buttonName);
      await expectTitle(title);
      act(() => router.back());
    }
  }

  const BOAT_LINKS = [['Trips'], ['Service'], ['Ledger'], ['Boat Location', 'Location']];

  test.each(
    Object.entries({
      'Catch Log': [
        ['Catch Map'],
        ['Personal Bests'],
        ['What Works'],
        ['Season Totals'],
        ['Add from Photos'],
      ],
      'Saved Spots': [],
      Planner: [['Best Times'], ['New Run', 'Plan a Run'], ['Your Limits', 'Your limits']],
      'Safety and Papers': [
        ['Notices'],
        ['Emergency'],
        ['Sandbar'],
        ['Checklists', 'All Checklists'],
        ['Papers', 'All Papers'],
      ],
      'Offline Areas': [['Save an Area']],
      Settings: [
        ['Import and Export'],
        ['Sync', /synced/],
        ['Safety Notice', 'Safety notice'],
        ['Data Credits', 'Data credits'],
        ['Delete Account', 'Delete account'],
      ],
    }),
  )('every screen of %s', (menuRow, links) => expectScreens(menuRow, links));

  test('every screen of an only boat', async () => {
    await saveFields('boats', 'boat-1', buildBoatFields());
    await expectScreens('Boats', BOAT_LINKS, 'Skiff');
  });

  test('every screen of two boats', async () => {
    await saveFields('boats', 'boat-1', buildBoatFields());
    await saveFields('boats', 'boat-2', buildBoatFields({ name: 'Tender' }));
    await expectScreens('Boats', [['Tender'], ...BOAT_LINKS]);
  });
});

describe('the status line', () => {
  async function expectStatus(text) {
    await renderApp(device, '/menu');
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }

  test('dates the latest catch', async () => {
    await saveFields('catches', 'catch-1', buildCatchFields({ caughtAt: NOW_MS - DAY_MS }));
    await saveFields('catches', 'catch-2', buildCatchFields({ caughtAt: NOW_MS - 9 * DAY_MS }));
    await expectStatus('2 catches · Last: Yesterday');
  });

  test('counts a spot that arrives while the menu is open', async () => {
    await expectStatus('Save or import your numbers');
    await act(() => saveFields('spots', 'spot-1', buildSpotFields({ isFavorite: true })));
    expect(await screen.findByText('1 spot · 1 favorite')).toBeOnTheScreen();
  });

  test('names the next plan, not a past or later one', async () => {
    await saveFields('spots', 'spot-1', buildSpotFields());
    await saveFields('plans', 'past', buildPlanFields({ date: '2026-06-14' }));
    await saveFields('plans', 'later', buildPlanFields({ date: '2026-06-20' }));
    await saveFields('plans', 'next', buildPlanFields({ date: '2026-06-16', spotId: 'spot-1' }));
    await expectStatus('Tomorrow · North Reef');
  });

  test('asks for a check-in that a float plan promised', async () => {
    await saveFields('runs', 'run-1', buildRunFields());
    await saveFields('floatPlans', 'run-1', buildFloatPlanFields({ checkInAt: NOW_MS }));
    await expectStatus('Float plan: time to check in');
  });

  test('counts overdue service', async () => {
    const fields = buildServiceItemFields({ intervalHours: 50, lastDoneHours: 0 });
    await saveFields('boats', 'boat-1', buildBoatFields());
    await saveFields('serviceItems', 'item-1', fields);
    await expectStatus('1 service task overdue');
  });

  test('counts checklist items that have expired or expire within 30 days', async () => {
    await saveFields('checklists', 'checklist-1', { kind: 'custom', title: 'Safety gear' });
    const expiryDates = { Flares: '2026-05-15', Beacon: '2026-07-15', Raft: '2026-07-16' };
    for (const [text, expiresOn] of Object.entries(expiryDates)) {
      const fields = { checklistId: 'checklist-1', text, checked: false, order: 0, expiresOn };
      await saveFields('checklistItems', text, fields);
    }
    await expectStatus('2 items to renew');
  });

  test('counts a paper that is about to expire', async () => {
    await saveFields('papers', 'paper-1', { kind: 'license', expiresOn: '2026-06-20' });
    await expectStatus('1 item to renew');
  });

  test('counts only the urgent notices that can be near home', async () => {
    const urgentFields = { isUrgent: true, publishedAt: NOW_MS };
    const notices = [
      buildNotice({ ...urgentFields, id: 'tampa', position: { lat: 27.6, lon: -82.8 } }),
      buildNotice({ ...urgentFields, id: 'miami', position: { lat: 25.7, lon: -80.1 } }),
    ];
    const provider = createFixedProvider(buildDistrictNotices([buildStoredFeed({ notices })]));
    device = await signUpInMemory({ timeMs: NOW_MS, providers: { notices: provider } });
    await expectStatus('1 urgent notice');
  });

  test('does not call an old offline area ready', async () => {
    await setLocalState(device.store, areasState, [
      {
        id: 'area-1',
        name: 'The Ledge',
        bounds: { south: 27, west: -84, north: 28, east: -83 },
        parts: [{ id: 'forecast', fileCount: 1, savedCount: 1, updatedCount: 1, sizeBytes: 1000 }],
        fetchedAt: NOW_MS - 2 * DAY_MS,
        isCancelled: false,
      },
    ]);
    await expectStatus('1 area out of date');
  });

  test('counts the changes that wait for a signal', async () => {
    await saveFields('spots', 'spot-1', buildSpotFields());
    await expectStatus('Offline · 1 change waiting');
  });
});
