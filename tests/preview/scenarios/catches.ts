import path from 'node:path';

const IMAGE_PATH = path.join(__dirname, '../../../assets/brand/icon.png');

async function addPhotos(app) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Library');
  await (await fileChooser).setFiles([IMAGE_PATH, IMAGE_PATH]);
  await app.page.getByRole('button', { name: 'View photo 2' }).waitFor();
}

export async function captureSeeded(app) {
  await app.signIn();
  await app.openRoute('/catches');
  await app.openRoute('/catches/edit?id=catch-4');
  await addPhotos(app);
  await app.captureScreen('catches-editor', { height: 1700 });
  await app.pressButton('View photo 1');
  await app.captureScreen('catches-photo');
  await app.pressButton('Close');
  await app.page.context().setOffline(true);
  await app.fillField('Weight', '15');
  await app.pressButton('Save');
  await app.captureScreen('catches-suggestion');
  await app.pressButton('Mark as Best');
  await app.captureScreen('catches-log');
  await app.page.context().setOffline(false);
  await app.openRoute('/catches/bests');
  await app.captureScreen('catches-bests');
  await app.openRoute('/catches/map');
  await app.captureScreen('catches-map');
}

export async function captureEmpty(app) {
  await app.signIn();
  for (const [name, href] of Object.entries({
    log: '/catches',
    bests: '/catches/bests',
    map: '/catches/map',
  })) {
    await app.openRoute(href);
    await app.captureScreen(`catches-empty-${name}`);
    await app.pressButton('Close');
  }
  await app.openRoute('/catches/edit');
  await app.captureScreen('catches-new');
  await app.pressButton('Cancel');

  await app.pressButton('Quick catch');
  await app.captureScreen('catches-quick-species');
  await app.pressButton('Redfish');
  await app.captureScreen('catches-quick-logged');
  await app.page.evaluate(() => window.preview.services.location.setPosition(null));
  await app.pressButton('Quick catch');
  await app.captureScreen('catches-quick-location');
}
