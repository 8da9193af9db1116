import { parseLengthIn, parseMeasurement, parseWeightLb } from '@domain/text/measurementText';

describe('parseWeightLb', () => {
  test.each([
    ['8.25', 8.25],
    ['8,25', 8.25],
    ['8 lb 4 oz', 8.25],
    ['8lb4oz', 8.25],
    ['8 Lbs. 4 Oz.', 8.25],
    ['8 pounds, 4 ounces', 8.25],
    ['8 lb 4', 8.25],
    ['8# 4oz', 8.25],
    ['12 oz', 0.75],
    ['20 oz', 1.25],
    ['8 1/2 lb', 8.5],
    ['8½', 8.5],
    ['1,200.5', 1200.5],
  ])('reads %s as %d lb', (text, expectedLb) => {
    expect(parseWeightLb(text, 'imperial')).toBe(expectedLb);
  });

  test.each(['4.5', '4,5 kg', '4500 g', '4 kg 500 g'])('reads %s as 4.5 kg', (text) => {
    expect(parseWeightLb(text, 'metric')).toBeCloseTo(9.9208, 4);
  });

  test('a unit in the text overrides the unit system', () => {
    expect(parseWeightLb('8 lb', 'metric')).toBe(8);
  });

  test.each(['', 'heavy', 'lb', '27 in', '8 oz 4 lb', '8 lb 4 g', '1/0', '1e3', '8..2'])(
    'returns null for "%s"',
    (text) => {
      expect(parseWeightLb(text, 'imperial')).toBeNull();
    },
  );

  test.each([
    ['0', 'Weight must be between 0.01 and 2,000 lb.'],
    ['-3', 'Weight must be between 0.01 and 2,000 lb.'],
    ['1000 kg', 'Weight must be between 0.01 and 2,000 lb.'],
    ['8-4', 'For pounds and ounces, write 8 lb 4 oz.'],
    ['8-4 lbs', 'For pounds and ounces, write 8 lb 4 oz.'],
    ['8 lb 16 oz', 'the second number must be less than 16'],
    ['3 kg 5', 'Add “g” after it, or write one decimal number.'],
    ['1,200', 'the comma could mark thousands or decimals'],
  ])('names the cause when it rejects %s', (text, expectedMessage) => {
    expect(() => parseWeightLb(text, 'imperial')).toThrow(expectedMessage);
  });
});

describe('parseLengthIn', () => {
  test.each([
    ['27 1/2', 27.5],
    ['27.5"', 27.5],
    ['27.5”', 27.5],
    ['27 ½ in', 27.5],
    ['22-3/8', 22.375],
    ['3/4', 0.75],
    ['27-inch', 27],
    ['4 ft 2 in', 50],
    [`4'2"`, 50],
    [`4'-2 1/2"`, 50.5],
    ['508 cm', 200],
    ['254 mm', 10],
    ['1.27 m', 50],
  ])('reads %s as %d in', (text, expectedIn) => {
    expect(parseLengthIn(text, 'imperial')).toBe(expectedIn);
  });

  test('reads a plain number as centimeters in metric units', () => {
    expect(parseLengthIn('127', 'metric')).toBe(50);
  });

  test.each(['', 'slot', '8 lb', '24-26', '27.5 1/2'])('returns null for "%s"', (text) => {
    expect(parseLengthIn(text, 'imperial')).toBeNull();
  });

  test('rejects a mixed number that lacks its space', () => {
    expect(() => parseLengthIn('271/2', 'imperial')).toThrow('Put a space after the whole number');
  });

  test('states the range in the units of the user', () => {
    expect(() => parseLengthIn('600', 'metric')).toThrow('Length must be between 1.27 and 508 cm.');
  });
});

test('parseMeasurement applies the default unit only to a plain number', () => {
  expect(parseMeasurement('depth', '10', 'imperial', 'fathoms')).toBe(60);
  expect(parseMeasurement('depth', '10 ft', 'imperial', 'fathoms')).toBe(10);
});
