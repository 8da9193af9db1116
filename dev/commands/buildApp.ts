import { readdirSync } from 'node:fs';
import path from 'node:path';
import { runCommand, runProcess } from '../launcher/processes';
import { verifyBundle } from '../launcher/verifyBundle';

// The Hermes compiler has no build for Linux on Arm.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

runCommand(async () => {
  await runProcess('expo', [
    'export',
    '--platform=ios',
    '--platform=android',
    '--source-maps',
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ]);
  readdirSync('dist', { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.map'))
    .forEach((filePath) => verifyBundle(path.join('dist', filePath)));
});
