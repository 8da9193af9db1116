import { runJest } from '../launcher/jest';
import { runCommand } from '../launcher/processes';

runCommand(async () => {
  const [samplesDirectory, ...jestArgs] = process.argv.slice(2);
  if (!samplesDirectory) throw new Error('Usage: npm run test:samples -- <directory>');
  process.env.SAMPLES_DIRECTORY = samplesDirectory;
  await runJest(jestArgs);
});
