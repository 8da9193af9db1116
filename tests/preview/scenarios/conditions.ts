async function scrollToHeading(app, name) {
  const heading = app.page.getByRole('heading', { name, exact: true });
  await heading.evaluate((element) => element.scrollIntoView());
}

export async function captureEmpty(app) {
  await app.signIn();
  await app.openRoute('/conditions?lat=27.75&lon=-82.6');
  await app.page.getByText(/^Issued /).waitFor();
  await app.captureScreen('spot-detail');

  await app.pressButton(/^Tomorrow, wind/);
  const sections = {
    forecast: '7-day forecast',
    tides: 'Tides',
    current: 'Current',
    water: 'Water by satellite',
    'sun-and-moon': 'Sun and moon',
  };
  for (const [name, heading] of Object.entries(sections)) {
    await scrollToHeading(app, heading);
    await app.captureScreen(`spot-detail-${name}`);
  }

  await app.pressButton('Close');
  await app.openRoute('/conditions?lat=39.74&lon=-104.99');
  await app.captureScreen('spot-detail-inland');

  await app.page.context().setOffline(true);
  await app.pressButton('Close');
  await app.openRoute('/conditions?lat=27.6&lon=-82.9');
  await app.captureScreen('spot-detail-offline');
  await scrollToHeading(app, 'Tides');
  await app.captureScreen('spot-detail-computed-tides');
  await scrollToHeading(app, 'Current');
  await app.captureScreen('spot-detail-computed-current');
}
