import { execFileSync } from 'node:child_process';
import { startEmulators } from './emulators';
import { runProcess } from './processes';
import { selectTestPorts } from './toolEnvironment';

/** Runs Jest with `args`. The emulators start beside it, and only if a selected file uses them. */
export async function runJest(args: string[]): Promise<void> {
  selectTestPorts();
  const testPaths = execFileSync('jest', ['--listTests', ...args], { encoding: 'utf8' });
  await Promise.all([
    testPaths.includes('.emulator.') ? startEmulators() : undefined,
    runProcess('jest', args),
  ]);
}
