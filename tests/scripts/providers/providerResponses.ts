import { serveElevations } from '@tests/support/elevationImages';
import { setGridResponses } from '@tests/support/gridProviders';
import { serveLocalNotices } from '@tests/support/notices';
import { buildOutline, buildZoneFiles, serveZoneFiles } from '@tests/support/zones';

export const NOW_MS = Date.parse('2027-01-07T13:00Z');

const BUOY_TABLE = `#STN LAT LON YYYY MM DD hh mm WSPD WVHT WTMP
42099 27.3 -83.5 2027 01 07 12 00 5.0 1.0 20.0`;

const BROADCAST_FEED = `<rss><channel><item><guid>1</guid><link>https://example.com/1</link>
<title>SAFETY/BAY/ATON/SEC SKW BNM 0012-27</title><pubDate>Tue, 05 Jan 2027 09:30:00 -0600</pubDate>
<description>LIGHT 45 IS EXTINGUISHED.</description></item></channel></rss>`;

const TIME_TEXT = '2027-01-07 12:00';
const ZONE = { id: 'GMZ853', name: 'Coastal waters', type: 'coastal', gridIdentifier: 'TBW' };
const ZONE_OUTLINE = buildOutline(ZONE.id, { south: 26, west: -91, north: 28, east: -82 });
const AID_FEATURES = [{ properties: { LNM_UID: 1, ATU: 7 } }];

const WRECK_FIELD_NAMES = [
  ...['record', 'vesselTerm', 'positionQu', 'depth', 'soundingTy', 'yearSunk'],
  ...['OBJNAM', 'CATWRK', 'VALSOU'],
  ...['DeployID', 'Name', 'MatDescrip', 'Depth', 'DDate', 'LocAccuracy'],
];
const WRECK_FEATURE = {
  geometry: { coordinates: [-83, 27] },
  properties: {
    ...Object.fromEntries(WRECK_FIELD_NAMES.map((name) => [name, null])),
    MatCat: 'Vessel',
    Lat_DD: 27,
    Long_DD: -83,
  },
};

const BODIES_BY_URL_PART = {
  'product=predictions': { predictions: [{ t: TIME_TEXT, v: '2.4', type: 'H' }] },
  'product=water_level': { data: [{ t: TIME_TEXT, v: '1.1' }] },
  'type=currentpredictions': { stations: [{ id: 'ACT8411', currbin: 1, type: 'H' }] },
  'product=currents_predictions': {
    current_predictions: { cp: [{ Type: 'ebb', Time: TIME_TEXT, Velocity_Major: -1.8 }] },
  },
  'latest_obs.txt': BUOY_TABLE,
  'activestations.xml': '<stations><station id="42099" name="Offshore" /></stations>',
  'weather.gov/zones': { features: [{ properties: ZONE }] },
  'weather.gov/products': {
    issuanceTime: '2027-01-07T09:00:00Z',
    productText: 'GMZ853-072200-\nCoastal waters\n\n.TODAY...Calm.\n.TONIGHT...Calm.\n$$',
  },
  'weather.gov/alerts': { features: [] },
  '.json?time': { table: { rows: [] } },
  'feed.rss': BROADCAST_FEED,
  '?f=json': {
    layers: [{ id: 1, name: 'Coastal.Wreck_point' }],
    fields: [{ name: 'FID', type: 'esriFieldTypeOID' }],
  },
  '/query?': { features: [WRECK_FEATURE], exceededTransferLimit: true },
};

/** Makes `server` answer like every provider, with plausible values. */
export function setProviderResponses(server) {
  for (const [urlPart, body] of Object.entries(BODIES_BY_URL_PART)) {
    server.setResponse(urlPart, { body });
  }
  setGridResponses(server);
  serveElevations(server, () => -25);
  serveZoneFiles(server, buildZoneFiles([ZONE_OUTLINE], []));
  serveLocalNotices(server, { discFedAid_: AID_FEATURES, tmpChange_: AID_FEATURES });
}
