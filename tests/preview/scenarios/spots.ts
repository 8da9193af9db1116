import { saveRecords } from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';
import { buildSpotFields } from '../../support/recordFields';

async function addOffshoreSpots({ store }) {
  const inputs = Array.from({ length: 150 }, (_, index) => ({
    id: `offshore-${index}`,
    fields: buildSpotFields({
      name: `Wpt ${index + 1}`,
      lat: 27.15 + 0.35 * ((index * 0.7549) % 1),
      lon: -83.3 + 0.45 * ((index * 0.5698) % 1),
      group: 'Plotter',
    }),
  }));
  await saveRecords(store, 'spots', inputs);
  await syncNow(store);
}

export async function captureSeeded(app) {
  await addOffshoreSpots(app.device);
  await app.signIn();
  await app.captureScreen('spots-map');
  await app.openRoute('/spots');
  await app.pressButton('A to Z');
  await app.captureScreen('spots-list');
  await app.pressButton('Group');
  await app.captureScreen('spots-group-filter');
  await app.page.getByRole('radio', { name: /^Gulf/ }).click();

  await app.pressButton('Select spots');
  await app.page.getByRole('checkbox', { name: /^Egmont/ }).click();
  await app.captureScreen('spots-selection');
  await app.pressButton('Move');
  await app.page.getByRole('radio', { name: 'Bay' }).click();
  await app.captureScreen('spots-moved');
  await app.pressButton('Undo');
  await app.pressButton('Close');
  await app.captureScreen('spots-filtered-map');

  await app.openRoute('/spots/edit?id=spot-7');
  await app.captureScreen('spots-editor', { height: 1280 });
}

export async function captureEmpty(app) {
  await app.signIn();
  await app.openRoute('/spots');
  await app.captureScreen('spots-empty');
  await app.openRoute('/pin?lat=27.55&lon=-82.9');
  await app.captureScreen('spots-pin');
  await app.pressButton('Save spot');
  await app.pressButton('Save');
  await app.captureScreen('spots-name-required');
}
