import type { DistrictId } from '@domain/notices/districts';

export type RemoteNotices = {
  /** Resolves to the encoded `DistrictNotices`, or null if the server has stored none yet. */
  readPayload(districtId: DistrictId): Promise<Uint8Array | null>;
};
