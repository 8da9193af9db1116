import { getPageUrl } from '@/notices/noticeLinks';
import { buildNotice } from '@tests/support/notices';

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
