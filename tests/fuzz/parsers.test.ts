import { execFileSync } from 'node:child_process';
import { MINUTE_MS } from '@domain/durations';
import { FUZZ_TARGETS } from './targets';

const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 500);
const SEED = Number(process.env.FUZZ_SEED ?? 1);
// Detects a hang. A target normally takes a few seconds.
const TIMEOUT_MS = 3 * MINUTE_MS + RUN_COUNT * 10;
const MAX_RESIDENT_KB = 512 * 1024;

// Jest cannot interrupt synchronous code, so each target runs in a child process.
test.each(Object.keys(FUZZ_TARGETS))(
  'any input to the %s parser gives a valid result or a clear error, in bounded time and memory',
  (targetName) => {
    const scriptArguments = [require.resolve('./runTarget.ts'), targetName, RUN_COUNT, SEED];
    const output = execFileSync(
      process.execPath,
      ['--max-old-space-size=256', '--require', 'tsx/cjs', ...scriptArguments.map(String)],
      { encoding: 'utf8', timeout: TIMEOUT_MS },
    );
    expect(parseInt(output, 10)).toBeLessThan(MAX_RESIDENT_KB);
  },
);
