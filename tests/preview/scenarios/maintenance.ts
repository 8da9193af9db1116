import { buildBoatFields } from '@tests/support/recordFields';
import { saveRecord } from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';

export async function captureSeeded(app) {
  await app.signIn();
  await app.openRoute('/service?boatId=boat-1');
  await app.captureScreen('service-list');
  await app.openRoute('/service/item?id=service-item-1');
  await app.captureScreen('service-item');
  await app.pressButton('Log Service');
  await app.captureScreen('service-log');
  await app.pressButton('Cancel');
  await app.pressButton('Edit task');
  await app.captureScreen('service-item-editor');
}

export async function captureEmpty(app) {
  await saveRecord(app.device.store, 'boats', 'boat-1', buildBoatFields());
  await syncNow(app.device.store);
  await app.signIn();
  await app.openRoute('/service');
  await app.captureScreen('service-empty');
  await app.pressButton('Add Task');
  await app.pressButton('Save');
  await app.captureScreen('service-item-errors');
  await app.pressButton('Cancel');
  await app.pressButton('Use Outboard Starter Schedule');
  await app.captureScreen('service-starter');
  await app.pressButton('Save');
  await app.captureScreen('service-unknown-status');
  await app.pressButton(/^Spark plugs/);
  await app.captureScreen('service-item-unknown-status');
}
