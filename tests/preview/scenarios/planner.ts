const PLAN_WINDOW_LABEL = /^Plan \w+ \d/;
const GRID_CELL_LABEL = /, \w{3}: .*; wind /;

export async function captureSeeded(app) {
  await app.signIn();
  await app.openRoute('/plans');
  await app.page.getByRole('button', { name: GRID_CELL_LABEL }).first().waitFor();
  await app.captureScreen('plans-overview', { height: 1500 });
  await app.pressButton('Best Times');
  await app.captureScreen('best-times-spots');
  await app.pressButton(/Egmont Channel Edge$/);
  await app.page.getByRole('button', { name: PLAN_WINDOW_LABEL }).first().waitFor();
  await app.captureScreen('best-times');
  await app.pressButton(PLAN_WINDOW_LABEL);
  await app.captureScreen('best-times-planned', { height: 1500 });
  await app.pressButton('Undo');

  await app.openRoute('/runs/detail?id=run-1');
  await app.captureScreen('runs-detail', { height: 1900 });
  await app.pressButton(/Best departures/);
  await app.captureScreen('runs-departures', { height: 1200 });
  await app.pressButton('Close');
  await app.pressButton(/Send Float Plan/);
  await app.fillField('Skipper', 'Test Skipper');
  await app.fillField('People aboard', '3');
  await app.captureScreen('runs-float-plan', { height: 1300 });
  app.page.once('dialog', (dialog) => dialog.accept());
  await app.pressButton('Send');
  await app.page.getByText(/^Check in at/).scrollIntoViewIfNeeded();
  await app.captureScreen('runs-float-plan-sent');
  await app.pressButton('Edit Run');
  await app.pressButton('Remove Waypoint 3');
  await app.pressButton('Remove Waypoint 2');
  await app.captureScreen('runs-editor', { height: 1500 });
  await app.pressButton('Save');
  await app.captureScreen('runs-warnings');

  await app.openRoute('/best-times?lat=27.8263&lon=-82.5704');
  await app.pressButton(/Your limits/);
  await app.captureScreen('best-times-limits');
  await app.fillField('Wind', '2');
  await app.pressButton('Save');
  await app.captureScreen('best-times-no-window', { height: 1100 });

  await app.openRoute('/plans/edit?id=plan-1');
  await app.captureScreen('plans-editor', { height: 1100 });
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
  await app.captureScreen('plans-empty', { height: 1000 });
  await app.pressButton('Plan a Run');
  await app.captureScreen('runs-new', { height: 1000 });
  await app.openRoute('/plans/edit?lat=27.55&lon=-82.9');
  await app.captureScreen('plans-new-spot');
  await app.openRoute('/catches/insights');
  await app.captureScreen('insights-empty');
  await app.page.context().setOffline(true);
  await app.openRoute('/best-times?lat=39.9&lon=-73.8');
  await app.captureScreen('best-times-offline');
}
