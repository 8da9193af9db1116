import { getRecords } from '@/store/records';

const WHOLE_SHEET = { height: 2300 };

async function openPoint(app, query) {
  await app.openRoute(`/conditions?${query}`);
  await app.page.getByText(/^Refreshing…/).waitFor({ state: 'detached', timeout: 90_000 });
}

async function dragTimeline(app, startFraction, endFraction) {
  const timeline = app.page.getByLabel(/^Timeline for /);
  await app.page.getByText('Pick a day').evaluate((element) => element.scrollIntoView());
  const { x, y, width } = await timeline.boundingBox();
  await app.page.mouse.move(x + width * startFraction, y + 100);
  await app.page.mouse.down();
  await app.page.mouse.move(x + width * endFraction, y + 100, { steps: 8 });
  await app.page.mouse.up();
}

export async function captureSeeded(app) {
  await app.signIn();
  await openPoint(app, 'lat=27.6&lon=-82.9');
  await app.captureScreen('spot-detail');
  await app.captureScreen('spot-detail-whole', WHOLE_SHEET);

  await app.pressButton(/^Tomorrow, wind/);
  await app.pressButton('Next day');
  await app.pressButton('Next day');
  await dragTimeline(app, 0.3, 0.625);
  await app.page.getByRole('heading', { name: /, 3:00 pm$/ }).waitFor();
  await app.captureScreen('spot-detail-timeline');
  for (const title of [/^3-hour/, /^Water:/, /^Currents:/, /^Sun and moon:/]) {
    await app.pressButton(title);
  }
  await app.page.getByText('3-hour forecast').evaluate((element) => element.scrollIntoView());
  await app.captureScreen('spot-detail-details', WHOLE_SHEET);
  await app.pressButton('Close');
  await app.page.getByLabel(/^Conditions at the map’s center.* (kt|km)/).waitFor();
  await app.captureScreen('map-summary-later');

  await openPoint(app, 'lat=27.2&lon=-83.6');
  await app.captureScreen('spot-detail-offshore', { height: 1280 });
  await app.pressButton('Back to Now');
  await app.pressButton('Close');
  await app.captureScreen('map-summary');

  const spot = getRecords(app.device.store, 'spots').find(({ name }) => name.startsWith('Weedon'));
  await openPoint(app, `lat=${spot.lat}&lon=${spot.lon}&spotId=${spot.id}`);
  await app.captureScreen('spot-detail-sheltered');
  await app.pressButton('Close');

  await openPoint(app, 'lat=27.7&lon=-82.9');
  await app.pressButton('Go To');
  await app.page.getByLabel(/^Conditions at the map’s center.* (kt|km)/).waitFor();
  await app.captureScreen('map-summary-under-way');

  await openPoint(app, 'lat=39.74&lon=-104.99');
  await app.captureScreen('spot-detail-inland');
  await app.pressButton('Close');

  await app.page.context().setOffline(true);
  await openPoint(app, 'lat=41.2&lon=-72.1');
  await app.captureScreen('spot-detail-offline', { height: 1280 });
}
