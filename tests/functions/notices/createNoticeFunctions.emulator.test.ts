import { decodeDistrictNotices, getNoticesDocumentPath } from '@domain/notices/districtNotices';
import { createFakeNoticeProviders } from '@dev/functions/providers/fakeNotices';
import { createNoticeFunctions } from '@functions/notices/createNoticeFunctions';
import { connectAdminApp } from '@tests/support/adminApp';

jest.mock('firebase-functions/logger');

const FIRST_RUN_MS = Date.parse('2027-01-07T12:00:00Z');
const SECOND_RUN_MS = Date.parse('2027-01-07T12:15:00Z');

const { firestore, disconnect } = connectAdminApp();
const districtRef = firestore.doc(getNoticesDocumentPath(7));

function runSchedule(timeMs, failingSource) {
  const getTimeMs = () => timeMs;
  const noticeProviders = createFakeNoticeProviders(getTimeMs);
  if (failingSource) {
    const [feed] = noticeProviders[failingSource].listFeeds();
    const fetchContent = () => Promise.reject(new Error('HTTP 503'));
    noticeProviders[failingSource] = { listFeeds: () => [{ ...feed, fetchContent }] };
  }
  return createNoticeFunctions({ firestore, noticeProviders, getTimeMs }).ingestNotices.run({});
}

async function readFeed(source) {
  const { feeds } = decodeDistrictNotices((await districtRef.get()).get('payload'));
  return feeds.find((feed) => feed.source === source);
}

afterAll(disconnect);

test('a run stores one document for each district', async () => {
  await runSchedule(FIRST_RUN_MS);

  expect(await districtRef.parent.listDocuments()).toHaveLength(9);
});

test.each([
  ['broadcast', 'local'],
  ['local', 'broadcast'],
])(
  'when %s notices fail, they are kept and %s notices are updated',
  async (failingSource, otherSource) => {
    await runSchedule(FIRST_RUN_MS);
    const goodFeed = await readFeed(failingSource);

    await runSchedule(SECOND_RUN_MS, failingSource);

    expect(await readFeed(failingSource)).toEqual({ ...goodFeed, hasFailed: true });
    expect(await readFeed(otherSource)).toMatchObject({
      fetchedAt: SECOND_RUN_MS,
      hasFailed: false,
    });
  },
);

test('an undecodable document is replaced', async () => {
  await districtRef.set({ payload: Buffer.from([1, 2, 3]) });

  await runSchedule(FIRST_RUN_MS);

  expect((await readFeed('local')).notices).toHaveLength(4);
});
