import { getPageKey } from '@/store/recordPages';

const ERROR_MESSAGE = 'Simulated failure';
const THROWING_FUNCTION = `() => { throw new Error('${ERROR_MESSAGE}'); }`;

export async function captureEmpty(app) {
  await app.signIn();
  await app.openRoute('/unknown-route');
  await app.captureScreen('failures-invalid-link');
  await app.pressButton('Close');
  await app.openRoute('/trips/detail?id=deleted-trip');
  await app.captureScreen('failures-missing-record');
  await app.pressButton('Close');

  const pageKey = getPageKey(app.device.store.scope.uid, 'catches', 0);
  await app.page.evaluate((key) => localStorage.setItem(key, '{"state":"pend'), pageKey);
  await app.page.reload();
  await app.page.getByText('was damaged').waitFor();
  await app.captureScreen('failures-corrupt-storage');
  await app.pressButton('OK');
  app.ignoreErrors('Load page');

  // Ends the Firebase session while the app's session stays open, as a revoked token does.
  await app.page.evaluate(() => window.preview.services.auth.signOut());
  await app.openRoute('/settings/sync');
  await app.pressButton('Sync Now');
  await app.page.getByRole('button', { name: 'Sign In Again' }).waitFor();
  await app.captureScreen('failures-expired-sign-in-form');
  await app.pressButton('Close');
  await app.captureScreen('failures-expired-sign-in-card');

  await app.page.evaluate(`preview.services.clock.getTimeZone = ${THROWING_FUNCTION}; undefined`);
  await app.openRoute('/settings/sync');
  await app.page.getByText('Something went wrong').waitFor();
  await app.captureScreen('failures-render-error');

  await app.page.addInitScript(`Storage.prototype.key = ${THROWING_FUNCTION}`);
  await app.page.reload();
  await app.page.getByText('Couldn’t open your records').waitFor();
  await app.captureScreen('failures-unreadable-storage');
  app.ignoreErrors(ERROR_MESSAGE);
}
