export async function captureEmpty(app) {
  await app.signIn();
  await app.openRoute('/conditions?lat=35&lon=-50');
  await app.page.getByText('Outside Saltmark’s coverage').waitFor();
  await app.captureScreen('coverage-spot-detail');
  await app.pressButton('Close');
  await app.captureScreen('coverage-map');

  await app.openRoute('/conditions?lat=27.6&lon=-82.9');
  await app.page.getByLabel(/^Waves, \d/).waitFor({ timeout: 90_000 });
  await app.pressButton('Close');
  await app.page.context().setOffline(true);
  await app.pressButton('Layers');
  await app.page.getByRole('radio', { name: 'Wind', exact: true }).click();
  await app.pressButton('Close');
  await app.captureScreen('coverage-offline-layer');
}
