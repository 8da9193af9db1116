import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { build } from 'esbuild';
import { PRODUCTION_FUNCTIONS_BUNDLE } from '@dev/launcher/functionsBundle';
import functionsLock from '../../../functions/package-lock.json';
import rootPackage from '../../../package.json';

test.each(PRODUCTION_FUNCTIONS_BUNDLE.external)('%s is deployed in the tested version', (name) => {
  expect(functionsLock.packages[`node_modules/${name}`].version).toBe(
    rootPackage.devDependencies[name],
  );
});

describe('the production bundle', () => {
  // Loads the entry as the Firebase CLI does, with no parameter set, and prints what it declares.
  const contents = `
    const { declaredParams } = require('firebase-functions/params');
    const { readGridSourceOptions } = require('./functions/src/providers/createLiveProviders');
    const functions = Object.entries(require('./functions/src/index'));
    readGridSourceOptions({}).importH5wasm().then(async ({ ready }) => console.log(JSON.stringify({
      isH5wasmReady: Boolean(await ready),
      parameterNames: declaredParams.map(({ name }) => name),
      endpoints: functions.map(([name, { __endpoint }]) => ({ name, ...__endpoint })),
    })));`;
  let importPaths;
  let manifest;

  beforeAll(async () => {
    const { outputFiles, metafile } = await build({
      ...PRODUCTION_FUNCTIONS_BUNDLE,
      entryPoints: [],
      stdin: { contents, resolveDir: PRODUCTION_FUNCTIONS_BUNDLE.absWorkingDir },
      write: false,
      metafile: true,
    });
    importPaths = Object.values(metafile.outputs)[0].imports.map(({ path }) => path);
    const options = { input: outputFiles[0].text, env: { METADATA_SERVER_DETECTION: 'none' } };
    manifest = JSON.parse(execFileSync(process.execPath, options));
  });

  test('imports only the packages that are deployed with it', () => {
    const packageNames = importPaths
      .filter((path) => !isBuiltin(path))
      .map((path) => path.split('/')[0]);

    expect(new Set(packageNames)).toEqual(
      new Set(Object.keys(functionsLock.packages[''].dependencies)),
    );
  });

  test('can load h5wasm', () => {
    expect(manifest.isH5wasmReady).toBe(true);
  });

  test('runs each ingest function once at a time, also after a forced run', () => {
    const concurrentRunCounts = manifest.endpoints
      .filter(({ name }) => name.startsWith('ingest'))
      .map(({ maxInstances, concurrency }) => maxInstances * concurrency);

    expect(new Set(concurrentRunCounts)).toEqual(new Set([1]));
  });

  test('has each function and parameter in the deployment guide', () => {
    const guide = readFileSync(require.resolve('../../../docs/deployment.md'), 'utf8');
    const names = [...manifest.endpoints.map(({ name }) => name), ...manifest.parameterNames];

    expect(names.filter((name) => !guide.includes(`\`${name}\``))).toEqual([]);
  });
});
