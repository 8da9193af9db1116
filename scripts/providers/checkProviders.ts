import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { readGridSourceOptions } from '@functions/providers/createLiveProviders';
import { createHttpClient } from '@functions/providers/httpClient';
import { listChecks } from './listChecks';
import { createSequentialHostLimiter, runChecks } from './providerCheck';

async function checkProviders(): Promise<void> {
  const { contact, only } = parseArgs({
    options: { contact: { type: 'string' }, only: { type: 'string', default: '' } },
  }).values;
  if (!contact) throw new Error('--contact <email address or URL> is required for the User-Agent');

  const hostLimiter = createSequentialHostLimiter(sleep);
  const checks = listChecks(
    (options) => createHttpClient({ contact, fetch, hostLimiter, ...options }),
    Date.now(),
    readGridSourceOptions(process.env),
  ).filter(({ name }) => name.includes(only));
  if (checks.length === 0) throw new Error(`--only ${only} matches no check name`);

  const failureCount = await runChecks(checks, console.log);
  console.log(`${checks.length - failureCount} of ${checks.length} checks passed`);
  if (failureCount > 0) process.exitCode = 1;
}

checkProviders().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
