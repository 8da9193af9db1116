import { createSequentialHostLimiter } from '../../../scripts/providers/providerCheck';

test('simultaneous requests are sent in order, each after the interval of its host', async () => {
  const events = [];
  const limiter = createSequentialHostLimiter(async (durationMs) => void events.push(durationMs));

  await Promise.all(
    ['coastwatch.noaa.gov', 'api.weather.gov'].map((host) =>
      limiter.scheduleRequest(host, async () => events.push(host)),
    ),
  );

  expect(events).toEqual([8000, 'coastwatch.noaa.gov', 1000, 'api.weather.gov']);
});

test('a failed request does not fail the next one', async () => {
  const limiter = createSequentialHostLimiter(async () => {});
  const failedRequest = limiter.scheduleRequest('provider.test', () =>
    Promise.reject(new Error('HTTP 503')),
  );
  await expect(failedRequest).rejects.toThrow('HTTP 503');

  expect(await limiter.scheduleRequest('provider.test', async () => 'body')).toBe('body');
});
