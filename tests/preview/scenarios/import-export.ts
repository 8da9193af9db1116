const WAYPOINT_LIST = [
  'Gulf numbers',
  'Name,Latitude,Longitude,Depth (ft)',
  'Twin Ledges,27 36.120,83 05.480,62',
  'Pipeline Rubble,27 33.905,82 58.114,48',
  'The long ledge west of the shipping channel where the gags stack up in December,27 41.300,83 12.750,71',
  ',27 28.640,82 55.020,',
  'Twin Ledges,27 36.120,83 05.480,62',
  'Old Loran Mark,14180.5,44712.3,',
  'Bait Stop,27 35.500,,',
].join('\n');

// 900 waypoints off New Jersey, with the longitude first and no header.
const LONG_WAYPOINT_LIST = Array.from({ length: 900 }, (_, index) => {
  const lon = -73.903 + (index % 30) * 0.05;
  const lat = 39.503 + Math.floor(index / 30) * 0.025;
  return `${lon},${lat},Snag ${index + 1} inshore of the Hudson Canyon where the sea bass hold in November`;
}).join('\n');

const CATCH_LOG = [
  'Date,Time,Fish,Weight,Length (in),Where,Lure,Angler,Water temp',
  '3/4/2025,7:42 am,Redfish,8 lb 4 oz,27 1/2,Grass flat,Gold spoon,Me,68',
  '3/4/2025,9:10 am,Spotted Seatrout,,19,Grass flat,Shrimp,Me,68',
  '5/4/2025,6:05 pm,Snook,about 9,31,The bridge,Pinfish,Crew,74',
].join('\n');

const TRACK = `<gpx><trk><name>Ledges</name><trkseg>
  <trkpt lat="27.6" lon="-82.8"><time>2019-06-13T11:00:00Z</time></trkpt>
  <trkpt lat="27.6" lon="-83.1"><time>2019-06-13T11:50:00Z</time></trkpt>
</trkseg></trk></gpx>`;

async function chooseFile(app, name, text) {
  const chooserPromise = app.page.waitForEvent('filechooser');
  await app.pressButton('Choose File');
  const chooser = await chooserPromise;
  await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

export async function captureSeeded(app) {
  await app.signIn();
  await app.openRoute('/import-export');
  await app.captureScreen('import-export');
  await chooseFile(app, 'gulf-numbers.csv', WAYPOINT_LIST);
  await app.captureScreen('import-hemisphere');
  await app.pressButton(/^West/);
  await app.page.getByText('4 spots to import').waitFor();
  await app.captureScreen('import-preview');
  await app.page.getByRole('radio', { name: '2 problems' }).click();
  await app.captureScreen('import-problems', { height: 900 });
  await app.pressButton('Import');
  await app.captureScreen('import-result');
  await app.pressButton('Done');
  await chooseFile(app, 'gulf-numbers.csv', WAYPOINT_LIST);
  await app.pressButton(/^West/);
  await app.captureScreen('import-duplicates');
  await app.pressButton('Cancel');
  await app.captureScreen('import-last');

  await chooseFile(app, 'fishing-log.csv', CATCH_LOG);
  await app.captureScreen('import-date-order');
  await app.pressButton(/^Month first/);
  await app.captureScreen('import-location');
  await app.pressButton(/^Choose a location/);
  await app.pressButton('Done');
  await app.captureScreen('import-catches', { height: 1300 });
  await app.pressButton('Change');
  await app.captureScreen('import-columns', { height: 1300 });
  await app.pressButton('Cancel');
  await app.pressButton('Cancel');

  await chooseFile(app, 'tracks.gpx', TRACK);
  await app.captureScreen('import-tracks');
}

export async function captureEmpty(app) {
  await app.signIn();
  await app.openRoute('/import-export');
  await app.captureScreen('import-export-empty');
  const fileName = 'Manasquan to the Hudson Canyon - all numbers (final copy).csv';
  await chooseFile(app, fileName, LONG_WAYPOINT_LIST);
  await app.page.getByText('900 new').waitFor();
  await app.captureScreen('import-preview-long');
  await app.pressButton('Import');
  await app.page.getByText('900 spots imported').waitFor();
  await app.captureScreen('import-result-long');
  await app.pressButton('Undo Import');
  await app.captureScreen('import-undo');
  await app.pressButton('Remove');
  await app.page.getByText('Import undone').waitFor();
  await chooseFile(app, 'USERDATA.ADM', '\0');
  await app.captureScreen('import-plotter-file');
}
