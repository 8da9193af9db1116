import { MINUTE_MS } from '@domain/durations';
import { buildTrack } from '@tests/support/syntheticTracks';

function setPosition(app, fix) {
  return app.page.evaluate((fix) => window.preview.services.location.setPosition(fix), fix);
}

/** Moves the clock and the boat forward together. */
async function advanceTime(app, durationMs) {
  await app.page.evaluate((durationMs) => {
    const { clock, location } = window.preview.services;
    const { getTimeMs } = clock;
    clock.getTimeMs = () => getTimeMs() + durationMs;
    location.advancePosition(durationMs);
  }, durationMs);
}

export async function captureSeeded(app) {
  await app.signIn();
  await app.captureScreen('navigation-ashore');
  await app.pressButton('Start Trip');
  await app.page.getByRole('button', { name: 'End Trip' }).waitFor();
  const fixes = buildTrack({ speedKt: 24, durationMs: 25 * MINUTE_MS, startMs: Date.now() });
  await setPosition(app, { ...fixes.at(-1), speedKt: 24.6, courseDeg: 307 });
  await app.page.evaluate(
    (fixes) => window.preview.services.backgroundLocation.deliverFixes(fixes),
    fixes,
  );
  await app.captureScreen('navigation-instruments');

  await app.openRoute('/pin?lat=27.8&lon=-82.55');
  await app.captureScreen('navigation-pin');
  await app.pressButton('Go To');
  await setPosition(app, { ...fixes.at(-1), speedKt: 24.6, courseDeg: 60 });
  await app.captureScreen('navigation-go-to');

  await setPosition(app, { lat: 27.7, lon: -83, speedKt: 1.2, courseDeg: 110 });
  await app.openRoute('/pin?lat=27.7002&lon=-83');
  await app.pressButton('Go To');
  for (let stepIndex = 0; stepIndex < 4; stepIndex++) await advanceTime(app, 45_000);
  await app.captureScreen('navigation-drift');
  await app.pressButton('Mark');
  await app.captureScreen('navigation-mark');
  await app.pressButton('Undo');

  await app.pressButton('SOS, emergency');
  await app.captureScreen('emergency');
  await app.captureScreen('emergency-script', { height: 1100 });
  await app.pressButton('Man Overboard');
  await setPosition(app, { lat: 27.699, lon: -82.9975, speedKt: 8, courseDeg: 320 });
  await app.captureScreen('navigation-man-overboard');
  await setPosition(app, null);
  await app.page.getByText(/^No GPS/).waitFor();
  await app.captureScreen('navigation-stale-fix');
  await app.openRoute('/conditions?lat=27.6&lon=-82.9');
  await app.captureScreen('navigation-spot-detail');
}

/** Taps the middle of the first break line that no control covers there. */
async function tapBreak({ page }) {
  const point = await page.waitForFunction(() =>
    [...document.querySelectorAll('.leaflet-lines1-pane path')]
      .filter((line) => line.getTotalLength() > 0)
      .map((line) =>
        line.getPointAtLength(line.getTotalLength() / 2).matrixTransform(line.getScreenCTM()),
      )
      .map(({ x, y }) => [x, y])
      .find(([x, y]) => document.elementFromPoint(x, y)?.matches('.leaflet-container')),
  );
  await page.mouse.click(...(await point.jsonValue()));
}

/** An offshore crew finds a temperature break, and runs to it with no signal. */
export async function captureEmpty(app) {
  await app.signIn();
  await app.pressButton('Zoom out');
  await app.pressButton('Layers');
  await app.page.getByLabel('Temperature Breaks').last().click();
  await app.pressButton('Close');
  await app.captureScreen('break-map');
  await tapBreak(app);
  await app.captureScreen('break-detail');

  await app.pressButton('Go To');
  await setPosition(app, { lat: 27.6, lon: -82.9, speedKt: 28, courseDeg: 250 });
  await app.captureScreen('break-go-to');
  await app.page.context().setOffline(true);
  await app.pressButton('Show crosshair');
  await app.captureScreen('break-crosshair');
  await app.pressButton('Hide crosshair');
  await app.pressButton('Mark');
  await app.pressButton('Quick catch');
  await app.pressButton(/^Redfish/);
  await app.captureScreen('break-catch');
}
