import { startEmulators } from '../launcher/emulators';
import { startPreviewServer } from '../launcher/metro';
import { runCommand, runProcess } from '../launcher/processes';
import { selectTestPorts } from '../launcher/toolEnvironment';

runCommand(async () => {
  const args = process.argv.slice(2);
  if (!args.includes('--attach')) {
    selectTestPorts();
    await Promise.all([startEmulators(), startPreviewServer()]);
  }
  await runProcess('tsx', ['tests/preview/captureScreens.ts', ...args]);
});
