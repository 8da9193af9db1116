import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import { ROOT_DIRECTORY } from './toolEnvironment';

function createBundleOptions(entryPath: string, packageDirectory: string): BuildOptions {
  return {
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [entryPath],
    outfile: path.join(packageDirectory, 'lib/index.js'),
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    // h5wasm needs `import.meta`, which a CommonJS bundle lacks.
    external: ['firebase-admin', 'firebase-functions', 'h5wasm'],
  };
}

export const PRODUCTION_FUNCTIONS_BUNDLE = createBundleOptions(
  'functions/src/index.ts',
  'functions',
);
export const DEV_FUNCTIONS_BUNDLE = createBundleOptions('dev/functions/index.ts', 'dev/functions');
