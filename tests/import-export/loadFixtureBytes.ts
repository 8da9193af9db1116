import { readFileSync } from 'node:fs';
import path from 'node:path';

export function loadFixtureBytes(name) {
  return readFileSync(path.join(__dirname, 'fixtures', name));
}
