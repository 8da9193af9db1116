async function selectLayer(app, name) {
  await app.pressButton('Layers');
  await app.page.getByRole('radio', { name, exact: true }).click();
  await app.pressButton('Close');
}

async function captureLayer(app, screenName) {
  await app.page.getByRole('progressbar').waitFor({ state: 'detached', timeout: 90_000 });
  await app.captureScreen(`layers-${screenName}`);
}

export async function captureSeeded(app) {
  await app.signIn();
  await app.pressButton('Dismiss tip');
  await captureLayer(app, 'sst');
  await app.pressButton('Layers');
  await app.page.getByLabel('Temperature Breaks').last().click();
  await app.captureScreen('layers-sheet');
  await app.pressButton('Close');

  await selectLayer(app, 'Currents');
  await captureLayer(app, 'currents');
  await app.pressButton('Zoom out');
  await selectLayer(app, 'Waves');
  await app.page.getByLabel('Forecast time').click();
  await captureLayer(app, 'waves');
  for (const name of ['Wind', 'Chlorophyll', 'Water Clarity']) {
    await selectLayer(app, name);
    await captureLayer(app, name.toLowerCase().replace(' ', '-'));
  }

  await selectLayer(app, 'SST');
  await app.pressButton('Temperature range');
  await captureLayer(app, 'sst-range');
  await app.pressButton('Temperature range');
  await app.pressButton('Zoom out');
  await app.pressButton('Zoom out');
  await captureLayer(app, 'sst-overview');
  await selectLayer(app, 'Currents');
  await captureLayer(app, 'currents-overview');

  await app.page.context().setOffline(true);
  await selectLayer(app, 'Chlorophyll');
  await captureLayer(app, 'offline');
}
