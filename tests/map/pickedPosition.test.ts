import { parseTypedPosition } from '@/map/pickedPosition';

test('a longitude with no sign takes the side in US waters', () => {
  expect(parseTypedPosition('27 30.0 82 30.0')).toEqual({ lat: 27.5, lon: -82.5 });
});

test('outside US waters, a longitude with no sign asks for its hemisphere', () => {
  expect(() => parseTypedPosition('9 30.0 84 30.0')).toThrow('Add E or W to the longitude.');
});

test('the hemisphere of the longitude alone is enough', () => {
  expect(parseTypedPosition('27 30.0 82 30.0 W')).toEqual({ lat: 27.5, lon: -82.5 });
});
