import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createWebhookPushGateway } from '@functions/reminders/pushGateway';

let server;

/** Starts a loopback webhook that answers with `status`, or never answers if that is undefined. */
async function startWebhook(status) {
  const requests = [];
  server = createServer(async (request, response) => {
    requests.push({ method: request.method, headers: request.headers, body: await json(request) });
    if (status) response.writeHead(status, { Location: '/moved' }).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}/push?key=secret`, requests };
}

afterEach(() => {
  server?.close();
  server?.closeAllConnections();
});

test('an empty URL gives no gateway', () => {
  expect(createWebhookPushGateway('')).toBeNull();
});

test('posts the token, title and body as JSON', async () => {
  const { url, requests } = await startWebhook(204);
  await createWebhookPushGateway(url).send('token-1', 'Overdue: 3/8" hose', 'Señorita');
  expect(requests).toMatchObject([
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: { token: 'token-1', title: 'Overdue: 3/8" hose', body: 'Señorita' },
    },
  ]);
});

test.each([302, 404, 503])('HTTP %d rejects with a message that omits the URL', async (status) => {
  const { url } = await startWebhook(status);
  await expect(
    createWebhookPushGateway(url).send('token-1', 'Title', 'Body'),
  ).rejects.toMatchObject({
    message: `POST PUSH_WEBHOOK_URL returned HTTP ${status}`,
  });
});

test('a webhook that does not respond times out', async () => {
  const { url } = await startWebhook(undefined);
  await expect(
    createWebhookPushGateway(url, 200).send('token-1', 'Title', 'Body'),
  ).rejects.toMatchObject({ name: 'TimeoutError' });
});
