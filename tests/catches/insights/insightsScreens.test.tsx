import { fireEvent, screen } from '@testing-library/react-native';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { DAY_MS } from '@domain/durations';
import { buildCatchFields } from '@tests/support/recordFields';
import { pressButton, renderApp } from '@tests/support/renderApp';
import { saveRecords } from '@/store/records';

const FIRST_DAY_MS = Date.parse('2026-06-01T07:00-04:00');

/** Returns an offline device with one catch a day, all at one position. */
async function createDevice(catches) {
  const device = await signUpInMemory();
  device.services.network.setState('offline');
  const records = catches.map((overrides, index) => ({
    id: `catch-${index}`,
    fields: buildCatchFields({
      lat: 27.6,
      lon: -82.9,
      caughtAt: FIRST_DAY_MS + index * DAY_MS,
      ...overrides,
    }),
  }));
  await saveRecords(device.store, 'catches', records);
  return device;
}

function buildCatches(count, species, bait?) {
  return Array(count).fill({ species, bait });
}

test('What Works asks for a first catch', async () => {
  await renderApp(await createDevice([]), '/catches/insights');

  expect(await screen.findByText('No catches yet')).toBeOnTheScreen();
});

test('What Works charts a few catches without a conclusion', async () => {
  await renderApp(await createDevice(buildCatches(3, 'Snook', 'Jig')), '/catches/insights');

  expect(await screen.findByRole('img', { name: 'Catches by bait: Jig 3' })).toBeOnTheScreen();
  expect(screen.getByText('Too early to see a pattern')).toBeOnTheScreen();
});

test('What Works states the pattern of the chosen species with its sample size', async () => {
  const catches = [
    ...buildCatches(11, 'Snook', 'Jig'),
    ...buildCatches(1, 'Snook', 'Crab'),
    ...buildCatches(12, 'Redfish', 'Crab'),
  ];
  await renderApp(await createDevice(catches), '/catches/insights');

  await pressButton('Species');
  fireEvent.press(await screen.findByRole('radio', { name: /Snook/ }));

  expect(await screen.findByText('Jig stands out')).toBeOnTheScreen();
  expect(screen.getAllByText('12 catches on 12 days')[0]).toBeOnTheScreen();
});

test('Spot Detail summarizes earlier catches nearby', async () => {
  const device = await createDevice([...buildCatches(1, 'Redfish'), ...buildCatches(4, 'Snook')]);
  await renderApp(device, '/conditions?lat=27.605&lon=-82.9');

  expect(await screen.findByText('5 catches within 1 nm')).toBeOnTheScreen();
  expect(screen.getByText('4 Snook, 1 Redfish')).toBeOnTheScreen();
});
