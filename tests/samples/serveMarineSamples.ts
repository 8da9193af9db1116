import { gunzipSync } from 'node:zlib';
import { serveLocalNotices } from '@tests/support/notices';
import { serveZoneFiles } from '@tests/support/zones';
import { readSampleBytes, readSampleJson, readSampleText } from './readSample';

// The sample does not say which file a zone came from. These ids approximate the offshore file.
const OFFSHORE_ID_PATTERN = /^(AMZ0|GMZ0[45][5-9]|ANZ[89]|PZZ[89]|PMZ0|PKZ[345]|PHZ180)/;

/** Returns the real polygons. The sample has no names, so each zone is named after its id. */
function readZoneOutlines() {
  const json = gunzipSync(readSampleBytes('nws/marine-zone-polygons.geojson.gz')).toString();
  return JSON.parse(json).features.map(({ properties: { id }, geometry }) => ({
    zoneId: id,
    name: `Zone ${id}`,
    rings: geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat(),
  }));
}

/**
 * Makes a loopback server respond as NWS does: the polygons as shapefiles, Seattle's coastal
 * forecast for each of its zones, and a Small Craft Advisory in PZZ745 alone (2026-11-02).
 */
export function serveNwsSamples(server) {
  const outlines = readZoneOutlines();
  const isOffshore = ({ zoneId }) => OFFSHORE_ID_PATTERN.test(zoneId);
  serveZoneFiles(server, {
    coastal: outlines.filter((outline) => !isOffshore(outline)),
    offshore: outlines.filter(isOffshore),
  });

  const [recordedZone] = readSampleJson('nws/zones-point-PZZ740.json').features;
  const seattleZones = outlines
    .filter(({ zoneId }) => zoneId.startsWith('PZZ1'))
    .map(({ zoneId }) => ({ properties: { id: zoneId, gridIdentifier: 'SEW' } }));
  server.setResponse('/zones?', { body: { features: [recordedZone, ...seattleZones] } });
  server.setResponse('/CWF/locations/SEW/', { body: readSampleJson('nws/product-CWF-SEW.json') });
  server.setResponse('/OFF/locations/NT4/', { body: readSampleJson('nws/product-OFF-NT4.json') });
  server.setResponse('/alerts/', { body: readSampleJson('nws/alerts-empty.json') });
  server.setResponse('zone=PZZ745', { body: readSampleJson('nws/alerts-small-craft-PZZ745.json') });
}

/** Makes a loopback server respond as the Coast Guard does. Other broadcast feeds answer 404. */
export function serveUscgSamples(server) {
  const layers = ['hazNav', 'marEvent', 'discFedAid', 'tmpChange'];
  const readFeatures = (layer) => readSampleJson(`uscg/lnm-${layer}.geojson`).features;
  serveLocalNotices(
    server,
    Object.fromEntries(layers.map((layer) => [`${layer}_`, readFeatures(layer)])),
  );
  server.setResponse('USDHSCG_248', { body: readSampleText('uscg/bnm-sector-delaware-bay.rss') });
  server.setResponse('USDHSCG_379', { body: readSampleText('uscg/bnm-sector-new-york.rss') });
}
