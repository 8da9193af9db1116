export async function captureSeeded(app) {
  await app.signIn();
  await app.captureScreen('home-hint');
  await app.pressButton('Dismiss tip');
  await app.captureScreen('home-map');
  await app.pressButton(/^Weedon Grass Line and /);
  await app.captureScreen('home-marker-choices');
  await app.pressButton('Menu');
  await app.captureScreen('home-menu');
}
