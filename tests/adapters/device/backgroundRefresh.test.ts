import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { createFakeLogger } from '@dev/fakes/fakeSystem';
import { HOUR_MS } from '@domain/durations';
import { createBackgroundRefresh } from '@/adapters/device/backgroundRefresh';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

test('registers the defined task with its interval in minutes', async () => {
  const backgroundRefresh = createBackgroundRefresh(createFakeLogger());
  backgroundRefresh.defineTask(async () => {});

  await backgroundRefresh.registerTask(3 * HOUR_MS);

  const [taskName] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 180 });
});

test('reports a rejected refresh to the system as failed', async () => {
  createBackgroundRefresh(createFakeLogger()).defineTask(() => Promise.reject(new Error('Failed')));

  const [, executeTask] = defineTask.mock.lastCall;

  expect(await executeTask()).toBe(BackgroundTaskResult.Failed);
});
