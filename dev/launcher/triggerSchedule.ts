import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { DEV_PROJECT_ID, getPorts, LOOPBACK_HOST } from '../emulatorSettings';

/** Runs a scheduled function once, because the emulator fires no schedules. */
export async function triggerSchedule(functionName: string): Promise<void> {
  const baseUrl = `http://${LOOPBACK_HOST}:${getPorts().functions}/${DEV_PROJECT_ID}/us-central1`;
  // `agent: false` opens a new connection. `fetch` can reuse one that the emulator has closed.
  const options = { method: 'POST', agent: false };
  const [response] = await once(request(`${baseUrl}/${functionName}-0`, options).end(), 'response');
  const body = await text(response);
  if (response.statusCode >= 300) {
    throw new Error(`${functionName} returned HTTP ${response.statusCode}: ${body}`);
  }
}
