import { filterNotices, listFilters } from '@/notices/noticeFilters';
import { buildNotice } from '@tests/support/notices';

const NOTICES = [
  buildNotice({ id: 'barge', reference: 'SEC SKW BNM 0012-27' }),
  buildNotice({
    id: 'shoal',
    source: 'local',
    title: 'ST. JOHN’S PASS',
    text: 'Shoaling near buoy 3.',
  }),
  buildNotice({
    id: 'regatta',
    source: 'local',
    kind: 'event',
    title: 'Boca Ciega Bay',
    text: 'Regatta.',
  }),
];

test.each([
  ['all', '', ['barge', 'shoal', 'regatta']],
  ['hazard', '', ['barge', 'shoal']],
  ['local', '', ['shoal', 'regatta']],
  ['local', 'buoy', ['shoal']],
  ['all', "st john's shoaling", ['shoal']],
  ['all', '0012-27', ['barge']],
])('the filter %j with the query %j keeps %j', (filter, query, expectedIds) => {
  expect(filterNotices(NOTICES, filter, query).map(({ id }) => id)).toEqual(expectedIds);
});

test('only filters that match a notice are offered', () => {
  expect(listFilters(NOTICES, 'all')).toEqual(['all', 'broadcast', 'local', 'hazard', 'event']);
});

test('the selected filter is offered after its last notice has expired', () => {
  expect(listFilters(NOTICES, 'bridge')).toContain('bridge');
});

test('an aid that has become a hazard is listed under Hazards', () => {
  const aids = [buildNotice({ kind: 'aid', isHazard: true }), buildNotice({ kind: 'aid' })];

  expect(filterNotices(aids, 'hazard', '')).toEqual([aids[0]]);
});

test.each([
  ['54 nm away', { position: { lat: 28.5, lon: -82.8 } }, true],
  ['66 nm away', { position: { lat: 28.7, lon: -82.8 } }, false],
  ['whose area reaches within 60 nm', { position: { lat: 28.7, lon: -82.8 }, radiusNm: 10 }, true],
  ['with no position', {}, true],
])('near an origin, a notice %s is kept: %j, %j', (_description, fields, isKept) => {
  const matches = filterNotices([buildNotice(fields)], 'all', '', { lat: 27.6, lon: -82.8 });

  expect(matches.length > 0).toBe(isKept);
});
