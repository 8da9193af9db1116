import type { ProviderResult } from '@domain/conditions/cacheDocument';
import {
  TILE_SIZES_DEG,
  type ConditionsKey,
  type ConditionsKeyOf,
  type ConditionsType,
  type OnDemandType,
} from '@domain/conditions/keys';
import { normalizeLon, type Bounds } from '@domain/geo';
import type { DistrictId } from '@domain/notices/districts';
import type { FeedContent, NoticeSource } from '@domain/notices/notice';
import type { TimeRange } from '@domain/time/timeRange';

export type { ProviderResult };

const BUOY_MARGIN_DEG = 1;

type KeyProvider<Key, Result> = (
  key: Key,
  signal?: AbortSignal,
  previous?: Result | null,
) => Promise<Result>;

/** Fetches one key, and rejects if the source fails. `previous` is the stored result. */
export type Provider<Type extends ConditionsType> = KeyProvider<
  ConditionsKeyOf<Type>,
  ProviderResult<Type>
>;

export type ConditionsProviders = { [Type in OnDemandType]: Provider<Type> };

export function getProvider<Key extends ConditionsKey>(
  providers: NoInfer<{ [Type in Key['type']]: Provider<Type> }>,
  key: Key,
): KeyProvider<Key, ProviderResult<Key['type']>> {
  // TypeScript cannot relate the provider of a generic key to that key.
  return providers[key.type as Key['type']] as never;
}

/** Returns the UTC month of a key, or its UTC year if it has no month. */
export function getKeyPeriod({ year, month }: { year: number; month?: number }): TimeRange {
  return month === undefined
    ? { startMs: Date.UTC(year, 0), endMs: Date.UTC(year + 1, 0) }
    : { startMs: Date.UTC(year, month - 1), endMs: Date.UTC(year, month) };
}

/** Returns the key's square with a margin, so that a point at its edge finds its nearest buoy. */
export function getBuoyBounds({ south, west }: ConditionsKeyOf<'buoys'>): Bounds {
  const sizeDeg = TILE_SIZES_DEG.detail + 2 * BUOY_MARGIN_DEG;
  const corner = { south: south - BUOY_MARGIN_DEG, west: normalizeLon(west - BUOY_MARGIN_DEG) };
  return { ...corner, north: corner.south + sizeDeg, east: corner.west + sizeDeg };
}

/** Returns the UTC date as the providers' URLs have it, such as `20270107`. */
export function formatUrlDate(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 10).replaceAll('-', '');
}

/** The unit of failure: a feed that rejects keeps its stored content and affects no other. */
export type NoticeFeed = {
  id: string;
  districtIds: readonly DistrictId[];
  /** For a broadcast feed, its name in `listIssuers`. */
  issuer?: string;
  /** Resolves to null if the publisher does not serve the feed. */
  fetchContent(): Promise<FeedContent | null>;
};

export type NoticeProvider = {
  /** Called once per run. The returned feeds may share requests. */
  listFeeds(): NoticeFeed[];
};

export type NoticeProviders = Record<NoticeSource, NoticeProvider>;
