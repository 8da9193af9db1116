import { triggerSchedule } from '@dev/launcher/triggerSchedule';

export async function captureSeeded(app) {
  await triggerSchedule('ingestNotices');
  await app.signIn();
  await app.openRoute('/notices');
  await app.page.getByText(/^Updated/).waitFor();
  await app.captureScreen('notices-list');
  await app.pressButton('Near Home');
  await app.captureScreen('notices-near-home');
  await app.pressButton(/Shoaling reported/);
  await app.captureScreen('notices-full-text');
}

export async function captureEmpty(app) {
  await triggerSchedule('ingestNotices');
  await app.signIn();
  await app.openRoute('/notices?districtId=17');
  await app.page.getByText(/^Broadcasts from the district office/).waitFor();
  await app.page.context().setOffline(true);
  await app.captureScreen('notices-no-feed-offline');
  await app.pressButton('Arctic District');
  await app.captureScreen('notices-districts');
  await app.page.getByRole('radio', { name: /Northeast/ }).click();
  await app.captureScreen('notices-unavailable');
}
