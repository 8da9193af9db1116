import { once } from 'node:events';
import { createServer } from 'node:http';
import { createHttpClient } from '@functions/providers/httpClient';

const UNLIMITED_HOSTS = { scheduleRequest: (_host, sendRequest) => sendRequest() };

function writeResponse(response, { status = 200, headers, body = '', isStalled = false }) {
  const isSerialized = typeof body === 'string' || ArrayBuffer.isView(body);
  response.writeHead(status, headers);
  response.write(isSerialized ? body : JSON.stringify(body));
  if (!isStalled) response.end();
}

/**
 * Registers Jest hooks that run an HTTP server on 127.0.0.1 and reset it before each test.
 * `httpClient` is the production client, except that it sends every URL to that server.
 */
export function setUpLoopbackServer() {
  let routes = [];

  const server = createServer(async (request, response) => {
    const url = decodeURIComponent(request.url.slice(1));
    loopback.requestUrls.push(url);
    loopback.requestHeaders.push(request.headers);
    const reply = routes.findLast((route) => url.includes(route.urlPart))?.reply ?? { status: 404 };
    writeResponse(response, typeof reply === 'function' ? await reply(url, request) : reply);
  });

  function getLoopbackUrl(url) {
    return `http://127.0.0.1:${server.address().port}/${encodeURIComponent(url)}`;
  }

  function createClient(options = {}) {
    return createHttpClient({
      contact: 'operator@example.com',
      hostLimiter: UNLIMITED_HOSTS,
      ...options,
      fetch: (url, init) => fetch(getLoopbackUrl(url), init),
    });
  }

  const loopback = {
    httpClient: createClient(),
    createClient,
    getLoopbackUrl,
    /** The URLs as passed to the client, in order of arrival. */
    requestUrls: [],
    requestHeaders: [],
    /**
     * Responds to each URL that contains `urlPart`; the last matching call applies. `reply` is
     * `{ status, headers, body, isStalled }` or a function of the URL and request that returns it.
     */
    setResponse(urlPart, reply) {
      routes.push({ urlPart, reply });
    },
  };

  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));

  beforeEach(() => {
    routes = [];
    loopback.requestUrls = [];
    loopback.requestHeaders = [];
  });

  afterAll(async () => {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  });

  return loopback;
}
