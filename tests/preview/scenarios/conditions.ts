import { getRecords } from '@/store/records';

const WHOLE_SHEET = { height: 1900 };

async function openPoint(app, query) {
  await app.openRoute(`/conditions?${query}`);
  await app.page.getByText(/^Refreshing…/).waitFor({ state: 'detached', timeout: 90_000 });
  await app.page.getByText('Pick a day').waitFor();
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

async function captureDetails(app, screenName, buttonName) {
  await app.pressButton(buttonName);
  const button = app.page.getByRole('button', { name: buttonName, exact: true }).last();
  await button.evaluate((element) => element.scrollIntoView());
  await app.captureScreen(`spot-detail-${screenName}`);
  await app.pressButton(buttonName);
}

export async function captureSeeded(app) {
  await app.signIn();
  await openPoint(app, 'lat=27.6&lon=-82.9');
  await app.captureScreen('spot-detail');
  await app.captureScreen('spot-detail-whole', WHOLE_SHEET);

  await captureDetails(app, 'official', /^Official/);
  await captureDetails(app, 'buoys', /^Buoys/);

  await app.pressButton(/^Tomorrow, wind/);
  await app.pressButton('Next day');
  await app.pressButton('Next day');
  await app.page.locator('[aria-busy=true]').waitFor({ state: 'detached' });
  await dragTimeline(app, 0.3, 0.625);
  await app.page.getByRole('heading', { name: /, 3:00 pm$/ }).waitFor();
  await app.captureScreen('spot-detail-timeline');
  await captureDetails(app, 'table', '3-hour forecast');
  await captureDetails(app, 'water', 'Water');
  await captureDetails(app, 'currents', 'Currents');
  await captureDetails(app, 'sun-and-moon', 'Sun and moon');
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
