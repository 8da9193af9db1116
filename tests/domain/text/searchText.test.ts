import { createSearchKey, createSearchMatcher, normalizeSearchText } from '@domain/text/searchText';

test.each([
  [' REDFISH ', 'redfish'],
  ['Bob’s  Réef-2', 'bobs reef 2'],
  ['U.S.S. Oriskany (CV-34)', 'uss oriskany cv 34'],
  ['Риф', 'риф'],
])('%j normalizes to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test.each([
  ['u352', 'U-352', true],
  ['reef bob', "Bob's Reef", true],
  ['senora', 'Nuestra Señora', true],
  ['', 'Skyway', true],
  ['bob wreck', "Bob's Reef", false],
])('query %j matches %j: %s', (query, text, expected) => {
  expect(createSearchMatcher(query)(createSearchKey(text))).toBe(expected);
});
