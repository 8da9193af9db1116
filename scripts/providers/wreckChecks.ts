import type { HttpClient } from '@functions/providers/httpClient';
import { createArcGisClient } from '../wrecks/arcGisClient';
import { downloadAwoisWrecks } from '../wrecks/awois';
import { downloadEncWrecks } from '../wrecks/enc';
import { downloadFwcWrecks } from '../wrecks/fwc';
import { checkRange, type ProviderCheck } from './providerCheck';

const RECORD_COUNT_PER_LAYER = 50;

// `httpClient` already spaces the attempts.
const RETRY_DELAY_MS = 0;

const DOWNLOADERS = { AWOIS: downloadAwoisWrecks, ENC: downloadEncWrecks, FWC: downloadFwcWrecks };

export function listWreckChecks(httpClient: HttpClient): ProviderCheck[] {
  /** Shortens each query to its first records. Other requests are unchanged. */
  async function fetchFirstRecords(url: string): Promise<unknown> {
    const offset = new URL(url).searchParams.get('resultOffset');
    if (offset === null) return httpClient.getJson(url);
    if (offset !== '0') return { features: [] };
    return httpClient.getJson(`${url}&resultRecordCount=${RECORD_COUNT_PER_LAYER}`);
  }

  const client = createArcGisClient(fetchFirstRecords, RETRY_DELAY_MS);
  return Object.entries(DOWNLOADERS).map(([sourceName, downloadWrecks]) => ({
    name: `Wrecks ${sourceName}`,
    async fetchSummary() {
      const wrecks = await downloadWrecks(client);
      return checkRange('wreckCount', wrecks.length, [1, Infinity]);
    },
  }));
}
