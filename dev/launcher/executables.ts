import { existsSync } from 'node:fs';
import path from 'node:path';

/** Finds `name` on PATH, ignoring the `node_modules/.bin` directories that npm adds. */
export function findSystemExecutable(name: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .filter((directory) => !directory.includes('node_modules'))
    .map((directory) => path.join(directory, name))
    .find((executablePath) => existsSync(executablePath));
}
