import { INITIAL_POSITION } from '@dev/fakes/fakeLocation';
import { saveRecords } from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';
import { buildSpotFields } from '../../support/recordFields';

export async function captureEmpty(app) {
  const coincidentSpots = Array.from({ length: 12 }, (_, index) => ({
    id: `spot-${index}`,
    fields: buildSpotFields({ ...INITIAL_POSITION, lon: -83, name: `Ledge ${index + 1}` }),
  }));
  const singleSpot = { id: 'reef', fields: buildSpotFields({ lat: 27.3, lon: -82.9 }) };
  await saveRecords(app.device.store, 'spots', [...coincidentSpots, singleSpot]);
  await syncNow(app.device.store);
  await app.signIn();

  await app.openRoute('/settings');
  await app.pressButton(/on the map/i);
  await app.captureScreen('map-location-picker');
  await app.fillField('Coordinates', 'the reef');
  await app.pressButton('Done');
  await app.captureScreen('map-location-picker-error');
  await app.pressButton('Cancel');
  await app.pressButton('Close');

  await app.captureScreen('map-markers');
  await app.pressButton(/^12 /);
  await app.captureScreen('map-coincident-markers');
}
