import { shareBoatHistory } from '@/ledger/historyDocument';
import { getRecord } from '@/store/records';

async function captureTwinEngines(app) {
  await app.openRoute('/boats');
  await app.pressButton('Edit');
  await app.fillField('Engine count', '2');
  await app.fillField('Starboard hours', '285');
  await app.captureScreen('twin-boat-editor', { height: 1100 });
  await app.pressButton('Save');
  await app.pressButton('Add New Hour Meter');
  await app.captureScreen('twin-new-meter');
  await app.pressButton('Cancel');
  await app.pressButton('Add Repair');
  await app.captureScreen('twin-repair');
  await app.pressButton('Cancel');
  await app.pressButton('Add Trip');
  await app.fillField('Port end', '3080');
  await app.captureScreen('twin-trip-editor');
  await app.pressButton('Save');
  await app.captureScreen('twin-hours-question');
  await app.pressButton('Save Anyway');
  await app.captureScreen('twin-hours-conflict', { height: 1500 });

  await app.openRoute('/service/edit?id=service-item-1');
  await app.pressButton('Select All');
  await app.fillField('Starboard hours', '200');
  await app.captureScreen('twin-task-editor', { height: 1100 });
  await app.pressButton('Save');
  await app.pressButton('Add Service');
  await app.captureScreen('twin-service', { height: 1100 });
  await app.pressButton('Log service for Engine oil and filter');
  await app.captureScreen('twin-service-log', { height: 1100 });
}

async function captureHistory(app) {
  const { store, services } = app.device;
  await shareBoatHistory(store, getRecord(store, 'boats', 'boat-1'), { includesCosts: true });
  await app.page.evaluate((srcdoc) => {
    const style = 'position: fixed; inset: 0; width: 100%; height: 100%; background: white';
    document.body.append(Object.assign(document.createElement('iframe'), { srcdoc, style }));
  }, new TextDecoder().decode(services.sharing.sharedFiles[0].bytes));
  await app.captureScreen('ledger-history', { height: 1300 });
}

export async function captureSeeded(app) {
  await app.signIn();
  await app.openRoute('/boats');
  await app.captureScreen('boats-overview', { height: 1900 });
  await app.pressButton('Add Fuel');
  await app.fillField('Fuel added', '12');
  await app.fillField('Total cost', '54');
  await app.captureScreen('ledger-fuel');
  await app.pressButton('Save');
  await app.captureScreen('ledger-same-fuel');
  await app.pressButton('Same Fuel');
  await app.openRoute('/ledger');
  await app.captureScreen('ledger-timeline', { height: 1100 });

  await app.openRoute('/papers');
  await app.captureScreen('papers-list');
  await app.pressButton(/^Registration/);
  await app.captureScreen('papers-detail');
  await app.pressButton('Edit');
  await app.captureScreen('papers-editor');
  await app.openRoute('/trips/edit?id=trip-7');
  await app.pressButton('Trim Track');
  await app.page.getByRole('slider', { name: 'End of trip' }).click();
  await app.captureScreen('trips-trim');

  await captureTwinEngines(app);
  await captureHistory(app);
}

export async function captureEmpty(app) {
  await app.signIn();
  await app.openRoute('/papers');
  await app.captureScreen('papers-empty');
  await app.openRoute('/boats');
  await app.captureScreen('boats-none');
  await app.pressButton('Add Boat');
  await app.fillField('Name', 'The Long Way Home from the Middle Grounds');
  await app.fillField('Engine hours', '212');
  await app.pressButton('Save');
  await app.captureScreen('boats-overview-empty');
  await app.openRoute('/ledger');
  await app.captureScreen('ledger-empty');
}
