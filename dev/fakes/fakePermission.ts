import type { PermissionStatus } from '@/services/system';

/** A request grants an undetermined permission and leaves a denied one denied. */
export function createFakePermission() {
  let currentStatus: PermissionStatus = 'granted';
  return {
    getPermission: async () => currentStatus,
    async requestPermission() {
      if (currentStatus === 'undetermined') currentStatus = 'granted';
      return currentStatus;
    },
    setPermission(status: PermissionStatus): void {
      currentStatus = status;
    },
  };
}
