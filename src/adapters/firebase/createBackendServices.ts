import type { BackendServices } from '@/services/services';
import { createAuthService } from './authService';
import type { FirebaseClient } from './firebaseClient';
import { createRemoteConditions } from './remoteConditions';
import { createRemoteNotices } from './remoteNotices';
import { createRemoteRecords } from './remoteRecords';

export function createBackendServices(client: FirebaseClient): BackendServices {
  return {
    auth: createAuthService(client),
    remoteRecords: createRemoteRecords(client),
    remoteConditions: createRemoteConditions(client),
    remoteNotices: createRemoteNotices(client),
  };
}
