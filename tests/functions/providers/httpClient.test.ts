import { ignoreNotFound } from '@functions/providers/httpClient';
import { setUpLoopbackServer } from '@tests/support/loopbackServer';

const DATA_URL = 'https://provider.test/data';
const server = setUpLoopbackServer();

test('the User-Agent names the app and the contact', async () => {
  server.setResponse(DATA_URL, { body: 'text' });
  await server.httpClient.getText(DATA_URL);
  expect(server.requestHeaders[0]['user-agent']).toBe('Saltmark (operator@example.com)');
});

test('binary bodies arrive unchanged', async () => {
  server.setResponse(DATA_URL, { body: Uint8Array.of(0, 255, 128) });
  expect([...(await server.httpClient.getBytes(DATA_URL))]).toEqual([0, 255, 128]);
});

test('an error status rejects with the status and the body', async () => {
  server.setResponse(DATA_URL, { status: 503, body: 'Busy' });
  await expect(server.httpClient.getText(DATA_URL)).rejects.toMatchObject({
    status: 503,
    body: 'Busy',
  });
});

test('the timeout covers a body that stalls after the headers', async () => {
  server.setResponse(DATA_URL, { body: 'partial', isStalled: true });
  const request = server.createClient({ timeoutMs: 200 }).getText(DATA_URL);
  await expect(request).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('a request that the host limiter rejects is not sent', async () => {
  const hostLimiter = {
    scheduleRequest: (host) => Promise.reject(new Error(`${host} is throttled`)),
  };
  const request = server.createClient({ hostLimiter }).getText(DATA_URL);
  await expect(request).rejects.toThrow('provider.test is throttled');
  expect(server.requestUrls).toEqual([]);
});

test('ignoreNotFound converts HTTP 404 to null', async () => {
  server.setResponse(DATA_URL, { status: 404 });
  expect(await ignoreNotFound(server.httpClient.getJson(DATA_URL))).toBeNull();
});

test('ignoreNotFound passes on other errors', async () => {
  server.setResponse(DATA_URL, { status: 500 });
  await expect(ignoreNotFound(server.httpClient.getJson(DATA_URL))).rejects.toThrow('HTTP 500');
});
