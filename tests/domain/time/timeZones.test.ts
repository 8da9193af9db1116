import { getTimeZoneAt, getZoneLabel } from '@domain/time/timeZones';

const JULY_MS = Date.parse('2026-07-04T12:00Z');

test.each([
  ['Tampa Bay', 27.7, -82.6, 'America/New_York'],
  ['Pensacola', 30.3, -87.2, 'America/Chicago'],
  ['the Gulf 95 nm off Tampa', 27.5, -84.5, 'America/New_York'],
  ['the Gulf Stream off Hatteras', 35, -74.5, 'America/New_York'],
  ['the mid-Atlantic', 30, -45, 'Etc/GMT+3'],
])('%s at %d, %d is in %s', (_name, lat, lon, expected) => {
  expect(getTimeZoneAt({ lat, lon })).toBe(expected);
});

test('a zone is named when its time differs from the phone', () => {
  expect(getZoneLabel(JULY_MS, 'America/New_York', 'America/Denver')).toBe('EDT');
});

test('a zone with the same offset as the phone is not named', () => {
  expect(getZoneLabel(JULY_MS, 'America/New_York', 'America/Nassau')).toBeUndefined();
});
