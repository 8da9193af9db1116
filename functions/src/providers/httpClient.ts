import { writeFile } from 'node:fs/promises';
import { getRequestTimeoutMs } from './hostPolicies';

const MAX_ATTEMPT_COUNT = 3;

/** A response whose status is not 2xx. */
export class HttpError extends Error {
  readonly status: number;
  readonly body: string;

  constructor(url: string, status: number, body: string) {
    super(`${url} returned HTTP ${status}`);
    this.name = 'HttpError';
    this.status = status;
    this.body = body;
  }
}

/** Each method rejects on a timeout, a network failure or an aborted `signal`, or with `HttpError`. */
export type HttpClient = {
  getBytes(url: string, signal?: AbortSignal): Promise<Uint8Array>;
  getText(url: string, signal?: AbortSignal): Promise<string>;
  getJson(url: string, signal?: AbortSignal): Promise<unknown>;
  /** Sends no body. `authorization` is the value of that header. */
  postForJson(url: string, authorization: string): Promise<unknown>;
  /** Streams the body to `filePath`, without holding it in memory. */
  downloadFile(url: string, filePath: string, authorization: string): Promise<void>;
};

type RequestOptions = { method?: 'POST'; authorization?: string; signal?: AbortSignal };

export type HostLimiter = {
  /** Calls `sendRequest` as soon as the limits of `host` allow it. */
  scheduleRequest<Result>(
    host: string,
    sendRequest: () => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result>;
};

type HttpClientOptions = {
  /** Email address or URL at which a provider can reach the operator. */
  contact: string;
  hostLimiter: HostLimiter;
  fetch(url: string, init: RequestInit): Promise<Response>;
  /** Replaces the timeout of every host. */
  timeoutMs?: number;
};

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const { contact, hostLimiter, fetch, timeoutMs } = options;

  function sendRequest<Body>(
    url: string,
    { method, authorization, signal: callerSignal }: RequestOptions,
    readBody: (response: Response) => Promise<Body>,
  ): Promise<Body> {
    const { host } = new URL(url);
    // `fetch` drops the Authorization header when a redirect leaves the origin.
    const headers = {
      'User-Agent': `Saltmark (${contact})`,
      ...(authorization && { Authorization: authorization }),
    };

    async function fetchBody() {
      const timeoutSignal = AbortSignal.timeout(timeoutMs ?? getRequestTimeoutMs(host));
      const signal = callerSignal ? AbortSignal.any([timeoutSignal, callerSignal]) : timeoutSignal;
      // The signal also aborts a body that stalls after the headers have arrived.
      const response = await fetch(url, { method, headers, signal });
      if (!response.ok) throw new HttpError(url, response.status, await response.text());
      return readBody(response);
    }
    return hostLimiter.scheduleRequest(host, fetchBody, callerSignal);
  }

  async function getBytes(url: string, signal?: AbortSignal): Promise<Uint8Array> {
    return new Uint8Array(await sendRequest(url, { signal }, (response) => response.arrayBuffer()));
  }

  async function getText(url: string, signal?: AbortSignal): Promise<string> {
    return new TextDecoder().decode(await getBytes(url, signal));
  }

  async function getJson(url: string, signal?: AbortSignal): Promise<unknown> {
    return JSON.parse(await getText(url, signal));
  }

  function postForJson(url: string, authorization: string): Promise<unknown> {
    return sendRequest(url, { method: 'POST', authorization }, (response) => response.json());
  }

  function downloadFile(url: string, filePath: string, authorization: string): Promise<void> {
    return sendRequest(url, { authorization }, ({ body }) => writeFile(filePath, body ?? ''));
  }

  return { getBytes, getText, getJson, postForJson, downloadFile };
}

/** Resolves to null if `request` rejects with HTTP 404. */
export async function ignoreNotFound<Body>(request: Promise<Body>): Promise<Body | null> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof HttpError && error.status === 404) return null;
    throw error;
  }
}

/** Repeats a request that fails, unless its status is 4xx. The host limiter spaces the attempts. */
export async function retryRequest<Body>(sendRequest: () => Promise<Body>): Promise<Body> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await sendRequest();
    } catch (error) {
      const isRefused = error instanceof HttpError && error.status < 500;
      if (isRefused || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
