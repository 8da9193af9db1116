import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { CACHE_DIRECTORY, configureToolEnvironment, ROOT_DIRECTORY } from './toolEnvironment';

const runningProcesses = new Set<ChildProcess>();
let isExiting = false;

function spawnProcess(command: string, args: string[], options: SpawnOptions): ChildProcess {
  const child = spawn(command, args, { cwd: ROOT_DIRECTORY, ...options });
  child.once('spawn', () => runningProcesses.add(child));
  child.once('exit', () => runningProcesses.delete(child));
  return child;
}

async function stopProcessesAndExit(exitCode: number, error?: unknown): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  if (error) console.error(error instanceof Error ? error.message : error);
  const exits = [...runningProcesses].map((child) => once(child, 'exit'));
  runningProcesses.forEach((child) => child.kill('SIGINT'));
  await Promise.all(exits);
  process.exit(exitCode);
}

/** Runs `command` in this terminal. Rejects unless it exits with code 0. */
export async function runProcess(command: string, args: string[]): Promise<void> {
  const [exitCode] = await once(spawnProcess(command, args, { stdio: 'inherit' }), 'exit');
  if (exitCode !== 0) throw new Error(`${command} exited with code ${exitCode}`);
}

type ServerOptions = { name: string; command: string; args: string[]; readyPattern: RegExp };

/** Resolves when the server prints `readyPattern`. Its output goes to `.cache/<name>.log`. */
export function startServer({ name, command, args, readyPattern }: ServerOptions): Promise<void> {
  const logPath = path.join(CACHE_DIRECTORY, `${name}.log`);
  const log = createWriteStream(logPath);
  // Detached, so that it receives one SIGINT, from this process. After a second one the Firebase
  // CLI exits without stopping the Firestore emulator.
  const child = spawnProcess(command, args, { stdio: ['ignore', 'pipe', 'pipe'], detached: true });
  child.stderr?.pipe(log, { end: false });
  child.once('exit', (exitCode) =>
    stopProcessesAndExit(1, `${name} exited with code ${exitCode}; see ${logPath}`),
  );
  return new Promise((resolve, reject) => {
    child.once('error', reject);
    createInterface(child.stdout!).on('line', (line) => {
      log.write(`${line}\n`);
      if (readyPattern.test(line)) resolve();
    });
  });
}

/** Runs an npm script's `main`, then stops every process that it started, also after Ctrl-C. */
export function runCommand(main: () => Promise<void>): void {
  configureToolEnvironment();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stopProcessesAndExit(130));
  }
  main().then(
    () => stopProcessesAndExit(0),
    (error) => stopProcessesAndExit(1, error),
  );
}
