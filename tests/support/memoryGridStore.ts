import { getCacheId } from '@domain/conditions/keys';
import { decodeTile, encodeTile } from '@domain/conditions/tileCodec';

/** A `GridStore` that holds encoded tiles, as Firestore does. */
export function createMemoryGridStore() {
  const watermarks = new Map();
  const documents = new Map();

  function getResult(key) {
    const document = documents.get(getCacheId(key));
    return document && { ...document, payload: decodeTile(document.payload) };
  }

  return {
    watermarks,
    documents,
    getResult,
    readWatermark: async (sourceId) => watermarks.get(sourceId),
    writeWatermark: async (sourceId, watermark) => void watermarks.set(sourceId, watermark),
    readTile: async (key) => getResult(key)?.payload,
    async writeTiles(results) {
      for await (const { key, payload, ...metadata } of results) {
        documents.set(getCacheId(key), { ...metadata, payload: encodeTile(payload) });
      }
    },
  };
}
