export function buildNotice(overrides = {}) {
  return {
    id: 'notice-1',
    districtId: 7,
    source: 'broadcast',
    kind: 'hazard',
    title: 'Egmont Channel',
    text: 'A sunken barge is reported near buoy 12.',
    publishedAt: 1000,
    ...overrides,
  };
}

export function buildStoredFeed(overrides = {}) {
  return {
    id: 'feed-1',
    source: 'broadcast',
    fetchedAt: 0,
    hasFailed: false,
    notices: [],
    cancellations: [],
    ...overrides,
  };
}

export function buildDistrictNotices(feeds) {
  return { feeds, missingIssuers: [], omittedCount: 0 };
}

function buildItem({
  guid = 1,
  title = 'SAFETY/HAWK CHANNEL/ATON/SEC SKW BNM 0012-27',
  pubDate = 'Tue, 05 Jan 2027 09:30:00 -0600',
  html = '<p>LIGHT 45 IS EXTINGUISHED.</p>',
}) {
  return `<item><pubDate>${pubDate}</pubDate><title>${title}</title>
    <guid isPermaLink="false">${guid}</guid><link>https://example.com/bulletins/${guid}</link>
    <description><![CDATA[${html}]]></description></item>`;
}

export function buildBroadcastFeed(items) {
  return `<?xml version="1.0"?><rss version="2.0"><channel><title>Sector</title>${items.map(buildItem).join('')}</channel></rss>`;
}

/** Makes a loopback server respond as navcen.uscg.gov does, with one page for each file prefix. */
export function serveLocalNotices(server, featuresByPrefix) {
  const index = { hazNav_: { counter: 0 } };
  for (const [prefix, features] of Object.entries(featuresByPrefix)) {
    index[prefix] = { counter: 1 };
    server.setResponse(`/${prefix}1.geojson`, { body: { type: 'FeatureCollection', features } });
  }
  server.setResponse('/fileIndexNew.json', { body: index });
}
