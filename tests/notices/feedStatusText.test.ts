import { HOUR_MS } from '@domain/durations';
import { formatGaps, formatMissingIssuers, formatUpdateStatus } from '@/notices/feedStatusText';
import { buildDistrictNotices, buildStoredFeed } from '@tests/support/notices';

const NOW_MS = 10 * HOUR_MS;
const LOCAL_FEED = buildStoredFeed({ source: 'local', fetchedAt: NOW_MS });
const BROADCAST_FEED = buildStoredFeed({ fetchedAt: NOW_MS });
const FAILED_FEED = buildStoredFeed({ fetchedAt: NOW_MS - 5 * HOUR_MS, hasFailed: true });

test('the age is that of the last successful fetch', () => {
  const content = buildDistrictNotices([FAILED_FEED]);

  expect(formatUpdateStatus('ready', content, NOW_MS)).toBe('Updated 5 h ago');
});

test('a failed refresh is stated beside the age', () => {
  const content = buildDistrictNotices([LOCAL_FEED]);

  expect(formatUpdateStatus('failed', content, NOW_MS + HOUR_MS)).toBe(
    'Couldn’t update · Updated 1 h ago',
  );
});

test.each([
  ['', [BROADCAST_FEED]],
  ['Couldn’t get safety broadcasts from the Coast Guard.', [{ ...FAILED_FEED, fetchedAt: null }]],
  ['Couldn’t get safety broadcasts from the Coast Guard (last received 5 h ago).', [FAILED_FEED]],
  [
    'Couldn’t get some safety broadcasts from the Coast Guard (last received 5 h ago).',
    [BROADCAST_FEED, FAILED_FEED],
  ],
])('the state of the broadcast feeds is described as %j', (expectedText, broadcastFeeds) => {
  expect(formatGaps(buildDistrictNotices([LOCAL_FEED, ...broadcastFeeds]), NOW_MS)).toBe(
    expectedText,
  );
});

test('omitted notices are counted', () => {
  const content = { ...buildDistrictNotices([LOCAL_FEED, BROADCAST_FEED]), omittedCount: 3 };

  expect(formatGaps(content, NOW_MS)).toBe('3 older notices didn’t fit in this list.');
});

test('a feed that has not been fetched for over a day is a gap', () => {
  const oldFeed = { ...BROADCAST_FEED, fetchedAt: NOW_MS - 25 * HOUR_MS };

  expect(formatGaps(buildDistrictNotices([LOCAL_FEED, oldFeed]), NOW_MS)).toBe(
    'Couldn’t get safety broadcasts from the Coast Guard (last received 25 h ago).',
  );
});

test.each([
  [[], ''],
  [['Miami'], 'Broadcasts from Sector Miami aren’t listed.'],
  [
    ['Miami', 'St. Petersburg', 'San Juan'],
    'Broadcasts from Sectors Miami, St. Petersburg and San Juan aren’t listed.',
  ],
  [
    ['Southeast District', 'Miami'],
    'Broadcasts from the district office and from Sector Miami aren’t listed.',
  ],
])('the missing issuers %j read as %j', (missingIssuers, expectedText) => {
  expect(formatMissingIssuers({ missingIssuers }, 7)).toBe(expectedText);
});
