import { Linter } from 'eslint';
import { PHONE_RULES } from '../../config/phoneLintRules';

function listViolatedRules(code) {
  return new Linter().verify(code, { rules: PHONE_RULES }).map(({ ruleId }) => ruleId);
}

test.each([
  'Object.groupBy(catches, getSpecies)',
  'spotsById.values().map(getName)',
  'signal.throwIfAborted()',
  '/[a-z]/v',
  'new TextDecoder("utf-16le")',
  'formatter.formatToParts(0)',
  'window.innerWidth',
  'createStyle({ overflowY: "auto" })',
  'createStyle({ position: "fixed" })',
  'Platform.OS === "web"',
  'import { createTidePredictor } from "@neaps/tide-predictor"',
  'import { Pressable } from "react-native"',
  'predictor.getExtremesPrediction(span)',
  'while (true) { if (isLow) start = middle; else end = middle; }',
  'for (;;) { if (isLow) start = middle; else end = middle; }',
])('rejects %s', (code) => {
  expect(listViolatedRules(code)).toEqual([expect.stringMatching(/^no-restricted-/)]);
});

test.each([
  'import { astro } from "@neaps/tide-predictor"',
  'while (start < end) { if (isLow) start = middle; else end = middle; }',
  'Object.values(spots).map(getName)',
  'new TextDecoder()',
  'new TextDecoder("utf-8")',
])('accepts %s', (code) => {
  expect(listViolatedRules(code)).toEqual([]);
});
