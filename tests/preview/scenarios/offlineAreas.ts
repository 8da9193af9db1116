const DOWNLOAD_TIMEOUT_MS = 180_000;

/** Holds the calls of the function, so that a download stops after its tiles. */
function pauseDownloads({ page }) {
  return page.evaluate(() => {
    const sendRequest = window.fetch;
    const resumption = new Promise((resolve) => window.addEventListener('resumeFetch', resolve));
    window.fetch = async (url, options) => {
      if (String(url).endsWith('/refreshConditions')) await resumption;
      return sendRequest(url, options);
    };
  });
}

function resumeDownloads({ page }) {
  return page.evaluate(() => window.dispatchEvent(new Event('resumeFetch')));
}

export async function captureSeeded(app) {
  await app.signIn();
  await app.openRoute('/offline-areas');
  await app.pressButton('Add area');
  await app.captureScreen('offline-areas-frame');
  await pauseDownloads(app);
  await app.pressButton('Download');
  await app.page.getByText(/^Downloading · [1-9]\d?%/).waitFor({ timeout: DOWNLOAD_TIMEOUT_MS });
  await app.captureScreen('offline-areas-downloading');
  await app.page.getByText(/^Downloading · /).click();
  await app.captureScreen('offline-areas-downloading-detail', { height: 1150 });
  await app.pressButton('Close');
  await resumeDownloads(app);
  await app.page.getByText(/^Refresh before you leave/).waitFor({ timeout: DOWNLOAD_TIMEOUT_MS });

  await app.pressButton('Add area');
  await app.pressButton('Zoom out');
  await app.captureScreen('offline-areas-second-frame');
  await pauseDownloads(app);
  await app.pressButton('Download');
  await app.pressButton(/^Cancel Download/);
  await app.captureScreen('offline-areas-list');
  await app.page.getByText(/^Download canceled/).click();
  await app.captureScreen('offline-areas-detail', { height: 1150 });
  await app.pressButton(/Rename/);
  await app.captureScreen('offline-areas-rename');
  await app.pressButton('Cancel');
  await app.pressButton(/Show on Map/);
  await app.captureScreen('offline-areas-outlines');
}

export async function captureEmpty(app) {
  await app.signIn();
  await app.openRoute('/offline-areas');
  await app.captureScreen('offline-areas-empty');
  await app.pressButton('Save an Area');
  for (let levelCount = 0; levelCount < 3; levelCount++) await app.pressButton('Zoom out');
  await app.page.getByText('Too large to save').waitFor();
  await app.captureScreen('offline-areas-too-large');
}
