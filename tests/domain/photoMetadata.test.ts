import { getPhotoTimeMs, parseExifTags } from '@domain/photoMetadata';

const DateTimeOriginal = '2026:06:13 07:42:00';
const GPS_TAGS = { GPSLatitude: 27.602, GPSLatitudeRef: 'N', GPSLongitudeRef: 'W' };

test.each([
  ['unsigned, as on iOS', 83.09],
  ['signed, as on Android', -83.09],
])('reads a western longitude that is %s', (_name, GPSLongitude) => {
  expect(parseExifTags({ ...GPS_TAGS, GPSLongitude }).position).toEqual({
    lat: 27.602,
    lon: -83.09,
  });
});

test.each([
  ['0, 0', { GPSLatitude: 0, GPSLongitude: 0 }],
  ['a longitude with no hemisphere', { GPSLongitude: 83.09, GPSLongitudeRef: undefined }],
  ['a latitude of 95', { GPSLatitude: 95, GPSLongitude: 83.09 }],
])('%s is no position', (_name, tags) => {
  expect(parseExifTags({ ...GPS_TAGS, ...tags }).position).toBeUndefined();
});

test('the offset of a photo decides its instant in any zone', () => {
  const { time } = parseExifTags({ DateTimeOriginal, OffsetTimeOriginal: '-04:00' });
  expect(getPhotoTimeMs(time, 'America/Chicago')).toBe(Date.parse('2026-06-13T07:42-04:00'));
});

test('a time with no offset is local to the catch', () => {
  const { time } = parseExifTags({ DateTimeOriginal });
  expect(getPhotoTimeMs(time, 'Pacific/Honolulu')).toBe(Date.parse('2026-06-13T07:42-10:00'));
});

test.each([
  undefined,
  '0000:00:00 00:00:00',
  '1970:01:01 00:00:12',
  '2026:13:01 07:42:00',
  '    :  :     :  :  ',
])('the date %j is no time', (text) => {
  expect(parseExifTags({ DateTimeOriginal: text }).time).toBeUndefined();
});
