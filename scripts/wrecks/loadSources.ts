import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { ArcGisClient } from './arcGisClient';
import { downloadAwoisWrecks, parseAwoisCsv } from './awois';
import type { SourceWrecks } from './buildCatalog';
import { downloadEncWrecks, parseEncWorkbook } from './enc';
import { downloadFwcWrecks, parseFwcDeployments } from './fwc';

export function readSources(inputDirectory: string): SourceWrecks {
  const readInput = (fileName: string) => readFileSync(path.join(inputDirectory, fileName));
  return {
    awois: parseAwoisCsv(readInput('awois-wrecks.csv')),
    enc: parseEncWorkbook(readInput('enc-wrecks.xls')),
    fwc: parseFwcDeployments(JSON.parse(readInput('fwc-artificial-reefs.json').toString())),
  };
}

export async function downloadSources(client: ArcGisClient): Promise<SourceWrecks> {
  const [awois, enc, fwc] = await Promise.all([
    downloadAwoisWrecks(client),
    downloadEncWrecks(client),
    downloadFwcWrecks(client),
  ]);
  return { awois, enc, fwc };
}
