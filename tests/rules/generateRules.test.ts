import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { buildFieldConditions } from '../../scripts/rules/buildFieldConditions';
import { buildRules, RULES_PATH } from '../../scripts/rules/buildRules';

test('firestore.rules is the output of `npm run generate:rules`', () => {
  expect(readFileSync(RULES_PATH, 'utf8')).toBe(buildRules());
});

test('a constraint without a translation fails the generator', () => {
  const schema = z.object({ count: z.number().min(0).max(10).multipleOf(2) });
  expect(() => buildFieldConditions(schema)).toThrow('multipleOf');
});

test('a list of objects is checked for its length only', () => {
  const waypoint = z.object({ lat: z.number().min(-90).max(90) });
  const schema = z.object({ waypoints: z.array(waypoint).min(2).max(200) });
  expect(buildFieldConditions(schema)).toEqual([
    'data.waypoints is list',
    'isNumber(data.waypoints.size(), 2, 200)',
  ]);
});

test('an enum allows each of its values', () => {
  const schema = z.object({ tide: z.enum(['flood', 'slack', 'ebb']) });
  expect(buildFieldConditions(schema)).toEqual(["data.tide in ['flood', 'slack', 'ebb']"]);
});
