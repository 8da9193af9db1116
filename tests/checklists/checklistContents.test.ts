import fc from 'fast-check';
import { calculateMove, listSortedItems } from '@/checklists/checklistContents';

function buildItems(orders) {
  const items = orders.map((order, index) => ({ id: `item-${index}`, checklistId: 'list', order }));
  return listSortedItems(items, 'list');
}

test.each([
  ['item-0', 1, 1.5],
  ['item-0', 2, 3],
  ['item-2', 0, -1],
])('moving %s to index %d changes only its order, to %d', (id, toIndex, order) => {
  expect(calculateMove(buildItems([0, 1, 2]), id, toIndex)).toEqual([{ id, order }]);
});

test.each([-1, 1, 3])('moving the middle of three items to index %d changes nothing', (toIndex) => {
  expect(calculateMove(buildItems([0, 1, 2]), 'item-1', toIndex)).toEqual([]);
});

test('a move gives the requested sequence, also between equal or adjacent orders', () => {
  const ordersArbitrary = fc.array(fc.constantFrom(0, 1, 1 + Number.EPSILON, 2), {
    minLength: 5,
    maxLength: 5,
  });

  fc.assert(
    fc.property(ordersArbitrary, fc.nat(4), fc.nat(4), (orders, fromIndex, toIndex) => {
      const items = buildItems(orders);
      const expectedIds = items.map(({ id }) => id);
      expectedIds.splice(toIndex, 0, ...expectedIds.splice(fromIndex, 1));

      const changes = calculateMove(items, items[fromIndex].id, toIndex);

      const movedItems = items.map((item) => ({
        ...item,
        ...changes.find(({ id }) => id === item.id),
      }));
      expect(listSortedItems(movedItems, 'list').map(({ id }) => id)).toEqual(expectedIds);
    }),
  );
});
