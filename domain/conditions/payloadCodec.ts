import { compressJson, decompressJson } from '../compressedJson';
import type { ConditionsKey, ConditionsType } from './keys';
import type { ConditionsPayloads, TideCurve, TideExtreme } from './payloads';
import { decodeTile, encodeTile } from './tileCodec';

// After an increment, empty the conditionsCache collection: its documents would count as fresh.
const FORMAT_VERSION = 1;
const CURVE_STEPS_PER_FT = 100;

type Codec<Payload> = {
  encode(payload: Payload): Uint8Array;
  decode(bytes: Uint8Array): Payload;
};

/** Differences between consecutive quantized heights compress far better than the heights. */
type DeltaEncodedCurve = { startMs: number; stepMs: number; deltas: number[] };

/** Columns with time differences take less than half the size of a list of objects. */
type ColumnarExtremes = { kinds: TideExtreme['kind'][]; deltasMs: number[]; heightsFt: number[] };

function encodeCurve({ startMs, stepMs, heightsFt }: TideCurve): Uint8Array {
  const levels = heightsFt.map((heightFt) => Math.round(heightFt * CURVE_STEPS_PER_FT));
  const deltas = levels.map((level, index) => level - (levels[index - 1] ?? 0));
  return compressJson({ startMs, stepMs, deltas } satisfies DeltaEncodedCurve);
}

function decodeCurve(bytes: Uint8Array): TideCurve {
  const { startMs, stepMs, deltas } = decompressJson<DeltaEncodedCurve>(bytes);
  const heightsFt: number[] = [];
  let level = 0;
  for (const delta of deltas) {
    level += delta;
    heightsFt.push(level / CURVE_STEPS_PER_FT);
  }
  return { startMs, stepMs, heightsFt };
}

function encodeExtremes(extremes: TideExtreme[]): Uint8Array {
  return compressJson({
    kinds: extremes.map(({ kind }) => kind),
    deltasMs: extremes.map(({ timeMs }, index) => timeMs - (extremes[index - 1]?.timeMs ?? 0)),
    heightsFt: extremes.map(({ heightFt }) => heightFt),
  } satisfies ColumnarExtremes);
}

function decodeExtremes(bytes: Uint8Array): TideExtreme[] {
  const columns = decompressJson<ColumnarExtremes>(bytes);
  let timeMs = 0;
  return columns.kinds.map((kind, index) => {
    timeMs += columns.deltasMs[index]!;
    return { kind, timeMs, heightFt: columns.heightsFt[index]! };
  });
}

const COMPACT_CODECS: { [Type in ConditionsType]?: Codec<ConditionsPayloads[Type]> } = {
  tideExtremes: { encode: encodeExtremes, decode: decodeExtremes },
  tideCurve: { encode: encodeCurve, decode: decodeCurve },
  tile: { encode: encodeTile, decode: decodeTile },
  depth: { encode: encodeTile, decode: decodeTile },
};

function getCodec<Type extends ConditionsType>(type: Type): Codec<ConditionsPayloads[Type]> {
  return COMPACT_CODECS[type] ?? { encode: compressJson, decode: decompressJson };
}

/** Returns one format version byte followed by the compressed payload. */
export function encodePayload<Key extends ConditionsKey>(
  key: Key,
  payload: ConditionsPayloads[Key['type']],
): Uint8Array {
  const body = getCodec<Key['type']>(key.type).encode(payload);
  const bytes = new Uint8Array(1 + body.length);
  bytes[0] = FORMAT_VERSION;
  bytes.set(body, 1);
  return bytes;
}

/** Throws if `bytes` is truncated or has another format version. */
export function decodePayload<Key extends ConditionsKey>(
  key: Key,
  bytes: Uint8Array,
): ConditionsPayloads[Key['type']] {
  if (bytes[0] !== FORMAT_VERSION) {
    throw new Error(`Payload format version is ${bytes[0]}; expected ${FORMAT_VERSION}`);
  }
  return getCodec<Key['type']>(key.type).decode(bytes.subarray(1));
}
