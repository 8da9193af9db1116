import { buildTrack, createCircleCourse } from '@tests/support/syntheticTracks';
import { MINUTE_MS } from '@domain/durations';

export async function captureSeeded(app) {
  await app.signIn();
  await app.pressButton('Start Trip');
  await app.page.getByRole('button', { name: 'End Trip' }).waitFor();
  const fixes = buildTrack({
    speedKt: 20,
    durationMs: 30 * MINUTE_MS,
    startMs: Date.now(),
    course: createCircleCourse(-9000),
  });
  await app.page.evaluate((fix) => window.preview.services.location.setPosition(fix), fixes.at(-1));
  await app.page.evaluate(
    (fixes) => window.preview.services.backgroundLocation.deliverFixes(fixes),
    fixes,
  );
  await app.captureScreen('trips-recording');
  await app.openRoute('/trips');
  await app.captureScreen('trips-list', { height: 1200 });
  await app.pressButton('End Trip');
  await app.page.getByTestId('dialog').getByRole('button', { name: 'End Trip' }).click();
  await app.fillField('End hours', '305.5');
  await app.captureScreen('trips-ended');
  await app.pressButton('Save');
  await app.captureScreen('trips-detail-without-fuel');

  await app.openRoute('/trips/detail?id=trip-8');
  await app.captureScreen('trips-detail', { height: 1200 });
  await app.pressButton('Add Fuel Receipt');
  await app.captureScreen('trips-fuel-receipt');
  await app.pressButton('Save');
  await app.captureScreen('trips-detail-with-fill-up', { height: 1200 });
  await app.pressButton('Show track on map');
  await app.captureScreen('trips-map');
  await app.openRoute('/trips/edit?id=trip-8');
  await app.captureScreen('trips-editor-with-fill-up');
  await app.pressButton('Cancel');
  await app.openRoute('/trips/edit?id=trip-11');
  await app.captureScreen('trips-fuel-coverage', { height: 1200 });
  await app.openRoute('/boats/location');
  await app.captureScreen('boats-location');
}

export async function captureEmpty(app) {
  await app.signIn();
  await app.pressButton('Start Trip');
  await app.captureScreen('boats-empty');
  await app.pressButton('Add Boat');
  await app.fillField('Name', 'The Long Way Home from the Middle Grounds');
  await app.fillField('Engine hours', '212');
  await app.captureScreen('boats-editor', { height: 1200 });
  await app.pressButton('Save');
  await app.captureScreen('trips-empty');
  await app.openRoute('/boats/location');
  await app.captureScreen('boats-location-empty');
  await app.openRoute('/trips');
  await app.pressButton('Add trip');
  await app.captureScreen('trips-new');
}
