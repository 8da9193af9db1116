import { build } from 'esbuild';
import { PRODUCTION_FUNCTIONS_BUNDLE } from '../launcher/functionsBundle';
import { runCommand } from '../launcher/processes';
import { verifyBundle } from '../launcher/verifyBundle';

runCommand(async () => {
  await build({ ...PRODUCTION_FUNCTIONS_BUNDLE, sourcemap: true, logLevel: 'info' });
  verifyBundle(`${PRODUCTION_FUNCTIONS_BUNDLE.outfile}.map`);
});
