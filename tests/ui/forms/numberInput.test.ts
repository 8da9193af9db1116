import { z } from 'zod';
import { boatFields } from '@domain/records/boats';
import { catchFields } from '@domain/records/catches';
import {
  createInputUnit,
  formatNumberRule,
  formatNumberInput,
  parseNumberInput,
} from '@/ui/forms/numberInput';

const pounds = createInputUnit('weight', 'imperial');
const kilograms = createInputUnit('weight', 'metric');
const weightSchema = catchFields.shape.weightLb.unwrap();

test.each([
  ['3,5', '3.5'],
  ['3.125', '3.125'],
  ['900', '900'],
])('%s kg reads %s after it is stored in pounds', (text, expected) => {
  expect(formatNumberInput(parseNumberInput(text, kilograms).storedValue, kilograms)).toBe(
    expected,
  );
});

test('a value typed in another unit is rounded', () => {
  expect(formatNumberInput(8.2, kilograms)).toBe('3.72');
});

test.each([
  ['height', 3, '0.91'],
  ['boatLength', 25, '7.62'],
  ['distance', 12.5, '23.15'],
  ['windSpeed', 12, '22.22'],
])('an exactly converted %s of %d reads %s in metric units', (quantity, storedValue, expected) => {
  expect(formatNumberInput(storedValue, createInputUnit(quantity, 'metric'))).toBe(expected);
});

test.each([
  ['0', 'Weight must be between 0.01 and 2,000 lb'],
  ['8.2abc', 'Weight must be a number'],
  [' ', 'Weight is required'],
  ['1,200', expect.stringContaining('Type 1200 or 1.2')],
])('the message for %j is %j', (text, expected) => {
  expect(formatNumberRule('Weight', text, weightSchema, pounds)).toEqual(expected);
});

test('a range of money has the currency symbol before each limit', () => {
  const dollars = createInputUnit('money', 'imperial');
  expect(formatNumberRule('Cost', '9999', z.number().min(0).max(5000), dollars)).toBe(
    'Cost must be between $0 and $5,000',
  );
});

test('a metric range is rounded inward', () => {
  expect(formatNumberRule('Weight', '908', weightSchema, kilograms)).toBe(
    'Weight must be between 0.01 and 907.18 kg',
  );
});

test.each([
  ['99', 'Year must be between 1850 and 2100'],
  ['2019.5', 'Year must be a whole number'],
])('the message for year %s is %j', (text, expected) => {
  const unit = createInputUnit(undefined, 'imperial');
  expect(formatNumberRule('Year', text, boatFields.shape.year.unwrap(), unit)).toBe(expected);
});

test.each([
  ['weight', '8 lb 4 oz', 8.25],
  ['weight', '12 oz', 0.75],
  ['fishLength', '27 1/2', 27.5],
  ['fishLength', '27.5"', 27.5],
])('the %s %j is stored as %d', (quantity, text, expected) => {
  expect(parseNumberInput(text, createInputUnit(quantity, 'imperial')).storedValue).toBe(expected);
});

test.each([
  ['weight', '8', 'lb', '8 lb '],
  ['weight', '8 lb 4', 'oz', '8 lb 4 oz '],
  ['weight', '12 lb ', 'oz', '12 oz '],
  ['weight', '', 'lb', ''],
  ['fishLength', '27', '½', '27½'],
  ['fishLength', '27½', '⅜', '27⅜'],
  ['fishLength', '27.5', '¼', '27¼'],
  ['fishLength', '27 1/2', '¾', '27¾'],
])('in the %s %j, the key %s gives %j', (quantity, text, keyLabel, expected) => {
  const { extraKeys } = createInputUnit(quantity, 'imperial');
  expect(extraKeys.find(({ label }) => label === keyLabel).applyKey(text)).toBe(expected);
});
