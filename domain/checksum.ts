const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns the 32-bit FNV-1a hash of `bytes`. It detects accidental changes, not forgery. */
export function calculateChecksum(bytes: Uint8Array): number {
  let hash = FNV_OFFSET_BASIS;
  for (let offset = 0; offset < bytes.length; offset++) {
    hash = Math.imul(hash ^ bytes[offset]!, FNV_PRIME);
  }
  return hash >>> 0;
}
