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
  return { checkedAt: 0, omittedCount: 0, feeds };
}
