export async function captureSeeded(app) {
  await app.signIn();
  await app.captureScreen('home-map');
  await app.pressButton('Menu');
  await app.captureScreen('home-menu');
}
