import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { context } from 'esbuild';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/durations';
import { NOTICE_POLL_MINUTES } from '@domain/notices/notice';
import { signUpOnEmulator } from '../devices/emulatorDevice';
import { getPorts, LOOPBACK_HOST } from '../emulatorSettings';
import { startEmulators } from '../launcher/emulators';
import { DEV_FUNCTIONS_BUNDLE } from '../launcher/functionsBundle';
import { getPreviewUrl, startPhoneServer, startPreviewServer } from '../launcher/metro';
import { runCommand, runProcess } from '../launcher/processes';
import { seedAccount } from '../launcher/seedAccount';
import { triggerSchedule } from '../launcher/triggerSchedule';
import { TEST_LOGIN } from '../testLogin';

const LIVE_GRID_FUNCTIONS = [
  'ingestGfsWeather',
  'ingestGfsWaves',
  'ingestRtofs',
  'ingestRtofsSst',
  'ingestMur',
  'ingestViirsChlorophyll',
  'ingestViirsClarity',
];

async function generateMissingWreckCatalog(): Promise<void> {
  if (existsSync('assets/wrecks/catalog.json')) return;
  await runProcess('tsx', ['scripts/wrecks/generateWrecks.ts']).catch(() =>
    console.error('The wreck catalog was not generated; only notable wrecks are available.'),
  );
}

function repeatSchedule(functionName: string, intervalMs: number): void {
  const runFunction = () => triggerSchedule(functionName).catch(console.error);
  void runFunction();
  setInterval(runFunction, intervalMs);
}

runCommand(async () => {
  const { values: flags } = parseArgs({
    options: {
      lan: { type: 'boolean', default: false },
      live: { type: 'boolean', default: false },
    },
  });
  process.env.SALTMARK_PROVIDERS = flags.live ? 'live' : 'fake';
  if (flags.live) await generateMissingWreckCatalog();

  await Promise.all([
    startEmulators(flags.lan ? '0.0.0.0' : LOOPBACK_HOST),
    startPhoneServer(flags.lan),
    startPreviewServer(),
  ]);
  const device = await signUpOnEmulator({ login: TEST_LOGIN });
  await seedAccount(device.store);
  const functionsBundle = await context(DEV_FUNCTIONS_BUNDLE);
  await functionsBundle.watch();
  repeatSchedule('ingestNotices', NOTICE_POLL_MINUTES * MINUTE_MS);
  repeatSchedule('sendServiceReminders', MINUTE_MS);
  if (flags.live) {
    repeatSchedule('ingestMarineZones', DAY_MS);
    LIVE_GRID_FUNCTIONS.forEach((name) => repeatSchedule(name, HOUR_MS));
  } else {
    repeatSchedule('renewSampleConditions', HOUR_MS);
  }

  console.log(`
Saltmark is running with ${flags.live ? 'live' : 'sample'} conditions.

  Browser preview   ${getPreviewUrl()}
  Metro for phones  http://${flags.lan ? "<this computer's address>" : 'localhost'}:${getPorts().metro}
  Test login        ${TEST_LOGIN.email} / ${TEST_LOGIN.password}
  Logs              .cache/*.log

Press Ctrl-C to stop.`);
  await new Promise(() => {});
});
