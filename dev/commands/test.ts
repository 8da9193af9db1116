import { startEmulators } from '../launcher/emulators';
import { runCommand, runProcess } from '../launcher/processes';
import { selectTestPorts } from '../launcher/toolEnvironment';

runCommand(async () => {
  selectTestPorts();
  await startEmulators();
  await runProcess('jest', process.argv.slice(2));
});
