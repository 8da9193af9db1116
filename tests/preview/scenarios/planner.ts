const PLAN_WINDOW_LABEL = /^Plan \w+ \d/;

export async function captureSeeded(app) {
  await app.signIn();
  await app.openRoute('/plans');
  await app.captureScreen('plans-list');
  await app.pressButton('Find Best Times');
  await app.captureScreen('best-times-spots');
  await app.pressButton(/Egmont Channel Edge$/);
  await app.page.getByRole('button', { name: PLAN_WINDOW_LABEL }).first().waitFor();
  await app.captureScreen('best-times');
  await app.pressButton(PLAN_WINDOW_LABEL);
  await app.captureScreen('best-times-planned');
  await app.pressButton('Undo');
  await app.pressButton('Edit Limits');
  await app.captureScreen('best-times-limits');
  await app.fillField('Wind', '2');
  await app.pressButton('Save');
  await app.page.getByText('No window in these seven days').scrollIntoViewIfNeeded();
  await app.captureScreen('best-times-no-window');

  await app.openRoute('/plans/edit?id=plan-1');
  await app.captureScreen('plans-editor');
  await app.page
    .getByRole('heading', { name: 'Forecast' })
    .evaluate((node) => node.scrollIntoView());
  await app.captureScreen('plans-editor-conditions');
  await app.pressButton(/Copy from catch/);
  await app.captureScreen('plans-copy-from-catch');
  await app.pressButton('Close');

  await app.openRoute('/catches/insights');
  await app.captureScreen('insights');
  await app.page.getByRole('heading', { name: 'Month' }).scrollIntoViewIfNeeded();
  await app.captureScreen('insights-charts');
  await app.openRoute('/conditions?lat=27.6958&lon=-82.5581&spotId=spot-5');
  await app.page
    .getByRole('heading', { name: 'Your catches nearby' })
    .evaluate((node) => node.scrollIntoView());
  await app.captureScreen('nearby-catches');
}

export async function captureEmpty(app) {
  await app.signIn();
  await app.openRoute('/plans');
  await app.captureScreen('plans-empty');
  await app.openRoute('/plans/edit?lat=27.55&lon=-82.9');
  await app.captureScreen('plans-new-spot');
  await app.openRoute('/catches/insights');
  await app.captureScreen('insights-empty');
  await app.page.context().setOffline(true);
  await app.openRoute('/best-times?lat=39.9&lon=-73.8');
  await app.captureScreen('best-times-offline');
}
