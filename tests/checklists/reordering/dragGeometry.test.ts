import { calculateDragLayout, calculateNextScrollY } from '@/checklists/reordering/dragGeometry';

const DRAG = {
  fromIndex: 1,
  rowHeights: [50, 50, 100, 50, 50, 50],
  initialViewport: { scrollY: 0, height: 200, contentHeight: 400 },
  translationY: 0,
  scrollY: 0,
};

test.each([
  [49, 1],
  [51, 2],
  [-26, 0],
  [-1000, 0],
  [1000, 5],
])('dragging the second row by %d targets index %d', (translationY, toIndex) => {
  expect(calculateDragLayout({ ...DRAG, translationY }).toIndex).toBe(toIndex);
});

test('a passed row moves by the height of the dragged row', () => {
  expect(calculateDragLayout({ ...DRAG, translationY: 60 }).rowOffsets).toEqual([
    0, 60, -50, 0, 0, 0,
  ]);
});

test('a tall row can reach the top of a list that starts with a short one', () => {
  expect(calculateDragLayout({ ...DRAG, fromIndex: 2, translationY: -100 }).toIndex).toBe(0);
});

test('the dragged row stays under the finger while the list scrolls', () => {
  expect(calculateDragLayout({ ...DRAG, translationY: 60, scrollY: 80 }).rowOffsets[1]).toBe(140);
});

test.each([
  ['held at the bottom edge scrolls down', { translationY: 80 }, 8],
  ['held at the top edge scrolls up', { translationY: -30, scrollY: 40 }, 32],
  ['held in the middle does not scroll', { translationY: 20 }, 0],
  ['touched at an edge but not moved does not scroll', { fromIndex: 2 }, 0],
  ['held at the end of the content stops there', { translationY: 80, scrollY: 196 }, 200],
])('a row %s', (_description, overrides, expectedScrollY) => {
  expect(calculateNextScrollY({ ...DRAG, ...overrides })).toBe(expectedScrollY);
});
