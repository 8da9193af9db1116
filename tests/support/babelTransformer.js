const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { default: babelJest } = require('babel-jest');

/** Another worker can read `filePath` at any time, so it appears only when complete. */
function writeFileAtomically(filePath, text) {
  const temporaryPath = `${filePath}.${process.pid}`;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(temporaryPath, text);
  renameSync(temporaryPath, filePath);
}

/**
 * Returns babel-jest with one output cache for all projects. Jest's own cache is per project, so
 * the Node, iOS and Android projects would each compile the same files.
 */
function createTransformer(babelOptions) {
  const transformer = babelJest.createTransformer(babelOptions);

  function processSource(sourceText, sourcePath, options) {
    // Without `configString`, the key covers the source and `babelOptions` but not the project.
    const key = transformer.getCacheKey(sourceText, sourcePath, { ...options, configString: '' });
    const cachePath = path.join(options.config.cacheDirectory, 'babel-output', `${key}.json`);
    if (existsSync(cachePath)) return JSON.parse(readFileSync(cachePath, 'utf8'));
    const output = transformer.process(sourceText, sourcePath, options);
    writeFileAtomically(cachePath, JSON.stringify(output));
    return output;
  }

  return { ...transformer, process: processSource };
}

module.exports = { createTransformer };
