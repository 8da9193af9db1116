async function selectOptions(app, ...names) {
  await app.pressButton('Layers');
  for (const name of names) {
    const options = { name, exact: true };
    await app.page
      .getByRole('radio', options)
      .or(app.page.getByRole('switch', options))
      .last()
      .click();
  }
  await app.pressButton('Close');
}

async function captureChart(app, screenName) {
  await app.page.getByRole('progressbar').waitFor({ state: 'detached', timeout: 90_000 });
  await app.captureScreen(`chart-${screenName}`);
}

export async function captureSeeded(app) {
  await app.signIn();
  await app.pressButton('Dismiss tip');
  await selectOptions(app, 'Depth');
  await app.page
    .getByRole('img', { name: /^\d+ (ft|fm|m)$/ })
    .first()
    .waitFor();
  await captureChart(app, 'depth');

  await selectOptions(app, 'SST', 'Depth Contours');
  await app.pressButton('1 day earlier');
  await app.pressButton('Show crosshair');
  await captureChart(app, 'crosshair');
  await app.pressButton('Start Trip');
  await captureChart(app, 'crosshair-under-way');
  await app.pressButton('Hide crosshair');
  await app.pressButton('Quick catch');
  await app.pressButton(/^Redfish/);
  await app.captureScreen('chart-tray-under-way');
  await app.pressButton('Close catch tray');
  await selectOptions(app, 'Satellite', '30%');
  await captureChart(app, 'satellite');

  await selectOptions(app, 'Wind', '90%');
  await app.page.getByText(/^Wind (kt|km\/h)$/).waitFor();
  await app.page.context().setOffline(true);
  await captureChart(app, 'labels');
  await selectOptions(app, 'None');
  await captureChart(app, 'offline');
}
