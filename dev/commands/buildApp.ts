import { runCommand, runProcess } from '../launcher/processes';

// The Hermes compiler has no build for Linux on Arm.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

runCommand(() =>
  runProcess('expo', [
    'export',
    '--platform=ios',
    '--platform=android',
    '--source-maps',
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ]),
);
