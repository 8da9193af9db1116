import { readFileSync } from 'node:fs';
import path from 'node:path';
import { drawFishPhoto } from '@dev/fakes/sampleFishPhoto';

const TAGGED_JPEG = readFileSync(
  path.join(__dirname, '../../catches/fixtures/photo-with-time-and-position.jpg'),
);
const UNTAGGED_JPEG = drawFishPhoto({ backColor: [70, 110, 130], halfHeight: 0.14 }, 1, 400);

async function choosePhotos(app, buttonName) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(buttonName);
  const files = [TAGGED_JPEG, UNTAGGED_JPEG].map((jpeg, index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer: Buffer.from(jpeg),
  }));
  await (await fileChooser).setFiles(files);
  await app.page
    .getByRole('button', { name: /^Remove photo/ })
    .nth(1)
    .waitFor();
}

async function captureSavedCatch(app, name, tileName) {
  await app.pressButton(tileName);
  await app.captureScreen(`catches-editor-${name}`);
  await app.pressButton('Share');
  await app.captureScreen(`catches-share-${name}`);
  const download = app.page.waitForEvent('download');
  await app.pressButton('Share Picture');
  await download;
  await app.pressButton('Done');
  await app.pressButton('Cancel');
}

export async function captureSeeded(app) {
  await app.signIn();
  await app.openRoute('/catches');
  await app.captureScreen('catches-log');
  for (const [name, link] of Object.entries({ totals: 'Season Totals', map: 'Catch Map' })) {
    await app.pressButton(link);
    await app.captureScreen(`catches-${name}`);
    await app.pressButton('Close');
  }
  await app.pressButton('Dates');
  await app.page.getByRole('radio', { name: 'Custom dates' }).click();
  await app.fillField('Search catches', 'shrimp');
  await app.captureScreen('catches-search');
  await app.fillField('Search catches', 'marlin');
  await app.captureScreen('catches-no-matches');

  await app.openRoute('/catches/bests');
  await app.captureScreen('catches-bests', { height: 1280 });
  await captureSavedCatch(app, 'photo', /^Heaviest Gag Grouper/);
  await captureSavedCatch(app, 'drawing', /^Heaviest Mangrove Snapper/);

  await app.openRoute('/catches/edit?id=catch-4');
  await choosePhotos(app, 'Library');
  await app.fillField('Length', '33½ in');
  await app.fillField('Weight', '15 lb 4 oz');
  await app.captureScreen('catches-editor', { height: 2560 });
  await app.pressButton('Edit Values');
  await app.fillField('Water', '71');
  await app.captureScreen('catches-conditions');
  await app.pressButton('View photo 2');
  await app.captureScreen('catches-photo');
  await app.pressButton('Close');
  await app.pressButton('Save');
  await app.captureScreen('catches-suggestion');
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
  await app.captureScreen('catches-new', { height: 1920 });
  await app.pressButton('Cancel');

  await app.openRoute('/catches/from-photos');
  await app.captureScreen('catches-empty-from-photos');
  await choosePhotos(app, 'Choose Photos');
  await app.captureScreen('catches-from-photos');
  await app.pressButton('Cancel');
  await app.pressButton('Discard');

  await app.pressButton('Quick catch');
  await app.captureScreen('catches-quick-species');
  await app.pressButton('Redfish');
  await app.pressButton('Quick catch');
  await app.pressButton('Spotted Seatrout');
  await app.captureScreen('catches-tray');
  await app.pressButton('Add length');
  await app.captureScreen('catches-tray-lengths');
  await app.pressButton(/^(21 in|53 cm)$/);
  await app.captureScreen('catches-tray-measured');
  await app.page.evaluate(() => window.preview.services.location.setPosition(null));
  await app.pressButton('Quick catch');
  await app.captureScreen('catches-quick-location');
}
