import { existsSync } from 'node:fs';
import { getEmulatorsReadyPath } from '@dev/launcher/toolEnvironment';
import { waitUntil } from './waitUntil';

const EMULATOR_START_TIMEOUT_MS = 200_000;

// `npm test` starts Jest and the emulators together.
if (expect.getState().testPath.includes('.emulator.')) {
  beforeAll(() => waitUntil(() => existsSync(getEmulatorsReadyPath()), EMULATOR_START_TIMEOUT_MS));
}

// The emulators close a connection that is idle for 5 s. A worker that is blocked for longer, as
// when it loads the app's modules, would send its next request on the closed socket.
const nodeFetch = globalThis.fetch;

globalThis.fetch = (url, init) => {
  const headers = new Headers(init?.headers);
  headers.set('Connection', 'close');
  return nodeFetch(url, { ...init, headers });
};
