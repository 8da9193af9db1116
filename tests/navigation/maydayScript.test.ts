import { MINUTE_MS } from '@domain/durations';
import { buildMaydayScript } from '@/navigation/maydayScript';

const NOW_MS = Date.parse('2026-06-15T14:00Z');
const FIX = { lat: 27.6, lon: -82.8, timeMs: NOW_MS };
const SPOKEN_POSITION = '27 degrees 36.000 minutes north, 82 degrees 48.000 minutes west';
const BOAT = { name: 'Osprey', registration: 'FL 1234 AB', lengthFt: 24.3, make: 'Pathfinder' };

function listLines(overrides) {
  return buildMaydayScript({
    boat: BOAT,
    fix: FIX,
    isFixStale: false,
    nowMs: NOW_MS,
    ...overrides,
  }).map(({ speech, prompt }) => [speech, prompt && `[${prompt}]`].filter(Boolean).join(' '));
}

test('the call has the Coast Guard’s items in their order', () => {
  expect(listLines()).toEqual([
    'MAYDAY, MAYDAY, MAYDAY',
    'THIS IS Osprey, Osprey, Osprey, FL 1234 AB',
    'MAYDAY, Osprey',
    `Our position is ${SPOKEN_POSITION}`,
    '[What is wrong, such as sinking, fire or person overboard]',
    'We need [kind of help]',
    'People on board: [how many, and any injuries]',
    'Our boat: 24-foot Pathfinder [hull color]',
    'OVER',
  ]);
});

test('a stale position is spoken with its age', () => {
  const fix = { ...FIX, timeMs: NOW_MS - 12 * MINUTE_MS };

  expect(listLines({ fix, isFixStale: true })).toContain(
    `Our last known position, 12 min ago, was ${SPOKEN_POSITION}`,
  );
});

test('a person overboard is reported with the marked position, not the boat’s', () => {
  const manOverboard = { ...FIX, timeMs: NOW_MS - 3 * MINUTE_MS };

  expect(listLines({ fix: { ...FIX, lat: 27.7 }, manOverboard })).toContain(
    `Person overboard 3 min ago at ${SPOKEN_POSITION}`,
  );
});

test.each([
  ['boat', { boat: undefined }, 'THIS IS [boat name three times, then its registration]'],
  ['position', { fix: null }, 'Our position is [bearing and distance from a landmark]'],
])('an unknown %s becomes a prompt', (_name, overrides, expectedLine) => {
  expect(listLines(overrides)).toContain(expectedLine);
});
