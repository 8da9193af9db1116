import { memoizeLoader } from '@functions/providers/memoizeLoader';

test('concurrent callers share one load', async () => {
  const load = jest.fn().mockResolvedValue('value');
  const loadOnce = memoizeLoader(load, 1000, () => 0);
  expect(await Promise.all([loadOnce(), loadOnce()])).toEqual(['value', 'value']);
  expect(load).toHaveBeenCalledTimes(1);
});

test('an expired value is loaded again', async () => {
  let nowMs = 0;
  const loadTimeMs = memoizeLoader(
    async () => nowMs,
    1000,
    () => nowMs,
  );
  await loadTimeMs();
  nowMs = 1000;
  expect(await loadTimeMs()).toBe(1000);
});

test('a failed load is not retained', async () => {
  const load = jest.fn().mockRejectedValueOnce(new Error('Timeout')).mockResolvedValue('value');
  const loadOnce = memoizeLoader(load, 1000, () => 0);
  await expect(loadOnce()).rejects.toThrow('Timeout');
  expect(await loadOnce()).toBe('value');
});
