import { getPageUrl, listActiveNotices } from '@domain/notices/notice';
import { buildNotice, buildStoredFeed } from '@tests/support/notices';

const NOW_MS = 5000;
const REFERENCE = 'SEC SKW BNM 0012-27';

const buildFeed = (...noticeFields) => buildStoredFeed({ notices: noticeFields.map(buildNotice) });
const listActiveIds = (...feeds) => listActiveNotices(feeds, NOW_MS).map(({ id }) => id);

test('notices of all feeds are listed newest first, and undated ones last', () => {
  const firstFeed = buildFeed(
    { id: 'undated', publishedAt: undefined },
    { id: 'old', publishedAt: 1 },
  );

  expect(listActiveIds(firstFeed, buildFeed({ id: 'new', publishedAt: 2 }))).toEqual([
    'new',
    'old',
    'undated',
  ]);
});

test('a notice is left out from its expiry time', () => {
  const feed = buildFeed(
    { id: 'expired', expiresAt: NOW_MS },
    { id: 'active', expiresAt: NOW_MS + 1 },
  );

  expect(listActiveIds(feed)).toEqual(['active']);
});

test('a notice in two feeds is listed once', () => {
  expect(listActiveIds(buildFeed({ id: 'a' }), buildFeed({ id: 'a' }))).toEqual(['a']);
});

test('a cancellation in one feed removes the notice of another', () => {
  const cancellingFeed = buildStoredFeed({
    cancellations: [{ reference: REFERENCE, issuedAt: 2 }],
  });

  expect(
    listActiveIds(buildFeed({ reference: REFERENCE, publishedAt: 1 }), cancellingFeed),
  ).toEqual([]);
});

test('a notice that is reissued after its cancellation is listed', () => {
  const cancellingFeed = buildStoredFeed({
    cancellations: [{ reference: REFERENCE, issuedAt: 2 }],
  });

  expect(
    listActiveIds(buildFeed({ id: 'a', reference: REFERENCE, publishedAt: 3 }), cancellingFeed),
  ).toEqual(['a']);
});

test('an https link is the page of a notice', () => {
  expect(getPageUrl(buildNotice({ url: 'https://example.com/a' }))).toBe('https://example.com/a');
});

test.each([
  undefined,
  '',
  'http://example.com',
  'tel:5550100',
  'saltmark://open?next=https://example.com',
])('the link %j is no page', (url) => {
  expect(getPageUrl(buildNotice({ url }))).toBeUndefined();
});
