import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { constants, runInThisContext } from 'node:vm';

/** Jest's sandbox cannot import an ES module, so this uses Node's own loader. */
export function importH5wasm() {
  return runInThisContext("import('h5wasm/node')", {
    filename: __filename,
    importModuleDynamically: constants.USE_MAIN_CONTEXT_DEFAULT_LOADER,
  });
}

/** Each variable has the arguments of h5wasm's `create_dataset`, and numeric `attributes`. */
export function addVariables(file, variablesByName) {
  for (const [name, { attributes = {}, ...options }] of Object.entries(variablesByName)) {
    const dataset = file.create_dataset({ name, ...options });
    for (const [attributeName, value] of Object.entries(attributes)) {
      dataset.create_attribute(attributeName, [value], [1], '<d');
    }
  }
}

export function defineAxis(coordinates) {
  return { data: coordinates, shape: [coordinates.length], dtype: '<f' };
}

export async function createNetcdf4Bytes(variablesByName) {
  const h5wasm = await importH5wasm();
  await h5wasm.ready;
  const directory = mkdtempSync(path.join(tmpdir(), 'netcdf4-'));
  try {
    const file = new h5wasm.File(path.join(directory, 'file.nc'), 'w');
    addVariables(file, variablesByName);
    file.close();
    return readFileSync(file.filename);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
