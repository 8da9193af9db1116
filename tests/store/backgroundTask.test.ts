import { signUpInMemory } from '@dev/devices/memoryDevice';
import { createBackgroundTask } from '@/store/backgroundTask';
import { closeSession } from '@/store/session';

const RETRY_DELAY_MS = 1000;

async function startTask(runTask) {
  const { store, services } = await signUpInMemory();
  const task = createBackgroundTask(store, {
    operation: 'Test',
    retryDelayMs: RETRY_DELAY_MS,
    runTask,
  });
  task.requestRun();
  return { ...task, store, services };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('requests made during a run cause one more run', async () => {
  const runTask = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 10)));
  const { requestRun } = await startTask(runTask);
  requestRun();
  requestRun();
  await jest.runAllTimersAsync();
  expect(runTask).toHaveBeenCalledTimes(2);
});

test('a rejected run is logged and repeated after retryDelayMs', async () => {
  const error = new Error('Simulated failure');
  const runTask = jest.fn().mockRejectedValueOnce(error).mockResolvedValue(undefined);
  const { services } = await startTask(runTask);
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
  expect(services.logger.entries).toEqual([{ operation: 'Test', error }]);
  expect(runTask).toHaveBeenCalledTimes(2);
});

test('an incomplete run is repeated until the task stops', async () => {
  const runTask = jest.fn().mockResolvedValue('incomplete');
  const { stopTask } = await startTask(runTask);
  await jest.advanceTimersByTimeAsync(2 * RETRY_DELAY_MS);
  stopTask();
  await jest.runAllTimersAsync();
  expect(runTask).toHaveBeenCalledTimes(3);
});

test('sign-out aborts the signal of the active run', async () => {
  const runTask = jest.fn(() => new Promise(() => {}));
  const { store } = await startTask(runTask);
  await closeSession(store);
  expect(runTask.mock.calls[0][0].aborted).toBe(true);
});
