import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { getPorts, LOOPBACK_HOST } from '../emulatorSettings';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');

const TEST_PORT_OFFSET = 10_000;
const UNUSED_PORT = 9;

/** Disables the telemetry, update checks and cloud discovery of every tool that is started later. */
export function configureToolEnvironment(): void {
  // A recent fetch time stops the Firebase CLI from requesting its message of the day.
  const configDirectory = path.join(CACHE_DIRECTORY, 'config');
  mkdirSync(path.join(configDirectory, 'configstore'), { recursive: true });
  writeFileSync(
    path.join(configDirectory, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );

  Object.assign(process.env, {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    NO_UPDATE_NOTIFIER: '1',
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${LOOPBACK_HOST}:${UNUSED_PORT}`,
    XDG_CONFIG_HOME: configDirectory,
    npm_config_offline: 'true',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    // The optimizing compiler costs the Firestore emulator more CPU time than it saves.
    JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
  });
}

/** Moves this process and its children off the ports of `npm run dev`. */
export function selectTestPorts(): void {
  process.env.EXPO_PUBLIC_PORT_OFFSET ??= String(TEST_PORT_OFFSET);
}

/** This file is written when the emulators accept requests. Test workers wait for it. */
export function getEmulatorsReadyPath(): string {
  return path.join(CACHE_DIRECTORY, `emulators-${getPorts().hub}.ready`);
}
