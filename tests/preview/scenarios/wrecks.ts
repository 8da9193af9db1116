const SEARCH_LABEL = 'Places, spots or coordinates';

export async function captureSeeded(app) {
  await app.signIn();
  await app.pressButton(/^Search/);
  await app.captureScreen('search-empty');
  await app.fillField(SEARCH_LABEL, '27 61.0 N 82 30.0 W');
  await app.captureScreen('search-invalid-coordinates');
  await app.fillField(SEARCH_LABEL, '27 30.0 N 83 10.0 W');
  await app.captureScreen('search-coordinates');
  await app.fillField(SEARCH_LABEL, 'hudson');
  await app.captureScreen('search-results');

  await app.fillField(SEARCH_LABEL, 'blackthorn');
  await app.pressButton(/Blackthorn.*Coast Guard cutter/);
  await app.captureScreen('wreck-detail');
  await app.pressButton('Save as spot');
  await app.captureScreen('wreck-saved');
  await app.pressButton('Close');
  await app.captureScreen('wreck-map');
}
