import { strFromU8, strToU8, unzlibSync, zlibSync } from 'fflate';

export function compressJson(value: unknown): Uint8Array {
  return zlibSync(strToU8(JSON.stringify(value)));
}

/** Throws if `bytes` is truncated. Does not validate that the result is a `Value`. */
export function decompressJson<Value>(bytes: Uint8Array): Value {
  return JSON.parse(strFromU8(unzlibSync(bytes)));
}
