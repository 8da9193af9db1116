import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import notableFile from '@assets/wrecks/notable.json';
import { MINUTE_MS, SECOND_MS } from '@domain/durations';
import type { WreckFile } from '@domain/wrecks';
import { createArcGisClient } from './arcGisClient';
import { buildCatalog, downloadSources, readSources } from './buildCatalog';

const DEFAULT_OUTPUT_PATH = path.resolve(__dirname, '../../assets/wrecks/catalog.json');
const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;
const RETRY_DELAY_MS = 2 * SECOND_MS;

async function fetchJson(url: string): Promise<unknown> {
  const response = await fetch(url, {
    // ENC Direct does not answer Node's default User-Agent.
    headers: { 'User-Agent': 'Saltmark wreck catalog generator' },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`HTTP status ${response.status}`);
  return response.json();
}

async function generateWrecks(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      input: { type: 'string' },
      output: { type: 'string', default: DEFAULT_OUTPUT_PATH },
    },
  });
  const sources = options.input
    ? readSources(options.input)
    : await downloadSources(createArcGisClient(fetchJson, RETRY_DELAY_MS));
  for (const [sourceName, wrecks] of Object.entries(sources)) {
    if (wrecks.length === 0) throw new Error(`Source ${sourceName} has 0 wrecks`);
    console.log(`Read ${wrecks.length} records from ${sourceName}`);
  }
  const file: WreckFile = { wrecks: buildCatalog(sources, (notableFile as WreckFile).wrecks) };
  writeFileSync(options.output, JSON.stringify(file));
  console.log(`Wrote ${file.wrecks.length} wrecks to ${path.relative('.', options.output)}`);
}

generateWrecks().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
