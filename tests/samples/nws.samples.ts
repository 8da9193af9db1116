import { listProductPaths } from '@functions/providers/nws/createNwsProviders';
import { extractZoneForecast } from '@functions/providers/nws/extractZoneForecast';
import { parseAdvisories, parseProduct, parseZoneList } from '@functions/providers/nws/nwsParsers';
import { readSampleJson, readSampleText } from './readSample';

function readProductText(name) {
  return parseProduct(readSampleJson(`nws/product-${name}.json`)).text;
}

function listWords(text) {
  return text.match(/\w+/g);
}

test.each(['CWF-GUM', 'CWF-SEW', 'NSH-MKX', 'OFF-NT4'])(
  'every segment of %s keeps every word',
  (name) => {
    const text = readProductText(name);
    const segments = [...text.matchAll(/^([A-Z]{2}Z\d{3})[^]*?\n\n([^]*?)\$\$/gm)];
    expect(segments.length).toBeGreaterThan(1);
    for (const [, zoneId, body] of segments) {
      const { headlines, periods, remarks } = extractZoneForecast(text, zoneId);
      const parts = [
        ...headlines,
        ...periods.flatMap((period) => [period.name, period.text]),
        ...remarks,
      ];
      expect(listWords(parts.join(' '))).toEqual(listWords(body));
    }
  },
);

test('a zone inside a range gets the headline and the periods', () => {
  const { headlines, periods } = extractZoneForecast(readProductText('CWF-GUM'), 'PMZ152');
  expect(headlines).toEqual([expect.stringMatching(/^SMALL CRAFT ADVISORY .* MORNING$/)]);
  expect(periods).toHaveLength(5);
});

test('AMZ670 is found in a product with CRLF line endings', () => {
  const { periods } = extractZoneForecast(readSampleText('nws/text-CWF-MFL.txt'), 'AMZ670');
  expect(periods[4].name).toBe('SAT NIGHT AND SUN');
});

test('a NAVTEX product, which has no zone codes, has no zone forecast', () => {
  expect(extractZoneForecast(readProductText('OFF-N01-navtex'), 'ANZ800')).toBeNull();
});

test('a zone feature selects its product', () => {
  const [{ id, gridIdentifier }] = parseZoneList(readSampleJson('nws/zones-point-PZZ740.json'));
  expect(listProductPaths(id, gridIdentifier)).toEqual([
    '/products/types/CWF/locations/SGX/latest',
  ]);
});

test('a Small Craft Advisory ends with the hazard and not with the message', () => {
  expect(parseAdvisories(readSampleJson('nws/alerts-small-craft-PZZ745.json'))).toMatchObject([
    { event: 'Small Craft Advisory', endMs: Date.parse('2026-11-04T12:00Z') },
  ]);
});

test.each(['alerts-empty', 'alerts-test-status'])('%s has no advisories', (name) => {
  expect(parseAdvisories(readSampleJson(`nws/${name}.json`))).toEqual([]);
});

test('an alerts error body throws', () => {
  const body = readSampleJson('nws/error-alerts-point-out-of-bounds.json');
  expect(() => parseAdvisories(body)).toThrow('features');
});
