import {
  formatStep,
  getStepIndex,
  getStepTimeMs,
  LAST_STEP_INDEX,
  listSliderDays,
} from '@/conditions/layers/sliderSteps';

const NOW_MS = Date.parse('2027-06-05T13:20:00Z');
const TIME = {
  nowMs: NOW_MS,
  today: '2027-06-05',
  timeZone: 'America/New_York',
  phoneTimeZone: 'America/New_York',
};

test('the steps run from now through the model’s 3-hour steps to the seventh day', () => {
  expect([0, 1, 2, LAST_STEP_INDEX].map((index) => getStepTimeMs(index, NOW_MS))).toEqual(
    ['06-05T13:20', '06-05T15:00', '06-05T18:00', '06-12T12:00'].map((text) =>
      Date.parse(`2027-${text}Z`),
    ),
  );
});

test('a selected time moves toward the start of the slider as time passes', () => {
  expect(getStepIndex(getStepTimeMs(5, NOW_MS), getStepTimeMs(2, NOW_MS))).toBe(3);
});

test.each([
  [0, 'Now'],
  [1, 'Today, 11 am'],
  [7, 'Sun Jun 6, 5 am'],
])('step %d reads "%s"', (stepIndex, expected) => {
  expect(formatStep(stepIndex, TIME)).toBe(expected);
});

test('a step names the time zone when the phone is in another', () => {
  expect(formatStep(1, { ...TIME, phoneTimeZone: 'America/Chicago' })).toBe('Today, 11 am EDT');
});

test('the days divide the steps at local midnight', () => {
  expect(listSliderDays(TIME).map(({ stepCount }) => stepCount)).toEqual([6, 8, 8, 8, 8, 8, 8, 2]);
});
