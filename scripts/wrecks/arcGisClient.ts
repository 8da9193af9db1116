import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';

const MAX_ATTEMPT_COUNT = 8;

// ENC Direct times out on a query that has no bounding box.
const WORLD_QUERY = {
  geometry: '-180,-90,180,90',
  geometryType: 'esriGeometryEnvelope',
  inSR: '4326',
  outSR: '4326',
  outFields: '*',
  f: 'geojson',
};

const errorSchema = z.object({ error: z.looseObject({}) });
const serviceSchema = z.object({ layers: z.array(z.object({ id: z.number(), name: z.string() })) });
const layerSchema = z.object({ fields: z.array(z.object({ name: z.string(), type: z.string() })) });
const pageSchema = z.object({
  features: z.array(
    z.object({
      geometry: z.object({ coordinates: z.array(z.number()) }).nullable(),
      properties: z.looseObject({}),
    }),
  ),
  // A map service puts the flag at the top level, a hosted feature service in `properties`.
  exceededTransferLimit: z.boolean().optional(),
  properties: z.object({ exceededTransferLimit: z.boolean().optional() }).optional(),
});

export type ArcGisClient = {
  listLayers(serviceUrl: string): Promise<{ id: number; name: string }[]>;
  /** Resolves to the attributes of every point that matches `where`, with `lat` and `lon` added. */
  queryPoints(layerUrl: string, where?: string): Promise<unknown[]>;
};

export function createArcGisClient(
  fetchJson: (url: string) => Promise<unknown>,
  retryDelayMs: number,
): ArcGisClient {
  async function fetchWithRetry(url: string): Promise<unknown> {
    for (let attemptCount = 1; ; attemptCount++) {
      try {
        const body = await fetchJson(url);
        // Transient errors arrive with HTTP status 200.
        if (errorSchema.safeParse(body).success) throw new Error(JSON.stringify(body));
        return body;
      } catch (cause) {
        if (attemptCount === MAX_ATTEMPT_COUNT) {
          throw new Error(`GET ${url} failed ${attemptCount} times`, { cause });
        }
        await sleep(retryDelayMs * attemptCount);
      }
    }
  }

  async function fetchIdFieldName(layerUrl: string): Promise<string> {
    const { fields } = layerSchema.parse(await fetchWithRetry(`${layerUrl}?f=json`));
    const idField = fields.find((field) => field.type === 'esriFieldTypeOID');
    if (!idField) throw new Error(`Layer ${layerUrl} has no object id field`);
    return idField.name;
  }

  return {
    async listLayers(serviceUrl) {
      return serviceSchema.parse(await fetchWithRetry(`${serviceUrl}?f=json`)).layers;
    },

    async queryPoints(layerUrl, where = '1=1') {
      const orderByFields = await fetchIdFieldName(layerUrl);
      const features: z.infer<typeof pageSchema>['features'] = [];
      let hasNextPage = true;
      while (hasNextPage) {
        const resultOffset = String(features.length);
        const query = new URLSearchParams({ ...WORLD_QUERY, where, orderByFields, resultOffset });
        const page = pageSchema.parse(await fetchWithRetry(`${layerUrl}/query?${query}`));
        features.push(...page.features);
        const isTruncated = page.exceededTransferLimit ?? page.properties?.exceededTransferLimit;
        hasNextPage = isTruncated === true && page.features.length > 0;
      }
      return features.flatMap(({ geometry, properties }) =>
        geometry
          ? { ...properties, lon: geometry.coordinates[0], lat: geometry.coordinates[1] }
          : [],
      );
    },
  };
}
