import { calculateMoonValues } from '@/catches/snapshots/calculateSnapshot';

// The new moon is at 3:24 pm on January 7, so the first of these catches is 9 hours after it.
test.each(['00:30', '23:30'])('a catch at %s has the moon phase of its local day', (time) => {
  const caughtAt = Date.parse(`2027-01-08T${time}-05:00`);

  const { moonPhase } = calculateMoonValues({ caughtAt, lat: 27.6, lon: -82.9 });

  expect(moonPhase).toBe('Waxing crescent');
});
