import { getLocationTimeZone, getZoneLabel } from '@domain/time/timeZones';

const JULY_MS = Date.parse('2026-07-04T12:00Z');

test.each([
  ['Tampa Bay', 27.7, -82.6, 'America/New_York'],
  ['Pensacola', 30.3, -87.2, 'America/Chicago'],
  ['the Gulf 95 nm off Tampa', 27.5, -84.5, 'America/New_York'],
  ['the Gulf Stream off Hatteras', 35, -74.5, 'America/New_York'],
  ['the Gulf off Mexico Beach', 29.92, -85.45, 'America/Chicago'],
  ['St. Joseph Bay', 29.8, -85.35, 'America/New_York'],
  ['the Gulf 60 nm off Panama City', 29.3, -86.5, 'America/Chicago'],
  ['Eastport', 44.9046, -66.9829, 'America/New_York'],
  ['Lubec', 44.858, -66.988, 'America/New_York'],
  ['Campobello Island', 44.89, -66.94, 'America/Moncton'],
  ['the ocean 30 nm off Nova Scotia', 43.2, -66.2, 'America/Halifax'],
  ['Hudson Canyon', 39.3, -72, 'America/New_York'],
  ['Brazos Santiago Pass', 26.066, -97.15, 'America/Chicago'],
  ['Wrangell', 56.47, -132.38, 'America/Sitka'],
  ['Prince Rupert', 54.31, -130.33, 'America/Vancouver'],
  ['Nikolski', 52.94, -168.87, 'America/Nome'],
  ['Adak', 51.86, -176.63, 'America/Adak'],
  ['Attu, given as a longitude below -180', 52.9, -187.1, 'America/Adak'],
  ['Cedros Island', 28.1, -115.17, 'America/Tijuana'],
  ['western Tutuila', -14.33, -170.83, 'Pacific/Pago_Pago'],
  ['Guam', 13.44, 144.65, 'Pacific/Guam'],
  ['Bermuda', 32.3, -64.8, 'Atlantic/Bermuda'],
  ['Denver', 39.74, -104.99, 'America/Denver'],
  ['Sydney', -33.85, 151.3, 'Australia/Sydney'],
  ['the mid-Atlantic', 30, -45, 'Etc/GMT+3'],
])('%s at %d, %d is in %s', (_name, lat, lon, expected) => {
  expect(getLocationTimeZone({ lat, lon })).toBe(expected);
});

test('a zone is named when its time differs from the phone', () => {
  expect(getZoneLabel(JULY_MS, 'America/New_York', 'America/Denver')).toBe('EDT');
});

test('a zone with the same offset as the phone is not named', () => {
  expect(getZoneLabel(JULY_MS, 'America/New_York', 'America/Nassau')).toBeUndefined();
});
