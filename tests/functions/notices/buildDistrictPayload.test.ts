import { randomBytes } from 'node:crypto';
import { decodeDistrictNotices } from '@domain/notices/districtNotices';
import { buildDistrictPayload } from '@functions/notices/buildDistrictPayload';
import { buildNotice, buildStoredFeed } from '@tests/support/notices';

const NOW_MS = 5000;
const STORED_FEED = buildStoredFeed({ fetchedAt: 2000, notices: [buildNotice({ id: 'stored' })] });

function buildPayload(outcome, storedFeeds = []) {
  const result = {
    feed: { id: STORED_FEED.id, districtIds: [7, 8] },
    source: 'broadcast',
    ...outcome,
  };
  return buildDistrictPayload({ districtId: 7, results: [result], storedFeeds, nowMs: NOW_MS });
}

const buildFeed = (outcome, storedFeeds) =>
  decodeDistrictNotices(buildPayload(outcome, storedFeeds)).feeds[0];
const buildSuccess = (notices) => ({ status: 'fetched', content: { notices, cancellations: [] } });

test('a fetched feed replaces its stored notices', () => {
  const feed = buildFeed(buildSuccess([buildNotice({ id: 'new' })]), [STORED_FEED]);

  expect(feed).toMatchObject({ fetchedAt: NOW_MS, hasFailed: false, notices: [{ id: 'new' }] });
});

test('notices of other districts are left out', () => {
  expect(buildFeed(buildSuccess([buildNotice({ districtId: 8 })])).notices).toEqual([]);
});

test.each(['failed', 'unpublished'])(
  'a feed that had notices and is now %s keeps them and their age',
  (status) => {
    expect(buildFeed({ status }, [STORED_FEED])).toEqual({ ...STORED_FEED, hasFailed: true });
  },
);

test('a feed that has always failed has no fetch time', () => {
  expect(buildFeed({ status: 'failed' })).toMatchObject({ fetchedAt: null, hasFailed: true });
});

test('an unpublished feed that had no notices has not failed', () => {
  expect(buildFeed({ status: 'unpublished' }).hasFailed).toBe(false);
});

test('a district too large for a document loses its oldest notices and counts them', () => {
  const notices = Array.from({ length: 15 }, (_, index) =>
    buildNotice({
      id: `notice-${index}`,
      publishedAt: index,
      text: randomBytes(80_000).toString('base64'),
    }),
  );

  const payload = buildPayload(buildSuccess(notices));

  const { feeds, omittedCount } = decodeDistrictNotices(payload);
  expect(payload.length).toBeLessThan(1_000_000);
  expect(omittedCount).toBe(3);
  expect(feeds[0].notices.at(-1).id).toBe('notice-3');
});
