// Each function is one kind of user, who starts and ends on the map and only taps and types.
import assert from 'node:assert/strict';
import { MINUTE_MS } from '@domain/durations';
import { buildTrack } from '@tests/support/syntheticTracks';
import { getRecords, updateRecord } from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';

const DOWNLOAD_TIMEOUT_MS = 120_000;

const WAYPOINT_LIST = [
  'Name,Latitude,Longitude,Depth (ft)',
  'Twin Ledges,27 36.120 N,83 05.480 W,62',
  'Pipeline Rubble,27 33.905 N,82 58.114 W,48',
  'Bait Stop,27 35.500 N,82 50.250 W,30',
].join('\n');

async function pressButtons(app, ...names) {
  for (const name of names) await app.pressButton(name);
}

async function runInshoreAngler(app) {
  await app.pressButton('Menu');
  await app.captureScreen('inshore-menu');
  await app.pressButton(/^Saved Spots/);
  await app.captureScreen('inshore-spots');
  await app.pressButton(/^Pinellas Point Flats/);
  await app.captureScreen('inshore-spot-detail');
  await pressButtons(app, 'Best times', /^Plan \w+ \d/);
  await app.captureScreen('inshore-planned');
  await pressButtons(
    app,
    'Close',
    'Close',
    'Quick catch',
    'Redfish',
    'Add length',
    /^\d+ (in|cm)$/,
  );
  await app.captureScreen('inshore-catch-tray');
  await pressButtons(app, 'Close catch tray', 'Menu', /^Catch Log/);
  await app.captureScreen('inshore-catch-log');
  await pressButtons(app, 'Close', 'Close');
}

async function runBoatOwner(app) {
  await pressButtons(app, 'Menu', /^Boats/);
  await app.captureScreen('owner-boat');
  await app.pressButton('Add Fuel');
  await app.fillField('Fuel added', '12');
  await app.fillField('Total cost', '54');
  await pressButtons(app, 'Save', 'More Fuel', 'Service', 'Log service for Engine oil and filter');
  await app.captureScreen('owner-log-service');
  await app.pressButton('Save');
  await app.captureScreen('owner-service');
  await pressButtons(app, 'Close', 'Close', /^Safety and Papers/);
  await app.captureScreen('owner-safety');
  await pressButtons(app, /^Registration/, 'Close', 'Close', 'Close');
}

async function runOffshoreCrewAshore(app) {
  await pressButtons(app, 'Menu', /^Planner/);
  await app.captureScreen('offshore-planner');
  await pressButtons(app, /Run to Grouper Ledge/, /^Save Offline Area/, /^Send Float Plan/);
  await app.fillField('Skipper', 'Test Skipper');
  await app.fillField('People aboard', '3');
  app.page.once('dialog', (dialog) => dialog.accept());
  await app.pressButton('Send');
  await app.page.getByLabel(/^Refresh: /).waitFor({ timeout: DOWNLOAD_TIMEOUT_MS });
  await app.captureScreen('offshore-run');
  await pressButtons(app, 'Close', 'Close', 'Close');
}

async function runOffshoreCrewOffline(app) {
  await app.page.context().setOffline(true);
  await app.pressButton('Start Trip');
  await app.page.getByRole('button', { name: 'End Trip' }).waitFor();
  const fixes = buildTrack({ speedKt: 24, durationMs: 25 * MINUTE_MS, startMs: Date.now() });
  await app.page.evaluate((fixes) => {
    const { location, backgroundLocation } = window.preview.services;
    location.setPosition({ ...fixes.at(-1), speedKt: 24, courseDeg: 270 });
    return backgroundLocation.deliverFixes(fixes);
  }, fixes);
  await pressButtons(app, 'Menu', /^Saved Spots/, /^10 Mile Ledge/);
  await app.captureScreen('offline-spot-detail');
  await pressButtons(app, 'Go To', 'Quick catch', 'Close catch tray');
  await app.captureScreen('offline-go-to');
  await pressButtons(app, 'Stop Go To', 'End Trip', 'End Trip');
  await app.fillField('End hours', '304.4');
  await app.captureScreen('offline-end-trip');
  await app.pressButton('Save');
  await app.captureScreen('offline-trip');
  await pressButtons(app, 'Close', 'Menu');
  await app.captureScreen('offline-menu');
  await app.pressButton('Close');
}

/** The second phone renames a spot while the first is offline. Each must get the other's work. */
async function runSecondPhone(app) {
  const { store } = app.device;
  const tripCount = getRecords(store, 'trips').length;
  await updateRecord(store, 'spots', 'spot-1', { name: 'Skyway Snapper' });
  await syncNow(store);

  await app.page.context().setOffline(false);
  await pressButtons(app, 'Menu', /^Settings/, /Last synced/, 'Sync Now', 'Close');
  await app.page.getByText('Up to date').waitFor();
  await app.captureScreen('second-phone-settings');
  await pressButtons(app, 'Close', /^Saved Spots/, /^Skyway Snapper/, 'Close');

  await syncNow(store);
  assert.equal(getRecords(store, 'trips').length, tripCount + 1);
}

async function runSwitcher(app) {
  await pressButtons(app, 'I Understand', 'Sign Up');
  await app.fillField('Email', `new-${app.device.login.email}`);
  await app.fillField('Password', app.device.login.password);
  await app.pressButton('Create Account');
  await app.page.getByLabel(/^Conditions at the map/).waitFor();
  await app.captureScreen('switcher-map');
  await app.pressButton(/^Set up Saltmark/);
  await app.captureScreen('switcher-setup');

  await app.pressButton(/^Add your boat/);
  await app.fillField('Name', 'Second Wind');
  await app.fillField('Engine hours', '212');
  await pressButtons(app, 'Save', /^Import your spots/);
  const chooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Choose File');
  const file = { name: 'numbers.csv', mimeType: 'text/csv', buffer: Buffer.from(WAYPOINT_LIST) };
  await (await chooser).setFiles(file);
  await pressButtons(app, 'Import', 'Show on Map');
  await app.captureScreen('switcher-imported');
  await app.pressButton(/^Set up Saltmark/);
  await app.captureScreen('switcher-setup-done');
  await pressButtons(app, 'Done', 'Menu');
  await app.captureScreen('switcher-menu');
  await app.pressButton('Close');
}

export async function captureSeeded(app) {
  await app.signIn();
  await runInshoreAngler(app);
  await runBoatOwner(app);
  await runOffshoreCrewAshore(app);
  await runOffshoreCrewOffline(app);
  await runSecondPhone(app);
}

export const captureEmpty = runSwitcher;
