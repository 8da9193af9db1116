import { readFileSync } from 'node:fs';

// Metro's sources start with `/`; esbuild's are relative to the output directory.
const NON_PRODUCTION_SOURCE = /^(\/|(\.\.\/)+)(dev|tests|benchmarks|scripts)\//;

/** Throws if the bundle that `sourceMapPath` describes contains development code. */
export function verifyBundle(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const devSources = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  if (devSources.length > 0) throw new Error(`${sourceMapPath} lists ${devSources.join(', ')}`);
  console.log(`${sourceMapPath}: ${sources.length} sources, none from dev/`);
}
