import { withTimeout } from '@domain/withTimeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('rejects with the operation name when the timeout elapses', async () => {
  const result = withTimeout('pullRecords', 500, new Promise(() => {}));
  jest.advanceTimersByTime(500);
  await expect(result).rejects.toThrow('pullRecords exceeded its timeout of 500 ms');
});

test('clears its timer when the promise resolves', async () => {
  await withTimeout('pullRecords', 500, Promise.resolve());
  expect(jest.getTimerCount()).toBe(0);
});
