import { DEV_PROJECT_ID } from '@dev/emulatorSettings';
import { getSampleZoneCell } from '@dev/functions/providers/fakeZones';
import { DAY_MS, HOUR_MS } from '@domain/durations';
import { findZones } from '@domain/zones/findZones';
import { storeResult } from '@functions/conditions/cacheStore';
import { connectAdminApp } from '@tests/support/adminApp';

// Off Cedar Key, 0.3 nm from the boundary of two sample zones that no other scenario opens.
const POSITION = { lat: 28.9, lon: -83.465 };

/** Gives the position's zone an expired forecast, and its neighbor a warning. */
async function storeZoneTexts() {
  const { firestore, disconnect } = connectAdminApp(DEV_PROJECT_ID);
  const { zone, neighbors } = findZones(POSITION, getSampleZoneCell);
  const nowMs = Date.now();
  const storePayload = (key, payload) =>
    storeResult(
      firestore,
      key,
      { source: 'Sample data', issuedAt: nowMs - 6 * DAY_MS, payload },
      nowMs,
    );

  await storePayload({ type: 'advisories', zoneId: neighbors[0].zoneId }, [
    {
      id: '1',
      event: 'Gale Warning',
      description: 'North winds 35 kt.',
      endMs: nowMs + 6 * HOUR_MS,
    },
  ]);
  await storePayload(
    { type: 'marineForecast', zoneId: zone.zoneId },
    { headlines: [], periods: [{ name: 'TONIGHT', text: 'Calm.' }] },
  );
  await disconnect();
}

export async function captureEmpty(app) {
  await storeZoneTexts();
  await app.signIn();
  await app.openRoute(`/conditions?lat=${POSITION.lat}&lon=${POSITION.lon}`);
  await app.page.getByText('Gale Warning').waitFor();
  await app.captureScreen('marine-zones-neighbor');
  await app.page.getByText('This forecast has expired').scrollIntoViewIfNeeded();
  await app.captureScreen('marine-zones-expired-forecast');
}
