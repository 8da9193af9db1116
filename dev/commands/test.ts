import { runJest } from '../launcher/jest';
import { runCommand } from '../launcher/processes';

runCommand(() => runJest(process.argv.slice(2)));
