import { parseDecimalText } from '@domain/text/decimalText';

test.each([
  ['8.2', 8.2],
  ['3,5', 3.5],
  [' 12 ', 12],
  ['.5', 0.5],
  [',5', 0.5],
  ['5.', 5],
  ['+4', 4],
  ['−0,4', -0.4],
  ['\u200e\u20113.5', -3.5],
  ['1 200', 1200],
  ['-0', 0],
  ['0,125', 0.125],
  ['1234,567', 1234.567],
  ['1.200', 1.2],
  ['1,200.5', 1200.5],
  ['1.200,5', 1200.5],
  ['1\u202f200,5', 1200.5],
  ['1,200,000', 1200000],
])('%j is %d', (text, expected) => {
  expect(parseDecimalText(text)).toBe(expected);
});

test.each([
  '',
  ' ',
  '.',
  '-',
  '8.2abc',
  '8.2 lb',
  '1e3',
  '0x10',
  'Infinity',
  '1.2.3',
  '1,2,3',
  '8 2',
  '12,34.5',
  '--1',
])('%j is not a number', (text) => {
  expect(parseDecimalText(text)).toBeNull();
});

test('a comma before three digits is ambiguous, and the error offers both readings', () => {
  expect(() => parseDecimalText('1,200')).toThrow(/thousands or decimals\. Type 1200 or 1\.2\./);
});
