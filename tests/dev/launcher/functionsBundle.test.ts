import { execFileSync } from 'node:child_process';
import { build } from 'esbuild';
import { PRODUCTION_FUNCTIONS_BUNDLE } from '@dev/launcher/functionsBundle';
import functionsLock from '../../../functions/package-lock.json';
import rootPackage from '../../../package.json';

test.each(PRODUCTION_FUNCTIONS_BUNDLE.external)('%s is deployed in the tested version', (name) => {
  expect(functionsLock.packages[`node_modules/${name}`].version).toBe(
    rootPackage.devDependencies[name],
  );
});

test('code that is bundled like the functions can load h5wasm', async () => {
  const contents = `
    import { readGridSourceOptions } from './functions/src/providers/createGridSources';
    readGridSourceOptions({}).importH5wasm().then(({ ready }) => ready).then(() => console.log('loaded'));`;
  const { outputFiles } = await build({
    ...PRODUCTION_FUNCTIONS_BUNDLE,
    entryPoints: [],
    stdin: { contents, resolveDir: PRODUCTION_FUNCTIONS_BUNDLE.absWorkingDir },
    write: false,
  });

  const output = execFileSync(process.execPath, { input: outputFiles[0].text, encoding: 'utf8' });

  expect(output).toBe('loaded\n');
});
