import { deleteRecord, getRecords } from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';

const QUERY_URL_PATTERN = /:runQuery/;

function replyWithServerError(route) {
  return route.fulfill({
    status: 500,
    headers: { 'access-control-allow-origin': '*' },
    json: { error: { code: 500, status: 'INTERNAL', message: 'Internal error' } },
  });
}

export async function captureSeeded(app) {
  await app.page.route(QUERY_URL_PATTERN, replyWithServerError);
  await app.signIn();
  await app.openRoute('/catches');
  await app.page.getByText('Waiting to get your records').waitFor();
  await app.captureScreen('sync-new-phone');
  await app.pressButton('Close');
  await app.openRoute('/settings/sync');
  await app.captureScreen('sync-server-problem');

  await app.page.unroute(QUERY_URL_PATTERN);
  await app.pressButton('Sync Now');
  await app.page.getByText('Up to date').waitFor();
  // The app logs each HTTP 500, as it should.
  const otherErrors = app.errors.filter((message) => !message.includes('Internal error'));
  app.errors.splice(0, Infinity, ...otherErrors);
  await app.pressButton('Close');

  // The editor's own check for changes finds the delete.
  const [{ id }] = getRecords(app.device.store, 'plans');
  await deleteRecord(app.device.store, 'plans', id);
  await syncNow(app.device.store);
  await app.openRoute(`/plans/edit?id=${id}`);
  await app.page.getByText('was deleted on another phone').waitFor();
  await app.captureScreen('sync-deleted-record');
}
