import { spawnSync } from 'node:child_process';
import { MINUTE_MS } from '@domain/durations';

const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 500);
const SEED = Number(process.env.FUZZ_SEED ?? 1);
// Detects a hang. The default run takes about 10 seconds.
const TIMEOUT_MS = 3 * MINUTE_MS + RUN_COUNT * 50;

// Jest cannot interrupt synchronous code, so the targets run in a child process.
test('any input to a parser gives a valid result or a clear error, in bounded time and memory', () => {
  const scriptArguments = [require.resolve('./runTargets.ts'), RUN_COUNT, SEED];

  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--max-old-space-size=256', '--require', 'tsx/cjs', ...scriptArguments.map(String)],
    { encoding: 'utf8', timeout: TIMEOUT_MS },
  );

  const failure = status === 0 ? undefined : `Exit status ${status}\n${stdout}${stderr}`;
  expect(failure).toBeUndefined();
});
