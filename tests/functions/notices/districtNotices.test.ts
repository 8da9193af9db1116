import { randomBytes } from 'node:crypto';
import { encodePayload } from '@domain/conditions/payloadCodec';
import { DAY_MS } from '@domain/durations';
import { listActiveNotices } from '@domain/notices/notice';
import { buildDistrictNotices } from '@functions/notices/districtNotices';
import { buildNotice, buildStoredFeed } from '@tests/support/notices';

const NOW_MS = 100 * DAY_MS;
const REFERENCE = 'SEC SKW BNM 0012-27';
const STORED_NOTICE = buildNotice({ id: 'stored', reference: REFERENCE });
const STORED_FEED = buildStoredFeed({ fetchedAt: 2000, notices: [STORED_NOTICE] });
const OLD_CANCELLATION = { reference: REFERENCE, issuedAt: 3000 };

function buildResult(overrides) {
  return { feed: { id: STORED_FEED.id, districtIds: [7, 8] }, source: 'broadcast', ...overrides };
}

function buildSuccess({ notices = [], cancellations = [], ...overrides }) {
  return buildResult({ status: 'fetched', content: { notices, cancellations }, ...overrides });
}

function buildDistrict(results, storedFeeds = []) {
  return buildDistrictNotices({ districtId: 7, results, storedFeeds, nowMs: NOW_MS });
}

const buildFeed = (result, storedFeeds) => buildDistrict([result], storedFeeds).feeds[0];

test('a local notice ends when its file no longer has it', () => {
  const result = buildSuccess({ source: 'local', notices: [buildNotice({ id: 'new' })] });

  expect(buildFeed(result, [STORED_FEED])).toMatchObject({
    fetchedAt: NOW_MS,
    hasFailed: false,
    notices: [{ id: 'new' }],
  });
});

describe('a broadcast that newer bulletins have pushed out of its feed', () => {
  test('is kept', () => {
    const feed = buildFeed(buildSuccess({ notices: [buildNotice({ id: 'new' })] }), [STORED_FEED]);

    expect(feed.notices).toMatchObject([{ id: 'stored' }, { id: 'new' }]);
  });

  test('ends when it expires', () => {
    const storedFeed = buildStoredFeed({ notices: [{ ...STORED_NOTICE, expiresAt: NOW_MS }] });

    expect(buildFeed(buildSuccess({}), [storedFeed]).notices).toEqual([]);
  });

  test('ends when it is cancelled', () => {
    const result = buildSuccess({ cancellations: [OLD_CANCELLATION] });

    expect(buildFeed(result, [STORED_FEED]).notices).toEqual([]);
  });
});

describe('a cancellation that left its feed months ago', () => {
  const storedFeeds = [buildStoredFeed({ cancellations: [OLD_CANCELLATION] })];

  test('holds while another feed still has the notice', () => {
    const otherResult = buildSuccess({
      feed: { id: 'feed-2', districtIds: [7] },
      notices: [STORED_NOTICE],
    });

    const { feeds } = buildDistrict([buildSuccess({}), otherResult], storedFeeds);

    expect(listActiveNotices(feeds, NOW_MS)).toEqual([]);
  });

  test('is dropped once no feed has the notice', () => {
    expect(buildFeed(buildSuccess({}), storedFeeds).cancellations).toEqual([]);
  });
});

test('notices of other districts are left out', () => {
  const result = buildSuccess({ notices: [buildNotice({ districtId: 8 })] });

  expect(buildFeed(result).notices).toEqual([]);
});

test.each(['failed', 'unpublished'])(
  'a feed that had notices and is now %s keeps them and their age',
  (status) => {
    expect(buildFeed(buildResult({ status }), [STORED_FEED])).toEqual({
      ...STORED_FEED,
      hasFailed: true,
    });
  },
);

test('a feed that has always failed has no fetch time', () => {
  expect(buildFeed(buildResult({ status: 'failed' }))).toMatchObject({
    fetchedAt: null,
    hasFailed: true,
  });
});

test('an unpublished feed that had no notices has not failed', () => {
  expect(buildFeed(buildResult({ status: 'unpublished' })).hasFailed).toBe(false);
});

test('the issuers that have no feed are named', () => {
  const results = ['Southeast District', 'Jacksonville', 'Key West'].map((issuer) =>
    buildSuccess({ feed: { id: issuer, districtIds: [7], issuer } }),
  );

  expect(buildDistrict(results).missingIssuers).toEqual([
    'Charleston',
    'Miami',
    'St. Petersburg',
    'San Juan',
  ]);
});

test('a district too large for a document loses its oldest notices and counts them', () => {
  const notices = Array.from({ length: 15 }, (_, index) =>
    buildNotice({
      id: `notice-${index}`,
      publishedAt: index,
      text: randomBytes(80_000).toString('base64'),
    }),
  );

  const content = buildDistrict([buildSuccess({ notices })]);

  expect(encodePayload({ type: 'notices', districtId: 7 }, content).length).toBeLessThan(1_000_000);
  expect(content.omittedCount).toBe(3);
  expect(content.feeds[0].notices.at(-1).id).toBe('notice-3');
});
