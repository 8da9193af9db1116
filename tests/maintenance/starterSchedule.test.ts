import { listMissingStarterItems, STARTER_TASKS } from '@/maintenance/starterSchedule';

test('the starter schedule does not repeat a task that the boat has', () => {
  const items = listMissingStarterItems([{ item: { task: STARTER_TASKS[0] } }]);
  expect(items.map(({ task }) => task)).toEqual(STARTER_TASKS.slice(1));
});
