import { spawnSync } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import firebaseConfig from '../../firebase.json';
import packageJson from '../../package.json';
import { DEV_PROJECT_ID, getPorts, LOOPBACK_HOST } from '../emulatorSettings';
import { findSystemExecutable } from './executables';
import { DEV_FUNCTIONS_BUNDLE } from './functionsBundle';
import { startServer } from './processes';
import { getEmulatorsReadyPath, ROOT_DIRECTORY } from './toolEnvironment';

/** Prefers a system CLI of the pinned version, which may already have the Firestore emulator. */
function selectFirebaseCli(): string {
  const systemCli = findSystemExecutable('firebase');
  if (!systemCli) return 'firebase';
  const version = spawnSync(systemCli, ['--version'], { encoding: 'utf8' }).stdout.trim();
  return version === packageJson.devDependencies['firebase-tools'] ? systemCli : 'firebase';
}

/** The file is in the repository root because the CLI rejects rules outside its directory. */
function writeEmulatorConfig(host: string): string {
  const ports = getPorts();
  const config = {
    firestore: firebaseConfig.firestore,
    functions: { source: 'dev/functions', ignore: ['**/*.ts'] },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      // Test files isolate their data with project ids of their own.
      singleProjectMode: false,
    },
  };
  const configPath = path.join(ROOT_DIRECTORY, `.firebase.${ports.hub}.json`);
  writeFileSync(configPath, JSON.stringify(config, null, 2));
  return configPath;
}

export async function startEmulators(host = LOOPBACK_HOST): Promise<void> {
  if (!findSystemExecutable('java')) {
    throw new Error('The Firestore emulator requires Java 17 or later on PATH');
  }
  rmSync(getEmulatorsReadyPath(), { force: true });
  console.log('Starting the Firebase emulators…');
  await build(DEV_FUNCTIONS_BUNDLE);
  await startServer({
    name: `emulators-${getPorts().hub}`,
    command: selectFirebaseCli(),
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${DEV_PROJECT_ID}`,
      `--config=${writeEmulatorConfig(host)}`,
    ],
    readyPattern: /All emulators ready/,
  });
  writeFileSync(getEmulatorsReadyPath(), '');
}
