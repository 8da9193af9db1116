import { buildPlanFields, buildRecord, buildRunFields } from '@tests/support/recordFields';
import { listPlanItems } from '@/planner/planList';

const TODAY = '2027-01-07';

function listRows(dates) {
  const plans = dates.map((date) => buildRecord(date, buildPlanFields({ date })));
  return listPlanItems(plans, [], TODAY).map(({ plan, heading }) => [plan.date, heading]);
}

test('lists upcoming plans soonest first, then past plans latest first', () => {
  expect(listRows(['2026-12-01', '2027-02-01', '2027-01-06', '2027-01-09'])).toEqual([
    ['2027-01-09', 'Upcoming'],
    ['2027-02-01', undefined],
    ['2027-01-06', 'Past'],
    ['2026-12-01', undefined],
  ]);
});

test('counts a plan for today as upcoming', () => {
  expect(listRows([TODAY])).toEqual([[TODAY, 'Upcoming']]);
});

test('counts a run that left yesterday and returns today as upcoming', () => {
  const times = {
    departAt: Date.parse('2027-01-06T15:00-05:00'),
    returnAt: Date.parse('2027-01-07T12:00-05:00'),
  };
  const run = buildRecord('run-1', buildRunFields(times));
  expect(listPlanItems([], [run], TODAY)).toMatchObject([{ run, heading: 'Upcoming' }]);
});
