import { extractZoneForecast } from '@functions/providers/nws/extractZoneForecast';

function createSegment(ugcLine, bodyLines = ['.TODAY...Calm.']) {
  return [
    ugcLine,
    'Test waters-',
    '400 AM EST Thu Jan 7 2027',
    '',
    ...bodyLines,
    '',
    '$$',
    '',
  ].join('\n');
}

function parseBody(bodyLines) {
  return extractZoneForecast(createSegment('GMZ830-072100-', bodyLines), 'GMZ830');
}

test.each([
  ['AMZ650', 'AMZ650-670-072100-'],
  ['AMZ670', 'AMZ650-670-072100-'],
  ['PMZ152', 'PMZ151>154-072100-'],
  ['PMZ154', 'PMZ151>154-072100-'],
  ['GMZ657', 'AMZ610-GMZ656-657-072100-'],
  ['GMZ043', 'GMZ031-032-\n042>044-\n072100-'],
])('zone %s is found in %j', (zoneId, ugcLine) => {
  expect(extractZoneForecast(createSegment(ugcLine), zoneId).periods).toEqual([
    { name: 'TODAY', text: 'Calm.' },
  ]);
});

test.each([
  ['AMZ660', 'AMZ650-670-072100-'],
  ['AMZ072', 'AMZ650-670-072100-'],
  ['PMZ155', 'PMZ151>154-072100-'],
  ['AMZ657', 'AMZ610-GMZ656-657-072100-'],
])('zone %s is not found in %j', (zoneId, ugcLine) => {
  expect(extractZoneForecast(createSegment(ugcLine), zoneId)).toBeNull();
});

test('each zone gets only its own segment', () => {
  const text =
    createSegment('GMZ830-072100-', ['.TODAY...Bay.']) +
    createSegment('GMZ850-072100-', ['.TODAY...Gulf.']);
  expect(extractZoneForecast(text, 'GMZ850').periods).toEqual([{ name: 'TODAY', text: 'Gulf.' }]);
});

test('the product header is not part of the first segment', () => {
  const text = `Coastal Waters Forecast\n\n...See other products...\n\n${createSegment('GMZ830-072100-')}`;
  expect(extractZoneForecast(text, 'GMZ830').headlines).toEqual([]);
});

test('wrapped and adjacent headlines are separate lines', () => {
  const { headlines } = parseBody([
    '...GALE WARNING IN EFFECT',
    'THROUGH FRIDAY...',
    '...DENSE FOG ADVISORY...',
  ]);
  expect(headlines).toEqual(['GALE WARNING IN EFFECT THROUGH FRIDAY', 'DENSE FOG ADVISORY']);
});

test('a period keeps its wrapped lines and inner ellipses', () => {
  const { periods } = parseBody([
    '.SAT NIGHT AND SUN...N winds 10 kt...rising ',
    'to 20 kt.',
    '.MON...Calm.',
  ]);
  expect(periods).toEqual([
    { name: 'SAT NIGHT AND SUN', text: 'N winds 10 kt...rising to 20 kt.' },
    { name: 'MON', text: 'Calm.' },
  ]);
});

test('a period whose text follows a blank line keeps that text', () => {
  expect(parseBody(['.SYNOPSIS...', '', 'High pressure builds.']).periods).toEqual([
    { name: 'SYNOPSIS', text: 'High pressure builds.' },
  ]);
});

test('a closing paragraph is a remark and not part of the last period', () => {
  expect(parseBody(['.MON...Calm.', '', 'Seas higher near storms.'])).toMatchObject({
    periods: [{ name: 'MON', text: 'Calm.' }],
    remarks: ['Seas higher near storms.'],
  });
});

test('CRLF line endings give the same result', () => {
  const text = createSegment('GMZ830-072100-', [
    '...GALE WATCH...',
    '',
    '.TODAY...N winds',
    '10 kt.',
    '.FRI...Calm.',
  ]);
  expect(extractZoneForecast(text.replaceAll('\n', '\r\n'), 'GMZ830')).toEqual(
    extractZoneForecast(text, 'GMZ830'),
  );
});
