import { DAY_MS, HOUR_MS } from '@domain/durations';
import { addDays, getInstantMs } from '@domain/time/localDates';
import { PRESENT_TIME } from '@/conditions/layers/layerState';
import {
  findStepIndex,
  formatStep,
  getStepDate,
  getStepSelection,
  listForecastTimeline,
  listImageTimeline,
} from '@/conditions/layers/timeline';

const NOW_MS = Date.parse('2027-06-05T13:20:00Z');
const TIME = {
  nowMs: NOW_MS,
  today: '2027-06-05',
  timeZone: 'America/New_York',
  phoneTimeZone: 'America/New_York',
};
const IMAGE_OPTIONS = {
  latestImageMs: Date.parse('2027-06-04T09:00Z'),
  selectedDate: null,
  nowMs: NOW_MS,
  modelEndMs: Date.parse('2027-06-08T00:00Z'),
};

const formatSteps = (timeline) => timeline.map((step) => formatStep(step, TIME));

test('a forecast runs from now through 3-hour steps to the end of its model', () => {
  const timeline = listForecastTimeline(NOW_MS, Date.parse('2027-06-05T21:00Z'));
  expect(formatSteps(timeline)).toEqual(['Now', 'Today, 11 am', 'Today, 2 pm', 'Today, 5 pm']);
});

test('a longer forecast ends after seven days', () => {
  const timeline = listForecastTimeline(NOW_MS, NOW_MS + 9 * DAY_MS);
  expect(formatSteps(timeline).at(-1)).toBe('Sat Jun 12, 8 am');
});

test('a forecast that has run out has only the present', () => {
  expect(formatSteps(listForecastTimeline(NOW_MS, NOW_MS - DAY_MS))).toEqual(['Now']);
});

test('a selected time after the end of the model keeps its own step', () => {
  const selectedTimeMs = Date.parse('2027-06-12T12:00Z');
  const timeline = listForecastTimeline(NOW_MS, NOW_MS + 5 * DAY_MS, selectedTimeMs);

  const stepIndex = findStepIndex(timeline, { ...PRESENT_TIME, selectedTimeMs }, TIME);

  expect(formatSteps(timeline)[stepIndex]).toBe('Sat Jun 12, 8 am');
});

test('seven images are followed by a daily forecast to the end of its model', () => {
  expect(formatSteps(listImageTimeline(IMAGE_OPTIONS))).toEqual([
    'Past, Sat May 29',
    'Past, Sun May 30',
    'Past, Mon May 31',
    'Past, Tue Jun 1',
    'Past, Wed Jun 2',
    'Past, Thu Jun 3',
    'Latest, Fri Jun 4',
    'Forecast, Sat Jun 5',
    'Forecast, Sun Jun 6',
    'Forecast, Mon Jun 7',
  ]);
});

test('the selected image stays on the timeline when it is over a week old', () => {
  const timeline = listImageTimeline({ ...IMAGE_OPTIONS, selectedDate: '2027-05-28' });
  expect(formatSteps(timeline)[0]).toBe('Past, Fri May 28');
});

test.each([
  ['forecast', listForecastTimeline(NOW_MS, Infinity)],
  ['image', listImageTimeline(IMAGE_OPTIONS)],
])('selecting any step of the %s timeline finds that step', (_, timeline) => {
  const indexes = timeline.map((step) => findStepIndex(timeline, getStepSelection(step), TIME));
  expect(indexes).toEqual([...timeline.keys()]);
});

test.each([
  [6, 3],
  [24, 0],
])('%d hours after step 5 is selected, it is step %d', (hourCount, expectedIndex) => {
  const selection = getStepSelection(listForecastTimeline(NOW_MS, Infinity)[5]);
  const laterMs = NOW_MS + hourCount * HOUR_MS;

  const stepIndex = findStepIndex(listForecastTimeline(laterMs, Infinity), selection, {
    ...TIME,
    nowMs: laterMs,
  });

  expect(stepIndex).toBe(expectedIndex);
});

test('the present of an image layer is its latest image', () => {
  const timeline = listImageTimeline(IMAGE_OPTIONS);
  expect(timeline[findStepIndex(timeline, PRESENT_TIME, TIME)].kind).toBe('latestImage');
});

test.each([1, 23])('hour %d of a day selects the daily forecast of that day', (hour) => {
  const timeline = listImageTimeline(IMAGE_OPTIONS);
  const date = addDays(TIME.today, 1);
  const selectedTimeMs = getInstantMs(date, hour * HOUR_MS, TIME.timeZone);

  const step = timeline[findStepIndex(timeline, { ...PRESENT_TIME, selectedTimeMs }, TIME)];

  expect(getStepDate(step, TIME.timeZone)).toBe(date);
});

test('a step names the time zone when the phone is in another', () => {
  const [, step] = listForecastTimeline(NOW_MS, Infinity);
  expect(formatStep(step, { ...TIME, phoneTimeZone: 'America/Chicago' })).toBe('Today, 11 am EDT');
});
