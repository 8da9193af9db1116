export const SESSION_KEY = 'device/session';
export const DEVICE_STATE_PREFIX = 'device/state/';

/**
 * Returns a key that is removed with the user's data. Startup reads only the suffixes `pages/` and
 * `state/`; `quarantine/`, `records/` and `trackPoints/` are also reserved.
 */
export function getUserStorageKey(uid: string, suffix: string): string {
  return `users/${uid}/${suffix}`;
}

export function getUserStatePrefix(uid: string): string {
  return getUserStorageKey(uid, 'state/');
}
