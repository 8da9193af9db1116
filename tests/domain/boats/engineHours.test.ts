import { calculateMeterHours } from '@domain/boats/engineHours';

const buildReading = (hours) => ({ kind: 'reading', hours });
const buildNewMeter = (hours) => ({ kind: 'newMeter', hours });
const buildTrip = (startHours, endHours) => ({ kind: 'trip', startHours, endHours });

describe.each([
  ['a trip from 98 to 104 h', [buildTrip(98, 104)], 104, 104],
  ['trips of 100 to 104 h and 100 to 108 h', [buildTrip(100, 104), buildTrip(100, 108)], 108, 108],
  ['a trip that states a duration', [buildTrip(0, 4)], 104, 104],
  ['a lower reading', [buildReading(90)], 90, 90],
  ['a new meter', [buildNewMeter(2)], 2, 100],
  ['a new meter and a trip', [buildNewMeter(0), buildTrip(0, 4)], 4, 104],
  [
    'two new meters',
    [buildNewMeter(0), buildReading(30), buildNewMeter(0), buildReading(5)],
    5,
    135,
  ],
])('after a reading of 100 h, %s', (_name, laterEvents, meterHours, totalHours) => {
  const events = [buildReading(100), ...laterEvents].map((event, timeMs) => ({ ...event, timeMs }));

  test(`gives ${meterHours} h on the meter and ${totalHours} h in total`, () => {
    expect(calculateMeterHours(events)).toMatchObject({ meterHours, totalHours });
  });

  test('does not depend on the order of the list', () => {
    expect(calculateMeterHours([...events].reverse())).toEqual(calculateMeterHours(events));
  });
});
