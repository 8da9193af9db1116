import { buildCatchConditionsFields, buildCatchFields } from '@tests/support/recordFields';
import { formatCatchConditions, mergeCatchIntoPlan } from '@/planner/planForm';

const CATCH = buildCatchFields({
  species: 'Redfish',
  caughtAt: Date.parse('2026-06-01T07:15-04:00'),
  lat: 27.6,
  lon: -82.9,
  spotId: 'spot-1',
  bait: 'Live shrimp',
  technique: 'Casting',
});

describe('formatCatchConditions', () => {
  test('gives the local time and the snapshot in the user’s units', () => {
    const snapshot = buildCatchConditionsFields({
      tideStage: 'rising',
      sstF: 77,
      waveHeightFt: 2,
      windKt: 10,
      moonPhase: 'Full moon',
    });
    expect(formatCatchConditions(CATCH, snapshot, 'metric')).toBe(
      'Redfish on Jun 1, 2026 at 7:15 am: rising tide, water 25.0 °C, waves 0.6 m, wind 19 km/h, full moon',
    );
  });

  test('keeps a reading of zero and omits missing readings', () => {
    const snapshot = buildCatchConditionsFields({ windKt: 0, moonPhase: 'New moon' });
    expect(formatCatchConditions(CATCH, snapshot, 'imperial')).toMatch(/am: wind 0 kt, new moon$/);
  });

  test('gives only the time for a catch with no snapshot', () => {
    expect(formatCatchConditions(CATCH, undefined, 'imperial')).toBe(
      'Redfish on Jun 1, 2026 at 7:15 am',
    );
  });
});

describe('mergeCatchIntoPlan', () => {
  test('fills an empty plan', () => {
    expect(mergeCatchIntoPlan({}, CATCH, 'rising tide')).toEqual({
      species: 'Redfish',
      spotId: 'spot-1',
      bait: 'Live shrimp',
      technique: 'Casting',
      conditionsNote: 'rising tide',
    });
  });

  test('keeps the chosen species and spot', () => {
    const plan = { species: 'Snook', spotId: 'spot-2' };
    expect(mergeCatchIntoPlan(plan, CATCH, 'rising tide')).toMatchObject(plan);
  });

  test('keeps the plan’s bait if the catch has none', () => {
    expect(mergeCatchIntoPlan({ bait: 'Jig' }, {}, 'rising tide').bait).toBe('Jig');
  });

  test('appends the conditions to the user’s note once', () => {
    const plan = mergeCatchIntoPlan({ conditionsNote: 'Leave at 5' }, CATCH, 'rising tide');
    expect(mergeCatchIntoPlan(plan, CATCH, 'rising tide').conditionsNote).toBe(
      'Leave at 5\nrising tide',
    );
  });
});
