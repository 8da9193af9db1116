import pLimit from 'p-limit';
import { SECOND_MS } from '@domain/durations';
import { RemoteError } from '@/services/RemoteError';
import type { Network } from '@/services/system';
import { createEmitter } from './fakeSystem';

const PACKET_SIZE_BYTES = 5000;
const BITS_PER_BYTE = 8;
const BASE64_EXPANSION = 4 / 3;

/** With `hanging`, the phone reports a connection but no request settles. */
type NetworkState = 'online' | 'offline' | 'hanging';

type FakeNetwork = Network & {
  /** `byteCount` covers both directions, and is counted only while the bandwidth is limited. */
  traffic: { requestCount: number; byteCount: number };
  getState(): NetworkState;
  setState(state: NetworkState): void;
  /** Concurrent transfers share `bitsPerSecond`, and wait on timers. `Infinity` is the default. */
  setBandwidth(bitsPerSecond: number): void;
  /** Resolves once `payload` has crossed the link. Rejects if the phone goes offline first. */
  transferPayload(payload: unknown): Promise<void>;
};

const createOfflineError = () => new RemoteError('unavailable', 'The network is offline');

/** Returns the size of `payload` as JSON, with its binary values in base64. */
function measureSizeBytes(payload: unknown): number {
  let binarySizeBytes = 0;
  const json = JSON.stringify([payload], (_key, value) => {
    if (!ArrayBuffer.isView(value)) return value;
    binarySizeBytes += value.byteLength;
    return '';
  });
  return json.length + Math.ceil(binarySizeBytes * BASE64_EXPANSION);
}

export function createFakeNetwork(): FakeNetwork {
  const emitter = createEmitter<boolean>();
  const packetQueue = pLimit(1);
  const traffic = { requestCount: 0, byteCount: 0 };
  let currentState: NetworkState = 'online';
  let bytesPerMs = Infinity;

  async function sendPacket(sizeBytes: number): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, sizeBytes / bytesPerMs));
    traffic.byteCount += sizeBytes;
  }

  return {
    traffic,
    isOnline: () => currentState !== 'offline',
    subscribe: emitter.subscribe,
    getState: () => currentState,
    setState(state) {
      currentState = state;
      emitter.emitEvent(state !== 'offline');
    },
    setBandwidth(bitsPerSecond) {
      bytesPerMs = bitsPerSecond / BITS_PER_BYTE / SECOND_MS;
    },
    async transferPayload(payload) {
      if (bytesPerMs === Infinity) return;
      const sizeBytes = measureSizeBytes(payload);
      for (let offset = 0; offset < sizeBytes; offset += PACKET_SIZE_BYTES) {
        await packetQueue(sendPacket, Math.min(sizeBytes - offset, PACKET_SIZE_BYTES));
        if (currentState === 'offline') throw createOfflineError();
      }
    },
  };
}

type AsyncMethods = Record<string, (...args: never[]) => Promise<unknown>>;

/** Returns a copy of `service` whose methods reject, hang or wait according to `network`. */
export function routeThroughNetwork<Service extends AsyncMethods>(
  service: Service,
  network: FakeNetwork,
): Service {
  const entries = Object.entries(service).map(([name, method]) => [
    name,
    async (...args: never[]) => {
      network.traffic.requestCount += 1;
      if (network.getState() === 'offline') throw createOfflineError();
      if (network.getState() === 'hanging') return new Promise(() => {});
      await network.transferPayload(args);
      const result = await method(...args);
      await network.transferPayload(result);
      return result;
    },
  ]);
  return Object.fromEntries(entries);
}
