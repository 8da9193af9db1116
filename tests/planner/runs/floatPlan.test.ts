import { buildBoatFields, buildFloatPlanFields } from '@tests/support/recordFields';
import { formatFloatPlan, formatOverdueTime } from '@/planner/runs/floatPlan';
import { CANYON_RUN } from '../plannerConditions';

test('a complete float plan has every section', () => {
  const boat = buildBoatFields({
    name: 'Slack Tide',
    year: 2021,
    make: 'Regulator',
    lengthFt: 34,
    registration: 'NY 0000 ZZ',
    hullId: 'ZZZ00234A121',
    engineCount: 2,
    engineMake: 'Yamaha',
    engineHp: 425,
    fuelCapacityGal: 380,
  });
  const details = buildFloatPlanFields({
    skipperPhone: '555-0100',
    crew: 'Two adults',
    boatDescription: 'Blue hull',
    safetyGear: 'VHF 16, EPIRB',
    vehicle: 'Gray pickup',
    rescuePhone: '555-0199',
  });
  const run = { ...CANYON_RUN, waypoints: [{ lat: 40, lon: -73 }] };

  expect(formatFloatPlan(details, run, boat, 'imperial')).toBe(`FLOAT PLAN from Test Skipper
I will check in with you when we are back: Sat, Jan 9, 6:00 pm EST.
We are OVERDUE if you have not heard from me by Sat, Jan 9, 8:00 pm EST.
Saltmark does not track us and alerts nobody. Only you will know if we are late.

IF WE ARE OVERDUE
1. Call me at 555-0100, then anyone else aboard and the dock.
2. If nobody can confirm we are safe, call the Coast Guard at 555-0199, or 911. Say you are reporting an overdue boat.
3. Read them this plan and stay by your phone.
Keep this message. The Coast Guard does not take float plans in advance.

TRIP
Dock: Fire Island (40° 36.000′ N, 73° 00.000′ W)
Leaving: Sat, Jan 9, 5:00 am EST
Out and back by way of: 40° 00.000′ N, 73° 00.000′ W
Destination: The Canyon (39° 04.662′ N, 73° 00.000′ W)
Arriving there: Sat, Jan 9, 8:16 am EST
Heading home: Sat, Jan 9, 2:43 pm EST
Back at the dock: Sat, Jan 9, 6:00 pm EST

BOAT
Name: Slack Tide
Type: 2021 Regulator, 34 ft
Registration: NY 0000 ZZ
Hull ID: ZZZ00234A121
Engines: 2 x Yamaha 425 hp
Fuel capacity: 380 gal
Color and features: Blue hull
Radio and safety gear: VHF 16, EPIRB

PEOPLE ABOARD: 3
Skipper: Test Skipper, 555-0100
Crew: Two adults
Vehicle at the dock: Gray pickup`);
});

test('a float plan with only the required details has no empty line or section', () => {
  const text = formatFloatPlan(buildFloatPlanFields(), CANYON_RUN, undefined, 'imperial');
  expect(text).not.toMatch(/undefined|false|: $|^BOAT$/m);
});

test('the overdue time counts elapsed hours across a clock change', () => {
  const run = { ...CANYON_RUN, returnAt: Date.parse('2027-11-06T23:30-04:00') };
  expect(formatOverdueTime(run, 4)).toBe('Sun, Nov 7, 2:30 am EST');
});
