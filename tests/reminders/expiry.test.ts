import { countByExpiryStatus, formatExpiry, getExpiryStatus } from '@/reminders/expiry';

const TODAY = '2027-03-01';

test.each([
  ['2027-04-01', 'valid', 'Expires Apr 1, 2027'],
  ['2027-03-31', 'expiring', 'Expires in 30 days'],
  ['2027-03-02', 'expiring', 'Expires in 1 day'],
  ['2027-03-01', 'expiring', 'Expires today'],
  ['2027-02-28', 'expired', 'Expired Feb 28, 2027'],
])('on March 1 an expiry date of %s is %s and reads %j', (expiresOn, status, text) => {
  expect(getExpiryStatus(expiresOn, TODAY)).toBe(status);
  expect(formatExpiry(expiresOn, TODAY)).toBe(text);
});

test('items with no expiry date are not counted', () => {
  const items = [{}, { expiresOn: '2027-03-05' }, { expiresOn: '2026-12-31' }];

  expect(countByExpiryStatus(items, TODAY)).toEqual({ valid: 0, expiring: 1, expired: 1 });
});
