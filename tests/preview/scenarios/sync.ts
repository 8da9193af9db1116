import { deleteRecord, getRecords } from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';

const QUERY_URL_PATTERN = /:runQuery/;
const WRITE_URL_PATTERN = /:commit/;
// Firestore logs this for each request that has no connection.
const CONNECTION_ERROR_MESSAGE = 'HTTP error has no status';

function createErrorHandler(code, status, message) {
  const headers = { 'access-control-allow-origin': '*' };
  return (route) =>
    route.fulfill({ status: code, headers, json: { error: { code, status, message } } });
}

export async function captureSeeded(app) {
  await app.page.route(QUERY_URL_PATTERN, createErrorHandler(500, 'INTERNAL', 'Internal error'));
  await app.signIn();
  await app.openRoute('/catches');
  await app.page.getByText('Waiting to get your records').waitFor();
  await app.captureScreen('sync-new-phone');
  await app.pressButton('Close');
  await app.openRoute('/settings/sync');
  await app.captureScreen('sync-server-problem');

  await app.page.unroute(QUERY_URL_PATTERN);
  await app.page.route(QUERY_URL_PATTERN, (route) =>
    route.request().postData()?.includes('"tracks"') ? route.abort() : route.continue(),
  );
  await app.pressButton('Sync Now');
  await app.page.getByText('Couldn’t sync a track').waitFor();
  await app.captureScreen('sync-track-failed');
  app.ignoreErrors(CONNECTION_ERROR_MESSAGE);

  await app.page.unroute(QUERY_URL_PATTERN);
  await app.pressButton('Sync Now');
  await app.page.getByText('Up to date').waitFor();
  app.ignoreErrors('Internal error');
  await app.pressButton('Close');

  // The editor's own check for changes finds the delete.
  const [{ id }] = getRecords(app.device.store, 'plans');
  await deleteRecord(app.device.store, 'plans', id);
  await syncNow(app.device.store);
  await app.openRoute(`/plans/edit?id=${id}`);
  await app.page.getByText('was deleted on another phone').waitFor();
  await app.captureScreen('sync-deleted-record');
}

export async function captureEmpty(app) {
  await app.signIn();
  await app.page.route(WRITE_URL_PATTERN, createErrorHandler(403, 'PERMISSION_DENIED', 'Denied'));
  await app.openRoute('/settings');
  await app.page.getByRole('switch').last().click();
  await app.pressButton(/not accepted/);
  await app.captureScreen('sync-not-accepted');

  await app.page.unroute(WRITE_URL_PATTERN);
  await app.page.context().setOffline(true);
  await app.pressButton('Sync Now');
  await app.page.getByText('There’s no connection').waitFor();
  await app.captureScreen('sync-offline');

  await app.pressButton('Close');
  await app.pressButton('Sign out');
  await app.captureScreen('sync-sign-out-unsent');
  await app.pressButton('Sign Out');
  await app.page.getByText('still on this phone').waitFor();
  await app.captureScreen('sync-signed-out-kept');
  app.ignoreErrors(CONNECTION_ERROR_MESSAGE);
}
