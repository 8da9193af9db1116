import { parseArgs } from 'node:util';
import { context } from 'esbuild';
import { signUpOnEmulator } from '../devices/emulatorDevice';
import { getPorts, LOOPBACK_HOST } from '../emulatorSettings';
import { startEmulators } from '../launcher/emulators';
import { DEV_FUNCTIONS_BUNDLE } from '../launcher/functionsBundle';
import { getPreviewUrl, startPhoneServer, startPreviewServer } from '../launcher/metro';
import { runCommand } from '../launcher/processes';
import { seedAccount } from '../launcher/seedAccount';
import { TEST_LOGIN } from '../testLogin';

runCommand(async () => {
  const { values: flags } = parseArgs({
    options: {
      lan: { type: 'boolean', default: false },
      live: { type: 'boolean', default: false },
    },
  });
  process.env.SALTMARK_PROVIDERS = flags.live ? 'live' : 'fake';

  await Promise.all([
    startEmulators(flags.lan ? '0.0.0.0' : LOOPBACK_HOST),
    startPhoneServer(flags.lan),
    startPreviewServer(),
  ]);
  const functionsBundle = await context(DEV_FUNCTIONS_BUNDLE);
  await functionsBundle.watch();
  const device = await signUpOnEmulator({ login: TEST_LOGIN });
  await seedAccount(device.store);

  console.log(`
Saltmark is running with ${flags.live ? 'live' : 'sample'} conditions.

  Browser preview  ${getPreviewUrl()}
  Metro for phones http://${flags.lan ? "<this computer's address>" : 'localhost'}:${getPorts().metro}
  Test login       ${TEST_LOGIN.email} / ${TEST_LOGIN.password}
  Logs             .cache/*.log

Press Ctrl-C to stop.`);
  await new Promise(() => {});
});
