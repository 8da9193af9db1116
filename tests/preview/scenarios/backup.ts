import { loadFixtureBytes } from '@tests/import-export/loadFixtureBytes';
import { getRecords, updateRecord } from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';

async function chooseBackup(app, buffer) {
  const chooserPromise = app.page.waitForEvent('filechooser');
  await app.pressButton('Choose File');
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name: 'saltmark-backup-2026-06-13.zip',
    mimeType: 'application/zip',
    buffer,
  });
}

export async function captureSeeded(app) {
  const { store } = app.device;
  for (const { id } of getRecords(store, 'catches').slice(0, 3)) {
    await updateRecord(store, 'catches', id, { photoIds: [`unsent-${id}`] });
  }
  await syncNow(store);
  await app.signIn();
  await app.openRoute('/import-export');
  await app.captureScreen('backup', { height: 1100 });
  await app.pressButton('Export Everything');
  await app.page.getByText('Exported without 3 photos').waitFor();
  await app.captureScreen('backup-omissions');
  await app.pressButton('Done');

  const bytes = loadFixtureBytes('backup-v1.zip');
  await chooseBackup(app, bytes);
  await app.page.getByText('In this backup').waitFor();
  await app.captureScreen('backup-preview');
  await app.pressButton('Restore');
  await app.page.getByText('Backup restored').waitFor();
  await app.captureScreen('backup-restored');
  await app.pressButton('Done');
  await chooseBackup(app, bytes.fill(0, 100, 110));
  await app.captureScreen('backup-damaged');
  await app.pressButton('OK');

  // Slows the export enough to capture its progress.
  await app.page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs) => setTimeout(callback, delayMs || 150);
  });
  await app.pressButton('Export Everything');
  await app.captureScreen('backup-progress', { height: 800 });
}
