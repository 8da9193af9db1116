export async function captureSeeded(app) {
  await app.signIn();
  await app.openRoute('/spots');
  await app.page.getByRole('radio', { name: 'Nearest' }).click();
  await app.captureScreen('spots-list');
  await app.openRoute('/spots/edit?id=spot-1');
  await app.captureScreen('spots-editor');
}

export async function captureEmpty(app) {
  await app.signIn();
  await app.openRoute('/spots');
  await app.captureScreen('spots-empty');
  await app.openRoute('/pin?lat=27.55&lon=-82.9');
  await app.captureScreen('spots-pin');
  await app.pressButton('Save spot');
  await app.pressButton('Save');
  await app.captureScreen('spots-name-required');
}
