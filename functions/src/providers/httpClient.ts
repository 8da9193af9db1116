import { getRequestTimeoutMs } from './hostPolicies';

/** A response whose status is not 2xx. */
export class HttpError extends Error {
  readonly status: number;
  readonly body: string;

  constructor(url: string, status: number, body: string) {
    super(`GET ${url} returned HTTP ${status}`);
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
};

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
  const headers = { 'User-Agent': `Saltmark (${contact})` };

  async function downloadBody(url: string, callerSignal?: AbortSignal): Promise<Uint8Array> {
    const timeoutSignal = AbortSignal.timeout(timeoutMs ?? getRequestTimeoutMs(new URL(url).host));
    const signal = callerSignal ? AbortSignal.any([timeoutSignal, callerSignal]) : timeoutSignal;
    // The signal also aborts a body that stalls after the headers have arrived.
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new HttpError(url, response.status, await response.text());
    return new Uint8Array(await response.arrayBuffer());
  }

  function getBytes(url: string, signal?: AbortSignal): Promise<Uint8Array> {
    return hostLimiter.scheduleRequest(new URL(url).host, () => downloadBody(url, signal), signal);
  }

  async function getText(url: string, signal?: AbortSignal): Promise<string> {
    return new TextDecoder().decode(await getBytes(url, signal));
  }

  async function getJson(url: string, signal?: AbortSignal): Promise<unknown> {
    return JSON.parse(await getText(url, signal));
  }

  return { getBytes, getText, getJson };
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
