import { DEV_PROJECT_ID, getPorts, LOOPBACK_HOST } from '../emulatorSettings';

/** Runs a scheduled function once, because the emulator fires no schedules. */
export async function triggerSchedule(functionName: string): Promise<void> {
  const baseUrl = `http://${LOOPBACK_HOST}:${getPorts().functions}/${DEV_PROJECT_ID}/us-central1`;
  const response = await fetch(`${baseUrl}/${functionName}-0`, { method: 'POST' });
  const body = await response.text();
  if (!response.ok) throw new Error(`${functionName} returned HTTP ${response.status}: ${body}`);
}
