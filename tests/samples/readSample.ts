import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Resolves `relativePath` in the directory passed to `npm run test:samples`. */
export function getSamplePath(relativePath) {
  return path.resolve(process.env.SAMPLES_DIRECTORY, relativePath);
}

export function readSampleBytes(relativePath) {
  return new Uint8Array(readFileSync(getSamplePath(relativePath)));
}

export function readSampleText(relativePath) {
  return readFileSync(getSamplePath(relativePath), 'utf8');
}

export function readSampleJson(relativePath) {
  return JSON.parse(readSampleText(relativePath));
}
