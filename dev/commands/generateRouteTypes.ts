import path from 'node:path';
import { runCommand, runProcess } from '../launcher/processes';
import { ROOT_DIRECTORY } from '../launcher/toolEnvironment';

// Writes .expo/types/router.d.ts. Without that file, the type checker accepts any route.
runCommand(async () => {
  // app.config.ts requires its variables, but the types do not depend on their values.
  process.loadEnvFile(path.join(ROOT_DIRECTORY, '.env.example'));
  await runProcess('expo', ['customize', 'tsconfig.json']);
});
